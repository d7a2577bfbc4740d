import { type ReactElement, useCallback, useMemo } from 'react';
import { View } from 'react-native';

import { movePlaylist } from '@/db/playlists/playlistQueries';
import { useDatabaseMutation } from '@/hooks/useDatabase';
import { useSheetTarget } from '@/hooks/useSheetTarget';
import type { Playlist, PlaylistSummary } from '@/utils/playlists/playlist';
import {
  buildPlaylistRows,
  isPlaylistRow,
  type PlaylistListRow,
  resolvePlaylistDrop,
} from '@/utils/playlists/playlistRows';

import { PlaylistRow } from './PlaylistRow';
import { listMoveActions } from './moveActions';
import { ActionSheet } from '../ui/ActionSheet';
import { ReorderableList, type RowControls } from '../ui/ReorderableList';
import { SectionHeader } from '../ui/SectionHeader';
import type { RowAction } from '../ui/SwipeActions';

interface PlaylistListProps {
  playlists: PlaylistSummary[];
  listActions(playlist: Playlist): RowAction[];
}

export function PlaylistList({ playlists, listActions }: PlaylistListProps): ReactElement {
  const rows = useMemo(() => buildPlaylistRows(playlists), [playlists]);
  const moveMutation = useDatabaseMutation(movePlaylist);
  const { target: menuTarget, openSheet: openMenu, ...menu } = useSheetTarget<PlaylistSummary>();

  const renderRow = useCallback(
    (row: PlaylistListRow, controls: RowControls) =>
      isPlaylistRow(row) ? (
        <PlaylistRow {...controls} row={row} listSwipeActions={listActions} onOpenMenu={openMenu} />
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
