import type { PlaylistSummary } from './playlist';
import type { Move } from './sortOrder';

/** The heading between the pinned playlists and the rest. */
const DIVIDER_ROW = { id: 'divider' } as const;

export type PlaylistListRow = PlaylistSummary | typeof DIVIDER_ROW;

export interface PlaylistMove extends Move {
  /** Undefined keeps the current value. */
  pinned?: boolean;
}

export function isPlaylistRow(row: PlaylistListRow): row is PlaylistSummary {
  return row !== DIVIDER_ROW;
}

export function buildPlaylistRows(playlists: PlaylistSummary[]): PlaylistListRow[] {
  const pinnedPlaylists = playlists.filter(({ pinned }) => pinned);
  const otherPlaylists = playlists.filter(({ pinned }) => !pinned);
  if (pinnedPlaylists.length === 0 || otherPlaylists.length === 0) return playlists;
  return [...pinnedPlaylists, DIVIDER_ROW, ...otherPlaylists];
}

/** A playlist that is dropped above the divider is pinned, and one below it is unpinned. */
export function resolvePlaylistDrop(move: Move, droppedRows: PlaylistListRow[]): PlaylistMove {
  const dividerIndex = droppedRows.indexOf(DIVIDER_ROW);
  if (dividerIndex === -1) return move;
  return {
    id: move.id,
    previousId: move.previousId === DIVIDER_ROW.id ? null : move.previousId,
    pinned: droppedRows.findIndex(({ id }) => id === move.id) < dividerIndex,
  };
}
