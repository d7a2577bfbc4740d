import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { useAddLink } from '@/hooks/playlists/useAddLink';
import { usePlaylistDetail } from '@/hooks/playlists/usePlaylists';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useShareText } from '@/hooks/useShareText';
import { useSheetTarget } from '@/hooks/useSheetTarget';
import type { Playlist, PlaylistDetail } from '@/utils/playlists/playlist';
import { formatPlaylistShareText } from '@/utils/playlists/playlistFormat';

import { AddLinkSheet } from './AddLinkSheet';
import { PlaylistHeader } from './PlaylistHeader';
import { PlaylistItemList } from './PlaylistItemList';
import { PlaylistNotesSheet } from './PlaylistNotesSheet';
import { usePlaylistActions } from './usePlaylistActions';
import { ActionSheet } from '../ui/ActionSheet';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { QueryView } from '../ui/QueryView';
import { StackScreen } from '../ui/Screen';
import { ScrollBody } from '../ui/ScrollBody';

export function PlaylistDetailScreen({ playlistId }: { playlistId: string }): ReactElement {
  const query = usePlaylistDetail(playlistId);
  const detail = query.data;
  const shareText = useShareText();
  const { listActions, sheets } = usePlaylistActions(useCloseScreen());
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [isLinkSheetVisible, setIsLinkSheetVisible] = useState(false);
  const addLinkMutation = useAddLink(playlistId, () => setIsLinkSheetVisible(false));
  const notesSheet = useSheetTarget<Playlist>();

  function renderDetail(loadedDetail: PlaylistDetail | null): ReactElement {
    if (!loadedDetail) {
      return (
        <EmptyState
          icon="albums"
          color="gray"
          title="This playlist was deleted"
          action={{ label: 'All playlists', onPress: () => router.dismissTo('/playlists') }}
        />
      );
    }
    const { playlist, items } = loadedDetail;
    const header = (
      <PlaylistHeader
        {...loadedDetail}
        onAddLink={() => setIsLinkSheetVisible(true)}
        onEditNotes={() => notesSheet.openSheet(playlist)}
      />
    );
    if (items.length > 0) return <PlaylistItemList items={items} header={header} />;
    return (
      <ScrollBody>
        {header}
        <EmptyState
          icon="bookmark"
          color="highlight"
          title="No videos yet"
          description="Add a YouTube link, or tap the bookmark on any video."
          action={{ label: 'Browse videos', onPress: () => router.dismissTo('/') }}
        />
      </ScrollBody>
    );
  }

  return (
    <StackScreen
      title={detail?.playlist.name ?? 'Playlist'}
      actions={
        detail && (
          <>
            {detail.items.length > 0 && (
              <IconButton
                icon="share-outline"
                label="Share playlist"
                onPress={() => shareText(formatPlaylistShareText(detail))}
              />
            )}
            <IconButton
              icon="ellipsis-horizontal"
              label="Playlist options"
              onPress={() => setIsMenuVisible(true)}
            />
          </>
        )
      }
    >
      <QueryView query={query} errorTitle="Couldn’t load this playlist">
        {renderDetail}
      </QueryView>
      {detail && (
        <ActionSheet
          title={detail.playlist.name}
          actions={listActions(detail.playlist)}
          isVisible={isMenuVisible}
          onClose={() => setIsMenuVisible(false)}
        />
      )}
      <AddLinkSheet
        isVisible={isLinkSheetVisible}
        onClose={() => setIsLinkSheetVisible(false)}
        submitLabel="Add video"
        mutation={addLinkMutation}
        onSubmit={addLinkMutation.mutate}
      />
      <PlaylistNotesSheet sheet={notesSheet} />
      {sheets}
    </StackScreen>
  );
}
