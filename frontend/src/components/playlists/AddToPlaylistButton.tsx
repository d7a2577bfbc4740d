import type { ReactElement } from 'react';

import { useItemsOfVideo } from '@/hooks/playlists/usePlaylists';
import { formatCount } from '@/utils/numberFormat';

import { Button } from '../ui/Button';

interface AddToPlaylistButtonProps {
  videoId: string;
  onPress(): void;
}

export function AddToPlaylistButton({ videoId, onPress }: AddToPlaylistButtonProps): ReactElement {
  // Video Detail has loaded this query already, so the label is correct in the first frame.
  const playlistCount = useItemsOfVideo(videoId).data?.length ?? 0;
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
