import type { UseMutationResult } from '@tanstack/react-query';

import { addVideoToPlaylist, annotatePlaylistItem } from '@/db/playlists/playlistItemQueries';
import { showToast } from '@/store/toastStore';
import type { VideoLink } from '@/utils/feed/videoUrl';
import { formatSeconds } from '@/utils/numberFormat';
import { moveClipStart } from '@/utils/playlists/clip';
import { buildLinkSnapshot, type PlaylistItem } from '@/utils/playlists/playlist';

import { useDatabaseMutation } from '../useDatabase';

/** Saves a link in the playlist. An existing item keeps its clip unless the user takes the link's start. */
export function useAddLink(
  playlistId: string,
  onSaved: () => void,
): UseMutationResult<{ existingItem: PlaylistItem | null }, Error, VideoLink> {
  const annotateItem = useDatabaseMutation(annotatePlaylistItem).mutate;

  function reportExistingItem(item: PlaylistItem, { startSec }: VideoLink): void {
    const message = 'Already in this playlist';
    if (!startSec || startSec === item.startSec) return showToast(message);
    showToast(message, {
      label: `Start at ${formatSeconds(startSec)}`,
      onPress: () => annotateItem({ id: item.id, ...moveClipStart(item, startSec) }),
    });
  }

  return useDatabaseMutation(
    (transaction, link: VideoLink) =>
      addVideoToPlaylist(transaction, { playlistId, video: buildLinkSnapshot(link) }),
    {
      onSuccess({ existingItem }, link) {
        onSaved();
        if (existingItem) reportExistingItem(existingItem, link);
        else showToast('Added to the end of this playlist');
      },
    },
  );
}
