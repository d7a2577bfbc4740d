import { GAMEPLAN_CATEGORY_LABELS, type GameplanCategory } from '@/constants/playlists';

import type { PlaylistDetail } from './playlist';
import { buildVideoUrl } from '../feed/videoUrl';
import { formatCount } from '../numberFormat';

/** "14 videos · Position". */
export function formatPlaylistSubtitle(
  category: GameplanCategory | null,
  videoCount: number,
): string {
  const countText = formatCount(videoCount, 'video');
  return category ? `${countText} · ${GAMEPLAN_CATEGORY_LABELS[category]}` : countText;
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
