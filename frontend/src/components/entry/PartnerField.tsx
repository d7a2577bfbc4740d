import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import type { EntryFormControl } from '@/hooks/journal/useEntryForm';
import { useRecentNames } from '@/hooks/journal/useRecentNames';
import { addPartnerName, suggestPartnerNames } from '@/utils/journal/partners';

import { Chip } from '../ui/Chip';
import { HorizontalScroll } from '../ui/HorizontalScroll';
import { TextField } from '../ui/TextField';

export function PartnerField({ control }: { control: EntryFormControl }): ReactElement {
  const { value, onChange } = useController({ control, name: 'partner' }).field;
  const { partnerNames } = useRecentNames();
  const suggestions = suggestPartnerNames(value, partnerNames);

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
          {suggestions.map((name) => (
            <Chip
              key={name}
              icon="add"
              label={name}
              accessibleLabel={`Add ${name}`}
              onPress={() => onChange(addPartnerName(value, name, partnerNames))}
            />
          ))}
        </HorizontalScroll>
      )}
    </View>
  );
}
