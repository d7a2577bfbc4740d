import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { MATCH_RESULT_LABELS, MATCH_RESULTS } from '@/constants/journal';
import { MAX_SINGLE_LINE_LENGTH, MAX_TECHNIQUES_PER_ENTRY } from '@/constants/limits';
import { useRecentNames } from '@/hooks/journal/useRecentNames';
import { useTechniqueKinds } from '@/hooks/journal/useTechniqueKinds';
import { useDeferredSheetAction } from '@/hooks/useDeferredSheetAction';
import type { EntryRound } from '@/utils/journal/journalEntry';
import { completePartnerName } from '@/utils/journal/partners';
import { formatRoundTitle, listOutcomeNames } from '@/utils/journal/rounds';
import { findTechnique, incrementCount } from '@/utils/journal/techniqueCounts';
import { buildOptions } from '@/utils/options';

import { CountHeader, CountRow } from './CountRow';
import { TechniquePickerSheet } from '../techniques/TechniquePickerSheet';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { ChoiceChips } from '../ui/ChoiceChips';
import { HorizontalScroll } from '../ui/HorizontalScroll';
import { IconButton } from '../ui/IconButton';
import { Input } from '../ui/Input';
import { Sheet, type SheetVisibilityProps } from '../ui/Sheet';

const RESULT_OPTIONS = buildOptions(MATCH_RESULTS, MATCH_RESULT_LABELS);

interface RoundProps {
  round: EntryRound;
  isMatch: boolean;
  onChange(changes: Partial<EntryRound>): void;
}

interface RoundSheetProps extends RoundProps, SheetVisibilityProps {
  index: number;
  /** The techniques that any round of the session has. */
  usedNames: string[];
  /** Called when the technique picker, which replaces the sheet, has closed. */
  onReopen(): void;
  onRemove(): void;
}

function PartnerInput({ round, isMatch, onChange }: RoundProps): ReactElement {
  const { partnerNames } = useRecentNames();
  const suggestions = isMatch ? [] : completePartnerName(round.partner ?? '', partnerNames);
  const label = isMatch ? 'Opponent’s name' : 'Partner’s name';
  return (
    <>
      <Input
        label={label}
        placeholder={label}
        value={round.partner ?? ''}
        onChangeText={(text) => onChange({ partner: text || null })}
        maxLength={MAX_SINGLE_LINE_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
      />
      {suggestions.length > 0 && (
        <HorizontalScroll>
          {suggestions.map((partner) => (
            <Chip key={partner} label={partner} onPress={() => onChange({ partner })} />
          ))}
        </HorizontalScroll>
      )}
    </>
  );
}

/** Edits one round. Each change is written to the parent form, so the sheet has no unsaved state. */
export function RoundSheet(props: RoundSheetProps): ReactElement {
  const { round, index, isMatch, usedNames, isVisible, onChange, onClose } = props;
  const { techniques } = round;
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const [pickedNames, setPickedNames] = useState<string[]>([]);
  // Keeps the row of a cleared technique, so that its count can be entered again.
  const [initialUsedNames] = useState(usedNames);
  const { closeAndRun, runPendingAction } = useDeferredSheetAction(onClose);
  const getKind = useTechniqueKinds();
  const { techniqueNames } = useRecentNames();
  const recentSubmissionNames = techniqueNames.filter((name) => getKind(name) === 'submission');
  const names = listOutcomeNames({
    pickedNames,
    recentSubmissionNames,
    usedNames: [...initialUsedNames, ...usedNames],
  });

  function renderRow(name: string): ReactElement {
    const technique = findTechnique(techniques, name) ?? { name, landedCount: 0, concededCount: 0 };
    return (
      <CountRow
        key={name}
        technique={technique}
        onIncrement={(property) =>
          onChange({ techniques: incrementCount(techniques, name, property) })
        }
        onClear={() => onChange({ techniques: techniques.filter((item) => item !== technique) })}
      />
    );
  }

  return (
    <>
      <Sheet
        title={formatRoundTitle(round, index, isMatch)}
        isVisible={isVisible}
        onClose={onClose}
        onHidden={runPendingAction}
        footer={
          <View className="flex-row items-center gap-2">
            <IconButton
              icon="trash-outline"
              label={isMatch ? 'Remove match' : 'Remove round'}
              onPress={() => closeAndRun(props.onRemove)}
            />
            <Button label="Done" className="flex-1" onPress={onClose} />
          </View>
        }
      >
        <PartnerInput round={round} isMatch={isMatch} onChange={onChange} />
        {isMatch && (
          <ChoiceChips
            label="Result"
            options={RESULT_OPTIONS}
            value={round.result}
            onChange={(result) => onChange({ result })}
          />
        )}
        <View className="gap-1.5">
          <CountHeader partnerName={round.partner} />
          {names.map(renderRow)}
        </View>
        {techniques.length < MAX_TECHNIQUES_PER_ENTRY && (
          <Chip
            icon="search"
            label="Another technique"
            className="min-w-full"
            onPress={() => closeAndRun(() => setIsPickerVisible(true))}
          />
        )}
      </Sheet>
      <TechniquePickerSheet
        isCountableOnly
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        onHidden={props.onReopen}
        onSelect={(name) => setPickedNames([name, ...pickedNames])}
      />
    </>
  );
}
