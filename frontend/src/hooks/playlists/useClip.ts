import { useState } from 'react';

import { annotatePlaylistItem } from '@/db/playlists/playlistItemQueries';
import { showUndoToast } from '@/store/toastStore';
import { overwritesClip } from '@/utils/playlists/clip';
import type { Clip, PlaylistItem } from '@/utils/playlists/playlist';
import { formatClip } from '@/utils/playlists/playlistFormat';

import { useDatabaseMutation } from '../useDatabase';

/** The clip of `item`. Without an item it is held in state, and starts at `initialStartSec`. */
export function useClip(
  item: PlaylistItem | undefined,
  initialStartSec: number | null,
): { clip: Clip; saveClip(clip: Clip): void } {
  const [unsavedClip, setUnsavedClip] = useState<Clip>({ startSec: initialStartSec, endSec: null });
  const annotateItem = useDatabaseMutation(annotatePlaylistItem).mutate;
  if (!item) return { clip: unsavedClip, saveClip: setUnsavedClip };

  const { id, startSec, endSec } = item;
  const clip = { startSec, endSec };

  function offerUndo(nextClip: Clip): void {
    if (!overwritesClip(clip, nextClip)) return;
    const verb = formatClip(nextClip) ? 'Replaced' : 'Cleared';
    showUndoToast(`${verb} the clip ${formatClip(clip)?.toLowerCase()}`, () =>
      annotateItem({ id, ...clip }),
    );
  }

  function saveClip(nextClip: Clip): void {
    annotateItem({ id, ...nextClip }, { onSuccess: () => offerUndo(nextClip) });
  }

  return { clip, saveClip };
}
