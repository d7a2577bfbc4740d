import type { ReactElement } from 'react';
import { View } from 'react-native';

import { savePreferences } from '@/db/preferenceQueries';
import { useDatabaseMutation } from '@/hooks/useDatabase';
import { usePreferencesStore } from '@/store/preferencesStore';
import type { WeekdayIndex } from '@/utils/dates';
import { formatCount } from '@/utils/numberFormat';
import type { Option } from '@/utils/options';

import { Card } from '../ui/Card';
import { ChoiceChips } from '../ui/ChoiceChips';
import { Counter } from '../ui/Counter';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';

const MAX_WEEKLY_GOAL = 21;

const WEEK_START_OPTIONS: Option<WeekdayIndex>[] = [
  { value: 1, label: 'Monday' },
  { value: 6, label: 'Saturday' },
  { value: 0, label: 'Sunday' },
];

export function TrainingSettings(): ReactElement {
  const { weeklyGoal, weekStartsOn } = usePreferencesStore();
  const { mutate: updatePreferences } = useDatabaseMutation(savePreferences);
  return (
    <>
      <SectionHeader title="Training" />
      <Card>
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <Text variant="bodyBold">Weekly goal</Text>
            <Text variant="caption" color="secondary">
              {weeklyGoal === 0 ? 'No goal' : `${formatCount(weeklyGoal, 'session')} a week`}
            </Text>
          </View>
          <Counter
            label="weekly goal"
            value={weeklyGoal}
            max={MAX_WEEKLY_GOAL}
            onChange={(value) => updatePreferences({ weeklyGoal: value })}
          />
        </View>
        <Text variant="bodyBold">First day of the week</Text>
        <ChoiceChips
          label="First day of the week"
          options={WEEK_START_OPTIONS}
          value={weekStartsOn}
          onChange={(value) => updatePreferences({ weekStartsOn: value })}
        />
      </Card>
    </>
  );
}
