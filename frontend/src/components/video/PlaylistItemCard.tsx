import type { ReactElement } from 'react';

import type { PlaylistItem, SavedVideo } from '@/utils/playlists/playlist';
import { formatVideoTitle } from '@/utils/playlists/playlistFormat';

import { LinkedText } from '../techniques/LinkedText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

interface PlaylistItemCardProps {
  item: SavedVideo;
  nextItem: PlaylistItem | undefined;
  onEdit(): void;
  onPlayNext(): void;
}

/** The note of a saved video, and the video after it in the playlist. */
export function PlaylistItemCard({
  item,
  nextItem,
  onEdit,
  onPlayNext,
}: PlaylistItemCardProps): ReactElement {
  const chevron = <Icon name="chevron-forward" size={18} color="secondary" />;

  return (
    <Card className="gap-3 p-3.5">
      {item.note !== '' && <LinkedText text={item.note} />}
      <ListRow
        title="Note and clip"
        subtitle={`In ${item.playlistName}`}
        leading={<IconTile icon="pencil" color="brand" size={36} />}
        trailing={chevron}
        onPress={onEdit}
      />
      {nextItem && (
        <ListRow
          title="Up next"
          subtitle={formatVideoTitle(nextItem)}
          leading={<IconTile icon="play-skip-forward" color="highlight" size={36} />}
          trailing={chevron}
          onPress={onPlayNext}
        />
      )}
    </Card>
  );
}
