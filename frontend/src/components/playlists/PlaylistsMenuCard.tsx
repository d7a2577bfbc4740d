import { sumBy } from 'es-toolkit/math/sumBy';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { usePlaylistSummaries } from '@/hooks/playlists/usePlaylists';
import { formatCount } from '@/utils/numberFormat';

import { MenuCard } from '../ui/MenuCard';

export function PlaylistsMenuCard(): ReactElement {
  const playlists = usePlaylistSummaries().data ?? [];
  const totalVideoCount = sumBy(playlists, ({ videoCount }) => videoCount);
  return (
    <MenuCard
      icon="albums"
      color="highlight"
      title="Playlists"
      summary={
        playlists.length > 0
          ? `${formatCount(playlists.length, 'playlist')} · ${formatCount(totalVideoCount, 'video')}`
          : 'Save videos into your gameplan'
      }
      onPress={() => router.navigate('/playlists')}
    />
  );
}
