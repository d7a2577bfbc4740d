import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import type { VideoLink } from '@/utils/feed/videoUrl';
import { linkFormSchema } from '@/utils/playlists/playlistForms';

import { FormSheet, type SheetSubmitProps } from '../ui/FormSheet';
import { TextField } from '../ui/TextField';

interface AddLinkSheetProps extends SheetSubmitProps {
  onSubmit(link: VideoLink): void;
}

export function AddLinkSheet({ onSubmit, ...sheetProps }: AddLinkSheetProps): ReactElement {
  const form = useForm({ resolver: zodResolver(linkFormSchema), defaultValues: { text: '' } });
  const submitForm = form.handleSubmit((link) => onSubmit(link));

  return (
    <FormSheet {...sheetProps} title="Add link" form={form} onSubmit={submitForm}>
      <TextField
        control={form.control}
        name="text"
        label="YouTube link"
        placeholder="Paste a link or a whole message"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
    </FormSheet>
  );
}
