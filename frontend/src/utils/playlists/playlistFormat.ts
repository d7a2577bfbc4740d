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

/** Lists each video with its note and a link that opens at its start time. */
export function formatPlaylistShareText({ playlist, items }: PlaylistDetail): string {
  const paragraphs = items.map(({ title, channelName, note, videoId, startSec }, index) =>
    [`${index + 1}. ${title} (${channelName})`, note, buildVideoUrl(videoId, startSec)]
      .filter(Boolean)
      .join('\n'),
  );
  return [playlist.name, ...paragraphs].join('\n\n');
}
