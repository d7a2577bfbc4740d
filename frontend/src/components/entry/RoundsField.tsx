import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import { MATCH_RESULT_LABELS, MATCH_RESULTS } from '@/constants/journal';
import { MAX_ROUNDS_PER_ENTRY } from '@/constants/limits';
import type { EntryFormMethods } from '@/hooks/journal/useEntryForm';
import { useRecentNames } from '@/hooks/journal/useRecentNames';
import { useRoundsField } from '@/hooks/journal/useRoundsField';
import { useSheetTarget } from '@/hooks/useSheetTarget';
import { listRoundPartnerNames } from '@/utils/journal/rounds';

import { AddChips } from './AddChips';
import { RoundRow } from './RoundRow';
import { RoundSheet } from './RoundSheet';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Field } from '../ui/Field';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';

interface RoundsFieldProps {
  form: EntryFormMethods;
  isCompetition: boolean;
}

export function RoundsField({ form, isCompetition }: RoundsFieldProps): ReactElement {
  const { rounds, errorMessage, nextIndex, addRound, updateRound, removeRound } =
    useRoundsField(form);
  const partner = useWatch({ control: form.control, name: 'partner' });
  const names = listRoundPartnerNames(useRecentNames().partnerNames, { partner, rounds });
  const sheet = useSheetTarget<number>();
  const sheetIndex = sheet.target ?? -1;
  const sheetRound = rounds[sheetIndex];
  const isFull = nextIndex >= MAX_ROUNDS_PER_ENTRY;

  function getHint(): string {
    if (isFull) return `A session holds up to ${MAX_ROUNDS_PER_ENTRY}`;
    if (isCompetition) return 'Tap a result to add one';
    if (names.length === 0) return '';
    return rounds.length > 0 ? `Tap a name for round ${nextIndex + 1}` : 'Tap a name to add one';
  }

  function openRound(index: number): void {
    Keyboard.dismiss();
    sheet.openSheet(index);
  }

  function addUnnamedRound(): void {
    addRound({});
    openRound(nextIndex);
  }

  const chips = isCompetition ? (
    MATCH_RESULTS.map((result) => (
      <Chip
        key={result}
        icon="add"
        label={MATCH_RESULT_LABELS[result]}
        accessibleLabel={`Add a ${result}`}
        onPress={() => addRound({ result })}
      />
    ))
  ) : (
    <>
      <AddChips
        names={names}
        labelPrefix="Add round with"
        onAdd={(name) => addRound({ partner: name })}
      />
      <Chip
        icon="add"
        label={names.length > 0 ? 'Other' : 'Add round'}
        accessibleLabel={names.length > 0 ? 'Add round with other partner' : undefined}
        onPress={addUnnamedRound}
      />
    </>
  );

  return (
    <Field error={errorMessage}>
      <SectionHeader title={isCompetition ? 'Matches' : 'Rounds'}>
        <Text variant="caption" color="secondary">
          {getHint()}
        </Text>
      </SectionHeader>
      {/* The chips precede the rounds, so that a new row does not move them. */}
      {!isFull && <View className="flex-row flex-wrap gap-1.5">{chips}</View>}
      {rounds.length > 0 && (
        <Card className="px-3">
          {rounds.map((round, index) => (
            <RoundRow
              key={index}
              round={round}
              index={index}
              isMatch={isCompetition}
              onPress={() => openRound(index)}
            />
          ))}
        </Card>
      )}
      {sheetRound && (
        <RoundSheet
          round={sheetRound}
          index={sheetIndex}
          isMatch={isCompetition}
          usedNames={rounds.flatMap(({ techniques }) => techniques.map(({ name }) => name))}
          isVisible={sheet.isVisible}
          onChange={(changes) => updateRound(sheetIndex, changes)}
          onClose={sheet.closeSheet}
          onReopen={() => openRound(sheetIndex)}
          onRemove={() =>
            removeRound(sheetIndex, isCompetition ? 'Match removed' : 'Round removed')
          }
        />
      )}
    </Field>
  );
}
