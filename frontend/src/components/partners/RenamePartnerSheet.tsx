import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { renamePartner } from '@/db/partners/partnerQueries';
import { usePartnerTotals } from '@/hooks/partners/usePartners';
import { useDatabase } from '@/hooks/useDatabase';
import { showToast } from '@/store/toastStore';
import { getPartnerKey, suggestPartnerNames } from '@/utils/journal/partners';
import { partnerFormSchema, type PartnerRename } from '@/utils/partners/renamePartner';

import { ChoiceChips } from '../ui/ChoiceChips';
import { Field } from '../ui/Field';
import { FormSheet } from '../ui/FormSheet';
import type { SheetVisibilityProps } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

const TOO_LONG_MESSAGE = 'One session has too many partners to fit this name. Use a shorter one';

interface RenamePartnerSheetProps extends SheetVisibilityProps {
  oldName: string;
  onRenamed(newName: string): void;
}

export function RenamePartnerSheet(props: RenamePartnerSheetProps): ReactElement {
  const { oldName, onRenamed, ...visibilityProps } = props;
  const form = useForm({
    resolver: zodResolver(partnerFormSchema),
    defaultValues: { name: oldName },
  });
  const { control, handleSubmit, setError, setValue } = form;
  const typedName = useWatch({ control, name: 'name' });
  const otherNames = (usePartnerTotals('all_time').data ?? [])
    .map(({ name }) => name)
    .filter((name) => getPartnerKey(name) !== getPartnerKey(oldName));
  const mergeName = otherNames.find((name) => getPartnerKey(name) === getPartnerKey(typedName));

  const database = useDatabase();
  const mutation = useMutation({
    networkMode: 'always',
    mutationFn: (rename: PartnerRename) => renamePartner(database, rename),
    onSuccess(isRenamed, { newName }) {
      if (!isRenamed) return setError('name', { message: TOO_LONG_MESSAGE });
      visibilityProps.onClose();
      onRenamed(newName);
      showToast(`${oldName} is now ${newName} in every session`);
    },
  });
  const isMerge = mergeName !== undefined && !mutation.data;
  const submitForm = handleSubmit(({ name }) =>
    mutation.mutate({ oldName, newName: mergeName ?? name }),
  );

  return (
    <FormSheet
      {...visibilityProps}
      title="Rename or merge"
      form={form}
      submitLabel={isMerge ? 'Merge partners' : 'Rename partner'}
      mutation={mutation}
      onSubmit={submitForm}
    >
      <TextField control={control} name="name" label="Name" autoCapitalize="words" />
      <Text variant="caption" color={isMerge ? 'warning' : 'secondary'}>
        {isMerge
          ? `Every session and round with ${oldName} moves to ${mergeName}. This can’t be undone.`
          : 'The name changes in every session and round.'}
      </Text>
      {otherNames.length > 0 && !isMerge && (
        <Field label="Or merge into">
          <ChoiceChips
            label="Merge into"
            layout="wrap"
            options={suggestPartnerNames(typedName, otherNames).map((name) => ({
              value: name,
              label: name,
            }))}
            value={null}
            onChange={(name) => setValue('name', name, { shouldValidate: true })}
          />
        </Field>
      )}
    </FormSheet>
  );
}
