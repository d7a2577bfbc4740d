import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { BELT_LABELS, BELTS } from '@/constants/coach';
import {
  type TrainerFormSource,
  useTrainerForm,
  useTrainerFormSource,
} from '@/hooks/coach/useTrainerForm';
import { useSubstitutions } from '@/hooks/coach/useTrainers';
import { formatSubstituteRemoval } from '@/utils/coach/trainerSummary';
import { buildOptions } from '@/utils/options';

import { BeltIcon } from '../../belt/BeltIcon';
import { ChoiceField } from '../../ui/ChoiceField';
import { TextField } from '../../ui/TextField';
import { DraftFormBody } from '../common/DraftFormBody';
import { RecordScreen } from '../common/RecordScreen';

const BELT_OPTIONS = buildOptions(BELTS, BELT_LABELS);

function TrainerForm({ source }: { source: TrainerFormSource }): ReactElement {
  const draftForm = useTrainerForm(source);
  const { control } = draftForm.form;
  const belt = useWatch({ control, name: 'belt' });

  return (
    <DraftFormBody draftForm={draftForm} submitLabel="Save trainer">
      <TextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <ChoiceField control={control} name="belt" label="Belt" options={BELT_OPTIONS} />
      <View aria-hidden className="items-center">
        <BeltIcon belt={belt} width={128} />
      </View>
      <TextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="Specialities, availability, phone number"
        multiline
      />
    </DraftFormBody>
  );
}

/** Without `id`, adds a trainer, which takes `newId` if that is given. */
export function TrainerScreen({ id, newId }: { id?: string; newId?: string }): ReactElement {
  const query = useTrainerFormSource(id, newId);
  const { data: substitutions = [] } = useSubstitutions(id);
  return (
    <RecordScreen
      kind="trainer"
      title={id ? 'Edit trainer' : 'New trainer'}
      query={query}
      deleteDetails={substitutions.map(formatSubstituteRemoval)}
    >
      {(source) => <TrainerForm source={source} />}
    </RecordScreen>
  );
}
