import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useSheetTarget } from '@/hooks/useSheetTarget';
import { formatSeconds } from '@/utils/numberFormat';
import type { PlaylistItem } from '@/utils/playlists/playlist';

import { ItemNoteSheet } from '../playlists/ItemNoteSheet';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

interface PlaylistItemCardProps {
  item: PlaylistItem;
  nextItem: PlaylistItem | undefined;
}

/** The note and start time of a video that plays from a playlist, and the video after it. */
export function PlaylistItemCard({ item, nextItem }: PlaylistItemCardProps): ReactElement {
  const noteSheet = useSheetTarget<PlaylistItem>();
  const { playlistId, note, startSec } = item;
  const chevron = <Icon name="chevron-forward" size={18} color="secondary" />;

  return (
    <Card className="gap-3 p-3.5">
      {note !== '' && <Text>{note}</Text>}
      <ListRow
        title="Note and start time"
        subtitle={startSec ? `Plays from ${formatSeconds(startSec)}` : 'Plays from the start'}
        leading={<IconTile icon="pencil" color="brand" size={36} />}
        trailing={chevron}
        onPress={() => noteSheet.openSheet(item)}
      />
      {nextItem && (
        <ListRow
          title="Up next"
          subtitle={nextItem.title}
          leading={<IconTile icon="play-skip-forward" color="highlight" size={36} />}
          trailing={chevron}
          onPress={() =>
            router.replace({
              pathname: '/video/[id]',
              params: { id: nextItem.videoId, playlistId },
            })
          }
        />
      )}
      <ItemNoteSheet sheet={noteSheet} />
    </Card>
  );
}
