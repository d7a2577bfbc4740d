import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PlaylistDetailScreen } from '@/components/playlists/PlaylistDetailScreen';

export default function PlaylistRoute(): ReactElement {
  const { id } = useLocalSearchParams<'/playlists/[id]'>();
  return <PlaylistDetailScreen key={id} playlistId={id} />;
}
