import { zodResolver } from '@hookform/resolvers/zod';
import { pickBy } from 'es-toolkit/object/pickBy';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { annotatePlaylistItem } from '@/db/playlists/playlistItemQueries';
import { useDatabaseMutation } from '@/hooks/useDatabase';
import type { SheetTarget } from '@/hooks/useSheetTarget';
import type { PlaylistItem } from '@/utils/playlists/playlist';
import { convertItemToFormValues, createItemFormSchema } from '@/utils/playlists/playlistForms';

import { FormSheet } from '../ui/FormSheet';
import { TextField } from '../ui/TextField';

const TIME_FIELD_ROWS = [
  [
    { name: 'startMinutes', label: 'Start minute', placeholder: '0' },
    { name: 'startSeconds', label: 'Start second', placeholder: '0' },
  ],
  [
    { name: 'endMinutes', label: 'End minute' },
    { name: 'endSeconds', label: 'End second' },
  ],
] as const;

interface ItemNoteSheetProps {
  sheet: SheetTarget<PlaylistItem>;
  /** Called after a save that changed the item's `startSec`. */
  onStartChange?(startSec: number): void;
}

function ItemNoteForm({
  item,
  sheet,
  onStartChange,
}: ItemNoteSheetProps & { item: PlaylistItem }): ReactElement {
  const form = useForm({
    resolver: zodResolver(createItemFormSchema(item.durationSec)),
    defaultValues: convertItemToFormValues(item),
  });
  const saveMutation = useDatabaseMutation(annotatePlaylistItem, {
    onSuccess(_result, { startSec }) {
      sheet.closeSheet();
      if (startSec !== undefined) onStartChange?.(startSec ?? 0);
    },
  });
  const submitForm = form.handleSubmit((annotation) => {
    // An unchanged field must not overwrite a value that sync delivered while the sheet was open.
    const changes = pickBy(annotation, (value, field) => value !== item[field]);
    saveMutation.mutate({ id: item.id, ...changes });
  });

  return (
    <FormSheet
      title="Note and clip"
      isVisible={sheet.isVisible}
      onClose={sheet.closeSheet}
      form={form}
      submitLabel="Save"
      mutation={saveMutation}
      onSubmit={submitForm}
    >
      <TextField
        control={form.control}
        name="note"
        label="Note"
        placeholder="The detail you want to remember"
        multiline
      />
      {TIME_FIELD_ROWS.map((fields) => (
        <View key={fields[0].name} className="flex-row gap-2.5">
          {fields.map((field) => (
            <View key={field.name} className="flex-1">
              <TextField {...field} control={form.control} inputMode="numeric" isMonospaced />
            </View>
          ))}
        </View>
      ))}
    </FormSheet>
  );
}

export function ItemNoteSheet(props: ItemNoteSheetProps): ReactElement | null {
  const item = props.sheet.target;
  // `useForm` reads `defaultValues` only when it mounts.
  return item && <ItemNoteForm key={JSON.stringify(item)} {...props} item={item} />;
}
