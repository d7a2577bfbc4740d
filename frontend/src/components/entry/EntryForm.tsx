import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import {
  CATEGORIES,
  CATEGORY_LABELS,
  SESSION_TYPE_LABELS,
  SESSION_TYPES,
} from '@/constants/journal';
import { useEntryForm } from '@/hooks/journal/useEntryForm';
import type { EntryFormSource } from '@/hooks/journal/useEntryFormSource';
import { useToday } from '@/hooks/useToday';
import { formatShortDay } from '@/utils/dateFormat';
import { buildOptions } from '@/utils/options';

import { CompetitionFields } from './CompetitionFields';
import { MentionChips } from './MentionChips';
import { NotesField } from './NotesField';
import { PartnerField } from './PartnerField';
import { PhotoField } from './PhotoField';
import { RoundsField } from './RoundsField';
import { StartField } from './StartField';
import { TechniquesField } from './TechniquesField';
import { Banner } from '../ui/Banner';
import { ChoiceField } from '../ui/ChoiceField';
import { DurationField } from '../ui/DurationField';
import { FormBody } from '../ui/FormBody';
import { SubmitButton } from '../ui/SubmitButton';
import { TextField } from '../ui/TextField';

const CATEGORY_OPTIONS = buildOptions(CATEGORIES, CATEGORY_LABELS);
const SESSION_TYPE_OPTIONS = buildOptions(SESSION_TYPES, SESSION_TYPE_LABELS);

export function EntryForm({ source }: { source: EntryFormSource }): ReactElement {
  const entryForm = useEntryForm(source);
  const { form, imagePicker, restoredDraft } = entryForm;
  const { control } = form;
  const today = useToday();
  const draftDay = form.formState.defaultValues?.day ?? today;
  const isCompetition = useWatch({ control, name: 'sessionType' }) === 'competition';
  const hasPartner = useWatch({ control, name: 'partner', compute: (partner) => partner !== '' });
  const hasTechniquesOrPhoto = useWatch({
    control,
    name: ['techniques', 'imageKey'],
    compute: ([techniques, imageKey]) => techniques.length > 0 || imageKey !== null,
  });
  const needsFullWidth =
    hasTechniquesOrPhoto || imagePicker.hasFailed || imagePicker.isPermissionDenied;

  return (
    <FormBody
      footer={
        <SubmitButton
          control={control}
          label={imagePicker.isPending ? 'Adding photo' : 'Save session'}
          isSaving={entryForm.isSaving || imagePicker.isPending}
          hasSaveFailed={entryForm.saveError !== null}
          onPress={entryForm.submitForm}
        />
      }
    >
      {source.isDeleted && (
        <Banner icon="trash-outline" message="This session was deleted. Save to bring it back." />
      )}
      {restoredDraft && (
        <Banner
          icon="create-outline"
          color="highlight"
          message={
            draftDay === today
              ? 'Draft restored'
              : `Draft for ${formatShortDay(draftDay, today)} restored`
          }
          action={{ label: 'Discard draft', onPress: entryForm.discardDraft }}
        />
      )}
      <StartField control={control} />
      <ChoiceField
        control={control}
        name="category"
        label="Category"
        layout="threeColumns"
        options={CATEGORY_OPTIONS}
      />
      <ChoiceField
        control={control}
        name="sessionType"
        label="Type"
        layout="threeColumns"
        options={SESSION_TYPE_OPTIONS}
      />
      {isCompetition && <CompetitionFields control={control} />}
      <DurationField control={control} name="durationMin" />
      {!isCompetition && <PartnerField control={control} />}
      {/* A competition names its opponents in its matches, but a typed name stays visible. */}
      {isCompetition && hasPartner && (
        <TextField control={control} name="partner" label="Opponents" autoCapitalize="words" />
      )}
      {/* The key ends a running dictation, which would write the discarded notes back. */}
      <NotesField key={String(restoredDraft !== undefined)} control={control} />
      <MentionChips control={control} />
      <RoundsField form={form} isCompetition={isCompetition} />
      <View className={needsFullWidth ? 'gap-3.5' : 'flex-row flex-wrap gap-3.5'}>
        <TechniquesField control={control} />
        <PhotoField control={control} imagePicker={imagePicker} />
      </View>
    </FormBody>
  );
}
