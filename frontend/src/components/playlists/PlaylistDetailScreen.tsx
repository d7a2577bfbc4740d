import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { usePlaylistDetail } from '@/hooks/playlists/usePlaylists';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useShareText } from '@/hooks/useShareText';
import type { PlaylistDetail } from '@/utils/playlists/playlist';
import { formatPlaylistShareText } from '@/utils/playlists/playlistFormat';

import { PlaylistItemList } from './PlaylistItemList';
import { usePlaylistActions } from './usePlaylistActions';
import { ActionSheet } from '../ui/ActionSheet';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { QueryView } from '../ui/QueryView';
import { StackScreen } from '../ui/Screen';

function renderDetail(detail: PlaylistDetail | null): ReactElement {
  if (!detail) {
    return (
      <EmptyState
        icon="albums"
        color="gray"
        title="This playlist was deleted"
        action={{ label: 'All playlists', onPress: () => router.dismissTo('/playlists') }}
      />
    );
  }
  if (detail.items.length === 0) {
    return (
      <EmptyState
        icon="bookmark"
        color="highlight"
        title="No videos yet"
        description="Tap the bookmark on any video to add it here."
        action={{ label: 'Browse videos', onPress: () => router.dismissTo('/') }}
      />
    );
  }
  return <PlaylistItemList {...detail} />;
}

export function PlaylistDetailScreen({ playlistId }: { playlistId: string }): ReactElement {
  const query = usePlaylistDetail(playlistId);
  const detail = query.data;
  const shareText = useShareText();
  const { listActions, sheets } = usePlaylistActions(useCloseScreen());
  const [isMenuVisible, setIsMenuVisible] = useState(false);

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
      {sheets}
    </StackScreen>
  );
}
