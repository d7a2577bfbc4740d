import type { ReactElement } from 'react';

import { MEDAL_LABELS, MEDALS } from '@/constants/journal';
import type { EntryFormControl } from '@/hooks/journal/useEntryForm';
import { buildOptions } from '@/utils/options';

import { ChoiceField } from '../ui/ChoiceField';
import { TextField } from '../ui/TextField';

const MEDAL_OPTIONS = [{ value: null, label: 'None' }, ...buildOptions(MEDALS, MEDAL_LABELS)];

export function CompetitionFields({ control }: { control: EntryFormControl }): ReactElement {
  return (
    <>
      <TextField
        control={control}
        name="eventName"
        label="Event"
        placeholder="Name of the competition"
        autoCapitalize="words"
      />
      <ChoiceField control={control} name="medal" label="Medal" options={MEDAL_OPTIONS} />
    </>
  );
}
