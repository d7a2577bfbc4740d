import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { TECHNIQUE_CATALOGUE } from '@/constants/techniques';
import type { LessonPlanFormControl } from '@/hooks/coach/useLessonPlanForm';
import { searchTechniqueNames } from '@/utils/techniques/names';

import { Chip } from '../../ui/Chip';
import { HorizontalScroll } from '../../ui/HorizontalScroll';
import { TextField } from '../../ui/TextField';

const MAX_SUGGESTION_COUNT = 8;
const POSITION_NAMES = TECHNIQUE_CATALOGUE.filter(({ kind }) => kind === 'position').map(
  ({ name }) => name,
);

export function FocusField({ control }: { control: LessonPlanFormControl }): ReactElement {
  const { value, onChange } = useController({ control, name: 'focus' }).field;
  const names = value.trim() === '' ? POSITION_NAMES : searchTechniqueNames(value);
  const suggestions = names.filter((name) => name !== value).slice(0, MAX_SUGGESTION_COUNT);

  return (
    <View className="gap-2">
      <TextField
        control={control}
        name="focus"
        label="Focus"
        placeholder="A position or technique"
      />
      {suggestions.length > 0 && (
        <HorizontalScroll>
          {suggestions.map((name) => (
            <Chip key={name} label={name} onPress={() => onChange(name)} />
          ))}
        </HorizontalScroll>
      )}
    </View>
  );
}
