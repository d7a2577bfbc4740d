import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { savePlaylistNotes } from '@/db/playlists/playlistQueries';
import { useDatabaseMutation } from '@/hooks/useDatabase';
import type { SheetTarget } from '@/hooks/useSheetTarget';
import type { Playlist } from '@/utils/playlists/playlist';
import { playlistNotesSchema } from '@/utils/playlists/playlistForms';

import { FormSheet } from '../ui/FormSheet';
import { TextField } from '../ui/TextField';

export function PlaylistNotesSheet({
  sheet,
}: {
  sheet: SheetTarget<Playlist>;
}): ReactElement | null {
  const playlist = sheet.target;
  const form = useForm({
    resolver: zodResolver(playlistNotesSchema),
    values: { notes: playlist?.notes ?? '' },
  });
  const saveMutation = useDatabaseMutation(savePlaylistNotes, { onSuccess: sheet.closeSheet });
  if (!playlist) return null;

  return (
    <FormSheet
      title="Gameplan notes"
      isVisible={sheet.isVisible}
      onClose={sheet.closeSheet}
      form={form}
      submitLabel="Save notes"
      mutation={saveMutation}
      onSubmit={form.handleSubmit(({ notes }) => saveMutation.mutate({ id: playlist.id, notes }))}
    >
      <TextField
        control={form.control}
        name="notes"
        label="Notes"
        placeholder="Knee shield first. If they stay heavy, underhook and come up to the dogfight."
        multiline
        autoFocus
      />
    </FormSheet>
  );
}
