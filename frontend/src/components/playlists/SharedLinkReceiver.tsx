import { type ReactElement, useEffect } from 'react';

import { useSheetTarget } from '@/hooks/useSheetTarget';
import { useServices } from '@/services/servicesContext';
import { showErrorToast } from '@/store/toastStore';
import { parseYouTubeUrl } from '@/utils/feed/videoUrl';
import { buildLinkSnapshot, type VideoSnapshot } from '@/utils/playlists/playlist';

import { AddToPlaylistSheet } from './AddToPlaylistSheet';

/** Opens "Add to playlist" for a YouTube link that another app shares. */
export function SharedLinkReceiver(): ReactElement {
  const { shareReceiver } = useServices();
  const sheet = useSheetTarget<VideoSnapshot>();
  const { openSheet } = sheet;

  useEffect(
    () =>
      shareReceiver.subscribeToText((text) => {
        const link = parseYouTubeUrl(text);
        if (link) openSheet(buildLinkSnapshot(link));
        else showErrorToast('Nothing saved. Share a link to a YouTube video.');
      }),
    [shareReceiver, openSheet],
  );

  return <AddToPlaylistSheet sheet={sheet} />;
}
