import type { ReactElement } from 'react';

import { usePlaylistIdsWithVideo } from '@/hooks/playlists/usePlaylists';
import { formatCount } from '@/utils/numberFormat';

import { Button } from '../ui/Button';

interface AddToPlaylistButtonProps {
  videoId: string;
  onPress(): void;
}

export function AddToPlaylistButton({ videoId, onPress }: AddToPlaylistButtonProps): ReactElement {
  const playlistCount = usePlaylistIdsWithVideo(videoId).data?.length ?? 0;
  const isSaved = playlistCount > 0;
  return (
    <Button
      isCompact
      variant={isSaved ? 'secondary' : 'primary'}
      icon={isSaved ? 'bookmark' : 'bookmark-outline'}
      label={isSaved ? `In ${formatCount(playlistCount, 'playlist')}` : 'Add to playlist'}
      onPress={onPress}
    />
  );
}
