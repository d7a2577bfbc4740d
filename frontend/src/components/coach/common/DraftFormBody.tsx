import type { ReactElement, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { DraftForm } from '@/hooks/useDraftForm';
import { formatOverlapError, OverlapError } from '@/utils/coach/overlapError';

import { Banner } from '../../ui/Banner';
import { FormBody } from '../../ui/FormBody';
import { SubmitButton } from '../../ui/SubmitButton';

interface DraftFormBodyProps<Values extends FieldValues, Output> {
  draftForm: DraftForm<Values, Output>;
  submitLabel: string;
  children: ReactNode;
}

export function DraftFormBody<Values extends FieldValues, Output>({
  draftForm,
  submitLabel,
  children,
}: DraftFormBodyProps<Values, Output>): ReactElement {
  const { form, restoredDraft, isSaving, saveError, discardDraft, submitForm } = draftForm;
  const isOverlap = saveError instanceof OverlapError;
  const footer = (
    <>
      {isOverlap && (
        <Banner icon="alert-circle" color="destructive" message={formatOverlapError(saveError)} />
      )}
      <SubmitButton
        control={form.control}
        label={submitLabel}
        isSaving={isSaving}
        hasSaveFailed={saveError !== null && !isOverlap}
        onPress={submitForm}
      />
    </>
  );

  return (
    <FormBody footer={footer}>
      {restoredDraft && (
        <Banner
          icon="create-outline"
          color="highlight"
          message="Draft restored"
          action={{ label: 'Discard draft', onPress: discardDraft }}
        />
      )}
      {children}
    </FormBody>
  );
}
