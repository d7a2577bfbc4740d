import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import {
  GAMEPLAN_CATEGORIES,
  GAMEPLAN_CATEGORY_LABELS,
  type GameplanCategory,
} from '@/constants/playlists';
import { addVideoToPlaylist } from '@/db/playlists/playlistItemQueries';
import { savePlaylist } from '@/db/playlists/playlistQueries';
import { usePlaylistSummaries } from '@/hooks/playlists/usePlaylists';
import { useDatabaseMutation } from '@/hooks/useDatabase';
import type { SheetTarget } from '@/hooks/useSheetTarget';
import { showToast } from '@/store/toastStore';
import { buildOptions } from '@/utils/options';
import type { PlaylistDraft, VideoSnapshot } from '@/utils/playlists/playlist';
import { playlistFormSchema, type PlaylistFormValues } from '@/utils/playlists/playlistForms';
import { normalizeText } from '@/utils/text';

import { Banner } from '../ui/Banner';
import { ChoiceField } from '../ui/ChoiceField';
import { FormSheet } from '../ui/FormSheet';
import type { SheetVisibilityProps } from '../ui/Sheet';
import { TextField } from '../ui/TextField';

const CATEGORY_OPTIONS = [
  { value: null, label: 'None' },
  ...buildOptions(GAMEPLAN_CATEGORIES, GAMEPLAN_CATEGORY_LABELS),
];

interface PlaylistFormProps extends SheetVisibilityProps {
  draft: PlaylistDraft;
  /** Added to the playlist when it is saved. */
  video?: VideoSnapshot;
}

interface PlaylistFormSheetProps extends Pick<PlaylistFormProps, 'video'> {
  sheet: Omit<SheetTarget<PlaylistDraft>, 'openSheet'>;
}

/** The id is fixed before the form opens, so a double tap on Save creates one playlist. */
export function createPlaylistDraft(
  gameplanCategory: GameplanCategory | null = null,
): PlaylistDraft {
  return { id: randomUUID(), name: '', gameplanCategory };
}

function DuplicateNameWarning({
  id,
  name,
}: Pick<PlaylistDraft, 'id' | 'name'>): ReactElement | null {
  const normalizedName = normalizeText(name.trim());
  const duplicate = usePlaylistSummaries().data?.find(
    (playlist) => playlist.id !== id && normalizeText(playlist.name) === normalizedName,
  );
  if (!duplicate) return null;
  return <Banner icon="copy" message={`You already have a playlist called “${duplicate.name}”.`} />;
}

function PlaylistForm({ draft, video, ...visibilityProps }: PlaylistFormProps): ReactElement {
  const { id, name, gameplanCategory } = draft;
  const isNew = name === '';
  const form = useForm({
    resolver: zodResolver(playlistFormSchema),
    defaultValues: { name, gameplanCategory },
  });
  const { control, handleSubmit } = form;
  const typedName = useWatch({ control, name: 'name' });

  const saveMutation = useDatabaseMutation(
    async (transaction, values: PlaylistFormValues) => {
      await savePlaylist(transaction, { id, ...values });
      if (video) await addVideoToPlaylist(transaction, { playlistId: id, video });
    },
    {
      onSuccess(_result, values) {
        visibilityProps.onClose();
        if (video) showToast(`Added to ${values.name}`);
      },
    },
  );
  const submitForm = handleSubmit((values) => saveMutation.mutate(values));

  return (
    <FormSheet
      {...visibilityProps}
      title={isNew ? 'New playlist' : 'Edit playlist'}
      form={form}
      submitLabel={isNew ? 'Create playlist' : 'Save playlist'}
      mutation={saveMutation}
      onSubmit={submitForm}
    >
      <TextField
        control={control}
        name="name"
        label="Name"
        placeholder="Half guard, back attacks…"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
      <DuplicateNameWarning id={id} name={typedName} />
      <ChoiceField
        control={control}
        name="gameplanCategory"
        label="Gameplan category"
        options={CATEGORY_OPTIONS}
      />
    </FormSheet>
  );
}

/** Creates a playlist, or edits its name and category. */
export function PlaylistFormSheet({ sheet, video }: PlaylistFormSheetProps): ReactElement | null {
  if (!sheet.target) return null;
  return (
    <PlaylistForm
      // `useForm` reads `defaultValues` only when it mounts.
      key={JSON.stringify(sheet.target)}
      draft={sheet.target}
      video={video}
      isVisible={sheet.isVisible}
      onClose={sheet.closeSheet}
    />
  );
}
