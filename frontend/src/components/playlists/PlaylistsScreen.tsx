import { type ReactElement, useState } from 'react';

import { GAMEPLAN_CATEGORIES, GAMEPLAN_CATEGORY_LABELS } from '@/constants/playlists';
import { usePlaylistFilter } from '@/hooks/playlists/usePlaylistFilter';
import { usePlaylistSummaries } from '@/hooks/playlists/usePlaylists';
import { useDeferredSheetAction } from '@/hooks/useDeferredSheetAction';
import { useSheetTarget } from '@/hooks/useSheetTarget';
import { buildOptions, prependAllOption } from '@/utils/options';
import {
  buildLinkSnapshot,
  type PlaylistDraft,
  type VideoSnapshot,
} from '@/utils/playlists/playlist';

import { AddLinkSheet } from './AddLinkSheet';
import { AddToPlaylistSheet } from './AddToPlaylistSheet';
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

/** Prompts for a link, and then for the playlists to save it in. */
function AddLinkButton(): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  const playlistSheet = useSheetTarget<VideoSnapshot>();
  const { closeAndRun, runPendingAction } = useDeferredSheetAction(() => setIsVisible(false));
  return (
    <>
      <IconButton icon="link" label="Add link" onPress={() => setIsVisible(true)} />
      <AddLinkSheet
        isVisible={isVisible}
        onClose={() => setIsVisible(false)}
        onHidden={runPendingAction}
        submitLabel="Choose playlist"
        onSubmit={(link) => closeAndRun(() => playlistSheet.openSheet(buildLinkSnapshot(link)))}
      />
      <AddToPlaylistSheet sheet={playlistSheet} />
    </>
  );
}

export function PlaylistsScreen(): ReactElement {
  const query = usePlaylistSummaries();
  const { category, playlists, selectCategory } = usePlaylistFilter(query.data);
  const formSheet = useSheetTarget<PlaylistDraft>();
  const { listActions, sheets } = usePlaylistActions();

  function openNewPlaylistForm(): void {
    formSheet.openSheet(createPlaylistDraft(category));
  }

  return (
    <StackScreen
      title="Playlists"
      actions={
        <>
          <AddLinkButton />
          <IconButton icon="add" label="New playlist" onPress={openNewPlaylistForm} />
        </>
      }
    >
      {(query.data?.length !== 0 || category !== null) && (
        <ChoiceChips
          label="Filter by gameplan category"
          layout="scroll"
          options={CATEGORY_OPTIONS}
          value={category}
          onChange={selectCategory}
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
