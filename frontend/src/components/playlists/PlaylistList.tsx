import { router } from 'expo-router';
import { type ReactElement, useCallback, useMemo } from 'react';
import { View } from 'react-native';

import { movePlaylist } from '@/db/playlistQueries';
import { useDatabaseMutation } from '@/hooks/useDatabase';
import { useSheetTarget } from '@/hooks/useSheetTarget';
import type { Playlist, PlaylistSummary } from '@/utils/playlists/playlist';
import { formatPlaylistSubtitle } from '@/utils/playlists/playlistFormat';
import {
  buildPlaylistRows,
  isPlaylistRow,
  type PlaylistListRow,
  resolvePlaylistDrop,
} from '@/utils/playlists/playlistRows';

import { ReorderableList, type RowControls } from './ReorderableList';
import { ReorderableRow } from './ReorderableRow';
import type { RowAction } from './SwipeActions';
import { listMoveActions } from './moveActions';
import { VideoThumbnail } from '../feed/VideoThumbnail';
import { ActionSheet } from '../ui/ActionSheet';
import { Icon } from '../ui/Icon';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';

interface PlaylistRowProps extends RowControls {
  playlist: PlaylistSummary;
  swipeActions: RowAction[];
  onOpenMenu(): void;
}

interface PlaylistListProps {
  playlists: PlaylistSummary[];
  listActions(playlist: Playlist): RowAction[];
}

function PlaylistRow({ playlist, ...props }: PlaylistRowProps): ReactElement {
  const { id, name, pinned } = playlist;
  const subtitle = formatPlaylistSubtitle(playlist.gameplanCategory, playlist.videoCount);
  return (
    <ReorderableRow
      {...props}
      name={name}
      accessibleLabel={`${name}, ${pinned ? 'pinned, ' : ''}${subtitle}`}
      onPress={() => router.navigate({ pathname: '/playlists/[id]', params: { id } })}
    >
      <View className="flex-row items-center gap-3">
        <VideoThumbnail url={playlist.coverUrl} className="w-[36%] rounded-[10px]" />
        <View className="flex-1">
          <View className="flex-row items-center gap-1">
            <Text variant="bodyBold" numberOfLines={2} className="shrink">
              {name}
            </Text>
            {pinned && <Icon name="pin" size={15} color="brand" />}
          </View>
          <Text variant="caption" color="secondary">
            {subtitle}
          </Text>
        </View>
      </View>
    </ReorderableRow>
  );
}

export function PlaylistList({ playlists, listActions }: PlaylistListProps): ReactElement {
  const rows = useMemo(() => buildPlaylistRows(playlists), [playlists]);
  const moveMutation = useDatabaseMutation(movePlaylist);
  const { target: menuTarget, openSheet: openMenu, ...menu } = useSheetTarget<PlaylistSummary>();

  const renderRow = useCallback(
    (row: PlaylistListRow, controls: RowControls) =>
      isPlaylistRow(row) ? (
        <PlaylistRow
          {...controls}
          playlist={row}
          swipeActions={listActions(row)}
          onOpenMenu={() => openMenu(row)}
        />
      ) : (
        <View className="px-4 pb-2.5">
          <SectionHeader title="Gameplan" />
        </View>
      ),
    [listActions, openMenu],
  );

  function listMenuActions(playlist: Playlist): RowAction[] {
    const group = playlists.filter(({ pinned }) => pinned === playlist.pinned);
    return [...listMoveActions(group, playlist.id, moveMutation.mutate), ...listActions(playlist)];
  }

  return (
    <>
      <ReorderableList
        rows={rows}
        header={<SectionHeader title={playlists[0]?.pinned ? 'Pinned' : 'Gameplan'} />}
        renderRow={renderRow}
        onMove={(move, droppedRows) =>
          moveMutation.mutateAsync(resolvePlaylistDrop(move, droppedRows))
        }
      />
      {menuTarget && (
        <ActionSheet
          title={menuTarget.name}
          actions={listMenuActions(menuTarget)}
          isVisible={menu.isVisible}
          onClose={menu.closeSheet}
        />
      )}
    </>
  );
}
