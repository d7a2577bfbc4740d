import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { useSheetTarget } from '@/hooks/useSheetTarget';
import type { VideoLink } from '@/utils/feed/videoUrl';
import { formatSeconds } from '@/utils/numberFormat';
import { buildLinkSnapshot, type VideoSnapshot } from '@/utils/playlists/playlist';

import { AddToPlaylistButton } from '../playlists/AddToPlaylistButton';
import { AddToPlaylistSheet } from '../playlists/AddToPlaylistSheet';
import { MenuCard } from '../ui/MenuCard';

/** The actions for a YouTube link in the search field. */
export function PastedLinkCard({ videoId, startSec }: VideoLink): ReactElement {
  const playlistSheet = useSheetTarget<VideoSnapshot>();
  const params = { id: videoId, startSec: startSec ?? undefined };

  function openPlaylistSheet(): void {
    Keyboard.dismiss();
    playlistSheet.openSheet(buildLinkSnapshot({ videoId, startSec }));
  }

  return (
    <>
      <MenuCard
        icon="link"
        color="brand"
        title="Open this video"
        summary={startSec ? `Starts at ${formatSeconds(startSec)}` : 'From your YouTube link'}
        onPress={() => router.navigate({ pathname: '/video/[id]', params })}
      />
      <AddToPlaylistButton videoId={videoId} onPress={openPlaylistSheet} />
      <AddToPlaylistSheet sheet={playlistSheet} />
    </>
  );
}
