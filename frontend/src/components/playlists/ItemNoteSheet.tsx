import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { annotatePlaylistItem } from '@/db/playlists/playlistItemQueries';
import { useDatabaseMutation } from '@/hooks/useDatabase';
import type { SheetTarget } from '@/hooks/useSheetTarget';
import type { PlaylistItem } from '@/utils/playlists/playlist';
import {
  convertItemToFormValues,
  createItemFormSchema,
  type ItemAnnotation,
} from '@/utils/playlists/playlistForms';

import { Sheet, type SheetVisibilityProps } from '../ui/Sheet';
import { SubmitButton } from '../ui/SubmitButton';
import { TextField } from '../ui/TextField';

const TIME_FIELDS = [
  { name: 'minutes', label: 'Start minute' },
  { name: 'seconds', label: 'Start second' },
] as const;

function ItemNoteForm({
  item,
  ...visibilityProps
}: SheetVisibilityProps & { item: PlaylistItem }): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createItemFormSchema(item.durationSec)),
    defaultValues: convertItemToFormValues(item),
  });
  const saveMutation = useDatabaseMutation(
    (transaction, annotation: ItemAnnotation) =>
      annotatePlaylistItem(transaction, item.id, annotation),
    { onSuccess: visibilityProps.onClose },
  );

  return (
    <Sheet
      {...visibilityProps}
      title="Note and start time"
      footer={
        <SubmitButton
          control={control}
          label="Save"
          isSaving={saveMutation.isPending}
          hasSaveFailed={saveMutation.isError}
          onPress={handleSubmit((annotation) => saveMutation.mutate(annotation))}
        />
      }
    >
      <TextField
        control={control}
        name="note"
        label="Note"
        placeholder="The detail you want to remember"
        multiline
      />
      <View className="flex-row gap-2.5">
        {TIME_FIELDS.map((field) => (
          <View key={field.name} className="flex-1">
            <TextField
              {...field}
              control={control}
              placeholder="0"
              inputMode="numeric"
              isMonospaced
              selectTextOnFocus
            />
          </View>
        ))}
      </View>
    </Sheet>
  );
}

export function ItemNoteSheet({
  sheet,
}: {
  sheet: SheetTarget<PlaylistItem>;
}): ReactElement | null {
  if (!sheet.target) return null;
  return (
    <ItemNoteForm
      // Resets the form for another or a changed target. The same one keeps its unsaved text.
      key={JSON.stringify(sheet.target)}
      item={sheet.target}
      isVisible={sheet.isVisible}
      onClose={sheet.closeSheet}
    />
  );
}
