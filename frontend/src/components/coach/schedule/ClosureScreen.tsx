import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import {
  type ClosureFormSource,
  type ClosureFormTarget,
  useClosureForm,
  useClosureFormSource,
} from '@/hooks/coach/useClosureForm';
import { useWeekStartsOn } from '@/store/preferencesStore';
import { type Day, getWeekRange, getWeekStart } from '@/utils/dates';

import { Chip } from '../../ui/Chip';
import { DateTimeField } from '../../ui/DateTimeField';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { DraftFormBody } from '../common/DraftFormBody';
import { RecordScreen } from '../common/RecordScreen';

function ClosureForm({ source }: { source: ClosureFormSource }): ReactElement {
  const draftForm = useClosureForm(source);
  const { control } = draftForm.form;
  const start = useController({ control, name: 'startDate' });
  const end = useController({ control, name: 'endDate' });
  const week = getWeekRange(getWeekStart(start.field.value, useWeekStartsOn()));

  function setRange(startDate: Day, endDate: Day): void {
    start.field.onChange(startDate);
    end.field.onChange(endDate < startDate ? startDate : endDate);
  }

  return (
    <DraftFormBody draftForm={draftForm} submitLabel="Save closure">
      <View role="group" aria-label="First day">
        <DateTimeField
          label="First day"
          day={{ value: start.field.value, onChange: (day) => setRange(day, end.field.value) }}
          error={start.fieldState.error?.message}
        />
      </View>
      <View role="group" aria-label="Last day">
        <DateTimeField
          label="Last day"
          day={{ value: end.field.value, onChange: end.field.onChange }}
          error={end.fieldState.error?.message}
        />
      </View>
      <Chip
        label="The whole week"
        className="self-start"
        onPress={() => setRange(week.startDay, week.endDay)}
      />
      <TextField control={control} name="reason" label="Reason" placeholder="Holidays" />
      <Text variant="caption" color="secondary">
        Every class on these days is cancelled. When a curriculum has no class left in a week, its
        later lessons move back.
      </Text>
    </DraftFormBody>
  );
}

export function ClosureScreen({ target }: { target: ClosureFormTarget }): ReactElement {
  const query = useClosureFormSource(target);
  return (
    <RecordScreen
      kind="closure"
      title={'id' in target ? 'Gym closed' : 'Close the gym'}
      query={query}
    >
      {(source) => <ClosureForm source={source} />}
    </RecordScreen>
  );
}
