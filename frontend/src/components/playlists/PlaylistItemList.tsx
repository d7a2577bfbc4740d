import { type ReactElement, useCallback } from 'react';

import { movePlaylistItem } from '@/db/playlists/playlistItemQueries';
import { useRemovePlaylistItem } from '@/hooks/playlists/useRemovePlaylistItem';
import { useDatabaseMutation } from '@/hooks/useDatabase';
import { useSheetTarget } from '@/hooks/useSheetTarget';
import type { PlaylistDetail, PlaylistItem } from '@/utils/playlists/playlist';
import { formatPlaylistSubtitle } from '@/utils/playlists/playlistFormat';

import { ItemNoteSheet } from './ItemNoteSheet';
import { PlaylistItemRow } from './PlaylistItemRow';
import { ReorderableList, type RowControls } from '../ui/ReorderableList';
import type { RowAction } from '../ui/SwipeActions';
import { listMoveActions } from './moveActions';
import { ActionSheet } from '../ui/ActionSheet';
import { SectionHeader } from '../ui/SectionHeader';

export function PlaylistItemList({ playlist, items }: PlaylistDetail): ReactElement {
  const moveMutation = useDatabaseMutation(movePlaylistItem);
  const removeItem = useRemovePlaylistItem();
  const { target: menuTarget, openSheet: openMenu, ...menu } = useSheetTarget<PlaylistItem>();
  const noteSheet = useSheetTarget<PlaylistItem>();
  const openNoteSheet = noteSheet.openSheet;

  const listActions = useCallback(
    (item: PlaylistItem, noteLabel = 'Note'): RowAction[] => [
      { label: noteLabel, icon: 'pencil', onPress: () => openNoteSheet(item) },
      {
        label: 'Remove',
        icon: 'trash',
        color: 'destructive',
        isDestructive: true,
        onPress: () => removeItem(item.id),
      },
    ],
    [openNoteSheet, removeItem],
  );

  const renderRow = useCallback(
    (item: PlaylistItem, controls: RowControls) => (
      <PlaylistItemRow
        {...controls}
        row={item}
        listSwipeActions={listActions}
        onOpenMenu={openMenu}
      />
    ),
    [listActions, openMenu],
  );

  return (
    <>
      <ReorderableList
        rows={items}
        header={
          <SectionHeader title={formatPlaylistSubtitle(playlist.gameplanCategory, items.length)} />
        }
        renderRow={renderRow}
        onMove={(move) => moveMutation.mutateAsync(move)}
      />
      {menuTarget && (
        <ActionSheet
          title={menuTarget.title}
          actions={[
            ...listMoveActions(items, menuTarget.id, moveMutation.mutate),
            ...listActions(menuTarget, 'Note and start time'),
          ]}
          isVisible={menu.isVisible}
          onClose={menu.closeSheet}
        />
      )}
      <ItemNoteSheet sheet={noteSheet} />
    </>
  );
}
