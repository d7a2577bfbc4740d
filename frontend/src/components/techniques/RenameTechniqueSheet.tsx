import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { MAX_SUBMISSION_COUNT, MAX_TECHNIQUES_PER_ENTRY } from '@/constants/limits';
import type { RenameRefusal, RenameResult } from '@/db/techniques/renameTechnique';
import { useCustomTechniqueNames } from '@/hooks/journal/useCustomTechniqueNames';
import { useRenameTechnique } from '@/hooks/techniques/useTechniques';
import { showToast } from '@/store/toastStore';
import { findQueryMentions } from '@/utils/techniques/mentions';
import { findKnownName, getTechniqueKey, searchTechniqueNames } from '@/utils/techniques/names';
import { techniqueFormSchema } from '@/utils/techniques/techniqueForm';

import { ChoiceChips } from '../ui/ChoiceChips';
import { Field } from '../ui/Field';
import { FormSheet } from '../ui/FormSheet';
import type { SheetVisibilityProps } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

const MAX_SUGGESTION_COUNT = 6;

const REFUSAL_MESSAGES: Record<RenameRefusal, string> = {
  notes_too_long: 'The key details of the two are too long to combine. Shorten one first',
  entry_over_limit: `A session would have a count over ${MAX_SUBMISSION_COUNT} or more than ${MAX_TECHNIQUES_PER_ENTRY} techniques. Edit it first`,
};

/** Returns the techniques whose name contains `typedName`, then those that it contains. */
function suggestMergeNames(typedName: string, customNames: string[]): string[] {
  const mentionedNames = findQueryMentions(typedName).map(({ name }) => name);
  const names = new Set([...searchTechniqueNames(typedName, customNames), ...mentionedNames]);
  return [...names].slice(0, MAX_SUGGESTION_COUNT);
}

/** Renames the technique of the current route, and then shows its new name in that route. */
export function RenameTechniqueSheet({
  oldName,
  ...props
}: SheetVisibilityProps & { oldName: string }): ReactElement {
  const form = useForm({
    resolver: zodResolver(techniqueFormSchema),
    values: { name: oldName },
  });
  const { control, handleSubmit, setError, setValue } = form;
  const typedName = useWatch({ control, name: 'name' });
  const otherNames = (useCustomTechniqueNames() ?? []).filter(
    (name) => getTechniqueKey(name) !== getTechniqueKey(oldName),
  );
  const mutation = useRenameTechnique();
  const mergeName = findKnownName(typedName, otherNames);
  const suggestions = mergeName ? [] : suggestMergeNames(typedName, otherNames);

  function handleResult(result: RenameResult): void {
    if ('refusal' in result) return setError('name', { message: REFUSAL_MESSAGES[result.refusal] });
    props.onClose();
    router.setParams({ name: result.name });
    showToast(`${oldName} is now ${result.name}`);
  }

  const submitForm = handleSubmit(({ name }) =>
    mutation.mutate({ oldName, newName: name }, { onSuccess: handleResult }),
  );

  return (
    <FormSheet
      {...props}
      title="Rename or merge"
      form={form}
      submitLabel={mergeName ? 'Merge' : 'Rename'}
      mutation={mutation}
      onSubmit={submitForm}
    >
      <TextField control={control} name="name" label="Name" autoFocus autoCorrect={false} />
      <Text variant="caption" color={mergeName ? 'warning' : 'secondary'}>
        {mergeName
          ? `Its sessions, counts, challenges and key details move to ${mergeName}. This can’t be undone.`
          : 'The name changes in every session, round and challenge; your notes keep their wording. Type another technique’s name to merge the two.'}
      </Text>
      {suggestions.length > 0 && (
        <Field label="Or merge into">
          <ChoiceChips
            label="Merge into"
            layout="wrap"
            options={suggestions.map((name) => ({ value: name, label: name }))}
            value={null}
            onChange={(name) => setValue('name', name, { shouldValidate: true })}
          />
        </Field>
      )}
    </FormSheet>
  );
}
