import { useState } from 'react';
import { useController } from 'react-hook-form';

import { showUndoToast } from '@/store/toastStore';
import type { EntryRound } from '@/utils/journal/journalEntry';
import { createEmptyRound } from '@/utils/journal/rounds';

import type { EntryFormMethods } from './useEntryForm';

interface RoundsField {
  rounds: EntryRound[];
  errorMessage: string | undefined;
  /** Where `addRound` writes: the first round without a partner or result, else the end. */
  nextIndex: number;
  addRound(fields: Partial<EntryRound>): void;
  updateRound(index: number, changes: Partial<EntryRound>): void;
  removeRound(index: number, toastMessage: string): void;
}

export function useRoundsField({ control, getValues }: EntryFormMethods): RoundsField {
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

  function restoreRound(index: number, round: EntryRound): void {
    // `rounds` is stale if the form was edited after the removal.
    const currentRounds = getValues('rounds');
    onChange([...currentRounds.slice(0, index), round, ...currentRounds.slice(index)]);
    setLastAddedIndex((addedIndex) => (index <= addedIndex ? addedIndex + 1 : addedIndex));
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
    removeRound(removedIndex, toastMessage) {
      const removedRound = rounds[removedIndex];
      if (!removedRound) return;
      onChange(rounds.filter((_round, index) => index !== removedIndex));
      if (removedIndex <= lastAddedIndex) setLastAddedIndex(lastAddedIndex - 1);
      showUndoToast(toastMessage, () => restoreRound(removedIndex, removedRound));
    },
  };
}
