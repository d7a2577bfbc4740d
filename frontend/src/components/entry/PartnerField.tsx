import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { MAX_SINGLE_LINE_LENGTH } from '@/constants/limits';
import type { EntryFormControl } from '@/hooks/journal/useEntryForm';
import { useRecentNames } from '@/hooks/journal/useRecentNames';
import { addPartnerName, suggestPartnerNames } from '@/utils/journal/partners';

import { AddChips } from './AddChips';
import { HorizontalScroll } from '../ui/HorizontalScroll';
import { TextField } from '../ui/TextField';

export function PartnerField({ control }: { control: EntryFormControl }): ReactElement {
  const { value, onChange } = useController({ control, name: 'partner' }).field;
  const { partnerNames } = useRecentNames();
  const addName = (name: string): string => addPartnerName(value, name, partnerNames);
  const suggestions = suggestPartnerNames(value, partnerNames).filter(
    (name) => addName(name).length <= MAX_SINGLE_LINE_LENGTH,
  );

  return (
    <View className="gap-2">
      <TextField
        control={control}
        name="partner"
        label="Partner"
        placeholder="Names, separated by commas"
        autoCapitalize="words"
        autoCorrect={false}
      />
      {suggestions.length > 0 && (
        <HorizontalScroll>
          <AddChips names={suggestions} onAdd={(name) => onChange(addName(name))} />
        </HorizontalScroll>
      )}
    </View>
  );
}
