import { uniqBy } from 'es-toolkit/array/uniqBy';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';

import type { EntryFormControl } from '@/hooks/journal/useEntryForm';
import type { EntryTechnique } from '@/utils/journal/journalEntry';
import { getTechniqueKey } from '@/utils/techniques/names';

import { TechniqueCard } from './TechniqueCard';
import { TechniquePickerSheet } from '../techniques/TechniquePickerSheet';
import { Chip } from '../ui/Chip';
import { Field } from '../ui/Field';

export function TechniquesField({ control }: { control: EntryFormControl }): ReactElement {
  const {
    field: { value: techniques, onChange },
    fieldState: { error },
  } = useController({ control, name: 'techniques' });
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerVisible(true);
  }

  function addTechnique(name: string): void {
    const addedTechnique = { name, landedCount: 0, concededCount: 0 };
    onChange(uniqBy([...techniques, addedTechnique], (item) => getTechniqueKey(item.name)));
  }

  function replaceTechnique(technique: EntryTechnique): void {
    onChange(techniques.map((item) => (item.name === technique.name ? technique : item)));
  }

  return (
    <Field label="Techniques" error={error?.message}>
      {techniques.map((technique) => (
        <TechniqueCard
          key={technique.name}
          technique={technique}
          onChange={replaceTechnique}
          onRemove={() => onChange(techniques.filter((item) => item !== technique))}
        />
      ))}
      <Chip icon="add" label="Add technique" className="self-start" onPress={openPicker} />
      <TechniquePickerSheet
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        onSelect={addTechnique}
      />
    </Field>
  );
}
