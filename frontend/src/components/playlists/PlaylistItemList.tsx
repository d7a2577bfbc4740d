import { type ReactElement, useCallback } from 'react';

import { movePlaylistItem } from '@/db/playlists/playlistItemQueries';
import { useRemovePlaylistItem } from '@/hooks/playlists/useRemovePlaylistItem';
import { useDatabaseMutation } from '@/hooks/useDatabase';
import { useSheetTarget } from '@/hooks/useSheetTarget';
import type { PlaylistItem } from '@/utils/playlists/playlist';
import { formatVideoTitle } from '@/utils/playlists/playlistFormat';

import { ItemNoteSheet } from './ItemNoteSheet';
import { PlaylistItemRow } from './PlaylistItemRow';
import { listMoveActions } from './moveActions';
import { ActionSheet } from '../ui/ActionSheet';
import { ReorderableList, type RowControls } from '../ui/ReorderableList';
import type { RowAction } from '../ui/SwipeActions';

interface PlaylistItemListProps {
  items: PlaylistItem[];
  header: ReactElement;
}

export function PlaylistItemList({ items, header }: PlaylistItemListProps): ReactElement {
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
        header={header}
        renderRow={renderRow}
        onMove={(move) => moveMutation.mutateAsync(move)}
      />
      {menuTarget && (
        <ActionSheet
          title={formatVideoTitle(menuTarget)}
          actions={[
            ...listMoveActions(items, menuTarget.id, moveMutation.mutate),
            ...listActions(menuTarget, 'Note and clip'),
          ]}
          isVisible={menu.isVisible}
          onClose={menu.closeSheet}
        />
      )}
      <ItemNoteSheet sheet={noteSheet} />
    </>
  );
}
