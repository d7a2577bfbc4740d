import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { PlaylistDetail, PlaylistItem } from '@/utils/playlists/playlist';
import { formatPlaylistSubtitle } from '@/utils/playlists/playlistFormat';

import { LinkedText } from '../techniques/LinkedText';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { SectionHeader } from '../ui/SectionHeader';

interface PlaylistHeaderProps extends PlaylistDetail {
  onAddLink(): void;
  onEditNotes(): void;
}

function playFromItem({ videoId, playlistId }: PlaylistItem): void {
  router.navigate({
    pathname: '/video/[id]',
    params: { id: videoId, playlistId, autoplay: 'true' },
  });
}

/** The actions and the written notes above a playlist's videos. */
export function PlaylistHeader({
  playlist,
  items,
  onAddLink,
  onEditNotes,
}: PlaylistHeaderProps): ReactElement {
  const [firstItem] = items;
  const hasNotes = playlist.notes !== '';
  return (
    <View className="gap-2.5">
      <View className="flex-row flex-wrap gap-1.5">
        {firstItem && (
          <Chip
            isDense
            icon="play"
            label="Play all"
            className="grow"
            onPress={() => playFromItem(firstItem)}
          />
        )}
        <Chip isDense icon="link" label="Add link" className="grow" onPress={onAddLink} />
        <Chip
          isDense
          icon="pencil"
          label={hasNotes ? 'Edit notes' : 'Add notes'}
          className="grow"
          onPress={onEditNotes}
        />
      </View>
      {hasNotes && (
        <Card className="gap-2 p-3.5">
          <SectionHeader title="Gameplan notes" />
          <LinkedText text={playlist.notes} />
        </Card>
      )}
      {firstItem && (
        <SectionHeader title={formatPlaylistSubtitle(playlist.gameplanCategory, items.length)} />
      )}
    </View>
  );
}
