import { type ReactElement, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { MAX_TECHNIQUES_PER_ENTRY } from '@/constants/limits';
import type { EntryFormControl } from '@/hooks/journal/useEntryForm';
import { useTechniqueKinds } from '@/hooks/journal/useTechniqueKinds';
import type { EntryTechnique } from '@/utils/journal/journalEntry';
import { addTechnique, incrementCount } from '@/utils/journal/techniqueCounts';
import { isCountableKind } from '@/utils/techniques/names';

import { CountHeader, CountRow } from './CountRow';
import { TechniquePickerSheet } from '../techniques/TechniquePickerSheet';
import { Chip } from '../ui/Chip';
import { Field } from '../ui/Field';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';

export function TechniquesField({ control }: { control: EntryFormControl }): ReactElement {
  const {
    field: { value: techniques, onChange },
    fieldState: { error },
  } = useController({ control, name: 'techniques' });
  const rounds = useWatch({ control, name: 'rounds' });
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const getKind = useTechniqueKinds();
  const isCountable = ({ name }: EntryTechnique): boolean => isCountableKind(getKind(name));
  const hasCountButtons = techniques.some(isCountable);
  const heading = <SectionHeader title="Techniques" />;

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerVisible(true);
  }

  function clearCounts(technique: EntryTechnique): void {
    const drilledTechnique = { ...technique, landedCount: 0, concededCount: 0 };
    onChange(techniques.map((item) => (item === technique ? drilledTechnique : item)));
  }

  return (
    <Field error={error?.message}>
      {hasCountButtons ? <CountHeader>{heading}</CountHeader> : heading}
      {techniques.map((technique) => (
        <CountRow
          key={technique.name}
          technique={technique}
          isCountable={isCountable(technique)}
          onIncrement={(property) => onChange(incrementCount(techniques, technique.name, property))}
          onClear={() => clearCounts(technique)}
          onRemove={() => onChange(techniques.filter((item) => item !== technique))}
        />
      ))}
      {hasCountButtons && rounds.some((round) => round.techniques.length > 0) && (
        <Text variant="caption" color="secondary">
          Your rounds are already counted. Count only extras here.
        </Text>
      )}
      {techniques.length < MAX_TECHNIQUES_PER_ENTRY ? (
        <Chip icon="add" label="Add technique" className="self-start" onPress={openPicker} />
      ) : (
        <Text variant="caption" color="secondary">
          A session holds up to {MAX_TECHNIQUES_PER_ENTRY} techniques.
        </Text>
      )}
      <TechniquePickerSheet
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        onSelect={(name) => onChange(addTechnique(techniques, name))}
      />
    </Field>
  );
}
