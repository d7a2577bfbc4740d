import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import type { CurriculumFormControl } from '@/hooks/coach/useCurriculumForm';
import { formatWeekday } from '@/utils/coach/classTimes';
import type { ClassSlot } from '@/utils/coach/records';
import { getSeriesId } from '@/utils/coach/slotVersions';
import { formatClockTime } from '@/utils/dateFormat';
import { formatCount } from '@/utils/numberFormat';
import { compareNames } from '@/utils/text';

import { Card } from '../../ui/Card';
import { CheckRow } from '../../ui/CheckRow';
import { Chip } from '../../ui/Chip';
import { Field } from '../../ui/Field';
import { Text } from '../../ui/Text';

interface CurriculumClassesFieldProps {
  control: CurriculumFormControl;
  slots: ClassSlot[];
}

/** A row checks every class with one title. Its chips then uncheck single classes. */
export function CurriculumClassesField({
  control,
  slots,
}: CurriculumClassesFieldProps): ReactElement {
  const {
    field: { value: slotIds, onChange },
    fieldState: { error },
  } = useController({ control, name: 'slotIds' });
  const titles = [...new Set(slots.map(({ title }) => title))].sort(compareNames);
  const isChecked = (slot: ClassSlot): boolean => slotIds.includes(getSeriesId(slot));

  function toggleSlots(group: ClassSlot[]): void {
    const groupIds = group.map(getSeriesId);
    const otherIds = slotIds.filter((id) => !groupIds.includes(id));
    onChange(group.some(isChecked) ? otherIds : [...otherIds, ...groupIds]);
  }

  function renderGroup(title: string): ReactElement {
    const group = slots.filter((slot) => slot.title === title);
    return (
      <View key={title} className="gap-1.5">
        <CheckRow
          role="checkbox"
          title={title}
          subtitle={`${formatCount(group.length, 'class', 'classes')} a week`}
          isChecked={group.some(isChecked)}
          onPress={() => toggleSlots(group)}
        />
        {group.length > 1 && group.some(isChecked) && (
          <View role="group" aria-label={`${title} classes`} className="flex-row flex-wrap gap-1.5">
            {group.map((slot) => (
              <Chip
                key={slot.id}
                role="checkbox"
                label={`${formatWeekday(slot.weekday, 'weekdayShort')} ${formatClockTime(slot.startTime)}`}
                isSelected={isChecked(slot)}
                onPress={() => toggleSlots([slot])}
              />
            ))}
          </View>
        )}
      </View>
    );
  }

  return (
    <Field label="Classes that follow it" error={error?.message}>
      <Card className="gap-2 px-4 py-3">
        {titles.map(renderGroup)}
        {titles.length === 0 && (
          <Text color="secondary">
            Add your classes on the Schedule tab, then choose them here.
          </Text>
        )}
      </Card>
    </Field>
  );
}
