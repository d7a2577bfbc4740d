import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import type { LessonPlanFormControl, LessonPlanFormSource } from '@/hooks/coach/useLessonPlanForm';

import { ClassChecklist } from './ClassChecklist';
import { DateTimeField } from '../../ui/DateTimeField';
import { SectionHeader } from '../../ui/SectionHeader';
import { TextButton } from '../../ui/TextButton';

interface PlannedDateFieldProps {
  control: LessonPlanFormControl;
  source: LessonPlanFormSource;
}

/** The date is saved only for a plan that no class uses. Otherwise it selects the classes to offer. */
export function PlannedDateField({ control, source }: PlannedDateFieldProps): ReactElement {
  const { field: plannedFor, fieldState } = useController({ control, name: 'plannedFor' });
  const { field: classIds } = useController({ control, name: 'classIds' });
  const isUsed = classIds.value.length > 0 || source.recurringClass !== undefined;
  const listedIds = [...source.initialValues.classIds, ...classIds.value];

  return (
    <View className="gap-2">
      <DateTimeField
        label={isUsed ? 'Add to a class on' : 'Planned date'}
        day={{ value: plannedFor.value, onChange: plannedFor.onChange }}
        error={fieldState.error?.message}
      />
      {(plannedFor.value !== null || listedIds.length > 0) && (
        <>
          <SectionHeader title="Teach it in">
            {plannedFor.value !== null && (
              <TextButton label="Clear date" onPress={() => plannedFor.onChange(null)} />
            )}
          </SectionHeader>
          <ClassChecklist
            planId={source.id}
            day={plannedFor.value}
            listedIds={listedIds}
            classIds={classIds.value}
            onChange={classIds.onChange}
          />
        </>
      )}
    </View>
  );
}
