import { type ReactElement, useMemo, useState } from 'react';

import {
  GAMEPLAN_CATEGORIES,
  GAMEPLAN_CATEGORY_LABELS,
  type GameplanCategory,
} from '@/constants/playlists';
import { usePlaylistSummaries } from '@/hooks/playlists/usePlaylists';
import { useSheetTarget } from '@/hooks/useSheetTarget';
import { buildOptions, prependAllOption } from '@/utils/options';
import type { PlaylistDraft } from '@/utils/playlists/playlist';

import { createPlaylistDraft, PlaylistFormSheet } from './PlaylistFormSheet';
import { PlaylistList } from './PlaylistList';
import { usePlaylistActions } from './usePlaylistActions';
import { ChoiceChips } from '../ui/ChoiceChips';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { QueryView } from '../ui/QueryView';
import { StackScreen } from '../ui/Screen';

const CATEGORY_OPTIONS = prependAllOption(
  buildOptions(GAMEPLAN_CATEGORIES, GAMEPLAN_CATEGORY_LABELS),
);

export function PlaylistsScreen(): ReactElement {
  const query = usePlaylistSummaries();
  const [category, setCategory] = useState<GameplanCategory | null>(null);
  const formSheet = useSheetTarget<PlaylistDraft>();
  const { listActions, sheets } = usePlaylistActions();

  const playlists = useMemo(
    () =>
      query.data?.filter(({ gameplanCategory }) => !category || gameplanCategory === category) ??
      [],
    [query.data, category],
  );

  function openNewPlaylistForm(): void {
    formSheet.openSheet(createPlaylistDraft(category));
  }

  return (
    <StackScreen
      title="Playlists"
      actions={<IconButton icon="add" label="New playlist" onPress={openNewPlaylistForm} />}
    >
      {(query.data?.length !== 0 || category !== null) && (
        <ChoiceChips
          label="Filter by gameplan category"
          layout="scroll"
          options={CATEGORY_OPTIONS}
          value={category}
          onChange={setCategory}
        />
      )}
      <QueryView query={query} errorTitle="Couldn’t load your playlists">
        {() =>
          playlists.length > 0 ? (
            <PlaylistList key={category} playlists={playlists} listActions={listActions} />
          ) : (
            <EmptyState
              icon="albums"
              color="highlight"
              title={category ? 'No playlists in this category' : 'No playlists yet'}
              description="Build your gameplan: group videos by position, submission or concept."
              action={{ label: 'Create', onPress: openNewPlaylistForm }}
            />
          )
        }
      </QueryView>
      <PlaylistFormSheet sheet={formSheet} />
      {sheets}
    </StackScreen>
  );
}
