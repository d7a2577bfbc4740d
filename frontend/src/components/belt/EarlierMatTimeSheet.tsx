import { zodResolver } from '@hookform/resolvers/zod';
import { minutesInHour } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { savePreferences } from '@/db/preferenceQueries';
import { usePreferencesStore } from '@/store/preferencesStore';
import { earlierMatTimeFormSchema } from '@/utils/belt/beltForms';

import { BeltFormSheet } from './BeltFormSheet';
import type { SheetVisibilityProps } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

export function EarlierMatTimeSheet(controls: SheetVisibilityProps): ReactElement {
  const { earlierMatMinutes } = usePreferencesStore();
  const form = useForm({
    resolver: zodResolver(earlierMatTimeFormSchema),
    defaultValues: { hours: String(Math.floor(earlierMatMinutes / minutesInHour)) },
  });

  return (
    <BeltFormSheet
      {...controls}
      title="Earlier mat time"
      noun="mat time"
      form={form}
      saveValues={(transaction, { hours }) =>
        savePreferences(transaction, { earlierMatMinutes: hours * minutesInHour })
      }
    >
      <Text color="secondary">
        Your training before this journal. It counts only toward lifetime hours. Two classes a week
        are about 100 hours a year.
      </Text>
      <TextField
        control={form.control}
        name="hours"
        label="Hours"
        inputMode="numeric"
        isMonospaced
        autoFocus
      />
    </BeltFormSheet>
  );
}
