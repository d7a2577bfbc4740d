import { GAMEPLAN_CATEGORY_LABELS, type GameplanCategory } from '@/constants/playlists';

import type { Clip, PlaylistDetail } from './playlist';
import { buildVideoUrl } from '../feed/videoUrl';
import { formatCount, formatSeconds } from '../numberFormat';

/** "14 videos · Position". */
export function formatPlaylistSubtitle(
  category: GameplanCategory | null,
  videoCount: number,
): string {
  const countText = formatCount(videoCount, 'video');
  return category ? `${countText} · ${GAMEPLAN_CATEGORY_LABELS[category]}` : countText;
}

/** `title` is empty for a link whose details have not loaded. */
export function formatVideoTitle({ title }: { title: string }): string {
  return title || 'YouTube video';
}

/** Returns "2:30–3:10", "From 2:30", or null for the whole video. */
export function formatClip({ startSec, endSec }: Clip): string | null {
  if (endSec) return `${formatSeconds(startSec ?? 0)}–${formatSeconds(endSec)}`;
  return startSec ? `From ${formatSeconds(startSec)}` : null;
}

/** Lists the playlist's notes, then each video with its note and a link that opens at `startSec`. */
export function formatPlaylistShareText({ playlist, items }: PlaylistDetail): string {
  const paragraphs = items.map((item, index) => {
    const channelSuffix = item.channelName && ` (${item.channelName})`;
    return [
      `${index + 1}. ${formatVideoTitle(item)}${channelSuffix}`,
      item.endSec && formatClip(item),
      item.note,
      buildVideoUrl(item.videoId, item.startSec),
    ]
      .filter(Boolean)
      .join('\n');
  });
  return [playlist.name, playlist.notes, ...paragraphs].filter(Boolean).join('\n\n');
}
