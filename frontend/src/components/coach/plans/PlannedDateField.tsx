import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import type { LessonPlanFormControl } from '@/hooks/coach/useLessonPlanForm';
import type { Day } from '@/utils/dates';

import { ClassChecklist } from './ClassChecklist';
import { DateTimeField } from '../../ui/DateTimeField';
import { SectionHeader } from '../../ui/SectionHeader';
import { TextButton } from '../../ui/TextButton';

interface PlannedDateFieldProps {
  control: LessonPlanFormControl;
  planId: string;
}

export function PlannedDateField({ control, planId }: PlannedDateFieldProps): ReactElement {
  const { field: plannedFor, fieldState } = useController({ control, name: 'plannedFor' });
  const { field: classIds } = useController({ control, name: 'classIds' });

  function changeDate(day: Day | null): void {
    if (day === plannedFor.value) return;
    plannedFor.onChange(day);
    classIds.onChange([]);
  }

  return (
    <View>
      <DateTimeField
        label="Planned date"
        day={{ value: plannedFor.value, onChange: changeDate }}
        error={fieldState.error?.message}
      />
      {plannedFor.value !== null && (
        <>
          <SectionHeader title="Teach it in">
            <TextButton label="Clear date" onPress={() => changeDate(null)} />
          </SectionHeader>
          <ClassChecklist
            planId={planId}
            day={plannedFor.value}
            classIds={classIds.value}
            onChange={classIds.onChange}
          />
        </>
      )}
    </View>
  );
}
