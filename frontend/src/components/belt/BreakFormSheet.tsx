import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { saveBreak } from '@/db/belt/beltMutations';
import { ENTITIES } from '@/db/entities';
import { useUndoableDelete } from '@/hooks/belt/useUndoableDelete';
import { useToday } from '@/hooks/useToday';
import { breakFormSchema } from '@/utils/belt/beltForms';
import type { TrainingBreak } from '@/utils/belt/breaks';
import { formatShortDay } from '@/utils/dateFormat';

import { BeltFormSheet } from './BeltFormSheet';
import { CheckRow } from '../ui/CheckRow';
import { DateTimeField } from '../ui/DateTimeField';
import type { SheetVisibilityProps } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

export function BreakFormSheet({
  trainingBreak,
  isNew,
  ...controls
}: SheetVisibilityProps & { trainingBreak: TrainingBreak; isNew: boolean }): ReactElement {
  const today = useToday();
  const form = useForm({ resolver: zodResolver(breakFormSchema), defaultValues: trainingBreak });
  const { control } = form;
  const start = useController({ control, name: 'startDate', rules: { deps: 'endDate' } });
  const end = useController({ control, name: 'endDate' });
  const isOpenEnded = end.field.value === null;
  const defaultEndDate = start.field.value > today ? start.field.value : today;
  const deleteBreak = useUndoableDelete(ENTITIES.training_break, trainingBreak, {
    recordName: `Break from ${formatShortDay(trainingBreak.startDate, today)}`,
    onDeleted: controls.onClose,
  });

  return (
    <BeltFormSheet
      {...controls}
      title={isNew ? 'New break' : 'Edit break'}
      noun="break"
      form={form}
      saveValues={(transaction, after) => saveBreak(transaction, { before: trainingBreak, after })}
      onDelete={isNew ? undefined : deleteBreak}
    >
      <Text color="secondary">Weeks off during a break don’t end your streak.</Text>
      <DateTimeField
        label="First day"
        day={{ label: 'First day', value: start.field.value, onChange: start.field.onChange }}
        error={start.fieldState.error?.message}
      />
      <CheckRow
        role="checkbox"
        title="Until my next session"
        isChecked={isOpenEnded}
        onPress={() => end.field.onChange(isOpenEnded ? defaultEndDate : null)}
      />
      {!isOpenEnded && (
        <DateTimeField
          label="Last day"
          day={{ label: 'Last day', value: end.field.value, onChange: end.field.onChange }}
          error={end.fieldState.error?.message}
        />
      )}
      <TextField
        control={control}
        name="reason"
        label="Reason"
        placeholder="Knee, holiday, exams…"
      />
    </BeltFormSheet>
  );
}
