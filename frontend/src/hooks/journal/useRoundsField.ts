import { useState } from 'react';
import { useController } from 'react-hook-form';

import type { EntryRound } from '@/utils/journal/journalEntry';
import { createEmptyRound } from '@/utils/journal/rounds';

import type { EntryFormControl } from './useEntryForm';

interface RoundsField {
  rounds: EntryRound[];
  errorMessage: string | undefined;
  /** Where `addRound` writes: the first round without a partner or result, else the end. */
  nextIndex: number;
  addRound(fields: Partial<EntryRound>): void;
  updateRound(index: number, changes: Partial<EntryRound>): void;
  removeRound(index: number): void;
}

export function useRoundsField(control: EntryFormControl): RoundsField {
  const {
    field: { value: rounds, onChange },
    fieldState: { error },
  } = useController({ control, name: 'rounds' });
  // `addRound` only moves forward, so that it skips a round that the user left without a partner.
  const [lastAddedIndex, setLastAddedIndex] = useState(-1);
  const unnamedIndex = rounds.findIndex(
    ({ partner, result }, index) => index > lastAddedIndex && !partner && !result,
  );
  const nextIndex = unnamedIndex === -1 ? rounds.length : unnamedIndex;

  function updateRound(index: number, changes: Partial<EntryRound>): void {
    const nextRounds = [...rounds];
    nextRounds[index] = { ...createEmptyRound(), ...rounds[index], ...changes };
    onChange(nextRounds);
  }

  return {
    rounds,
    errorMessage: error?.message,
    nextIndex,
    updateRound,
    addRound(fields) {
      updateRound(nextIndex, fields);
      setLastAddedIndex(nextIndex);
    },
    removeRound(removedIndex) {
      onChange(rounds.filter((_round, index) => index !== removedIndex));
      if (removedIndex <= lastAddedIndex) setLastAddedIndex(lastAddedIndex - 1);
    },
  };
}
