import { type ReactElement, useState } from 'react';

import { usePlaylistMembership } from '@/hooks/playlists/usePlaylistMembership';
import { usePlaylistSummaries } from '@/hooks/playlists/usePlaylists';
import { playHaptic } from '@/services/haptics';
import type { PlaylistSummary, VideoSnapshot } from '@/utils/playlists/playlist';
import { formatPlaylistSubtitle } from '@/utils/playlists/playlistFormat';
import { matchesSearch } from '@/utils/text';

import { VideoThumbnail } from '../feed/VideoThumbnail';
import { CheckRow } from '../ui/CheckRow';
import { QueryView } from '../ui/QueryView';
import { SearchField } from '../ui/SearchField';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';

// A sheet is not virtualised, so a longer list gets a search field and shows in batches.
const ROWS_PER_BATCH = 15;

/** A checkbox for each playlist. A change is saved at once. */
export function PlaylistChecklist({ video }: { video: VideoSnapshot }): ReactElement {
  const query = usePlaylistSummaries();
  const { playlistIds, togglePlaylist } = usePlaylistMembership(video);
  const [searchText, setSearchText] = useState('');
  const [rowLimit, setRowLimit] = useState(ROWS_PER_BATCH);

  function renderRow(playlist: PlaylistSummary): ReactElement {
    return (
      <CheckRow
        key={playlist.id}
        role="checkbox"
        aria-label={playlist.name}
        isChecked={playlistIds.includes(playlist.id)}
        title={playlist.name}
        subtitle={formatPlaylistSubtitle(playlist.gameplanCategory, playlist.videoCount)}
        leading={<VideoThumbnail url={playlist.coverUrl} className="w-20 rounded-lg" />}
        onPress={() => {
          playHaptic('press');
          togglePlaylist(playlist.id);
        }}
      />
    );
  }

  function renderPlaylists(playlists: PlaylistSummary[]): ReactElement {
    const matches = playlists.filter(({ name }) => matchesSearch(name, searchText));
    return (
      <>
        {playlists.length > ROWS_PER_BATCH && (
          <SearchField label="Search playlists" value={searchText} onChangeText={setSearchText} />
        )}
        {matches.slice(0, rowLimit).map(renderRow)}
        {matches.length > rowLimit && (
          <TextButton label="Show more" onPress={() => setRowLimit(rowLimit + ROWS_PER_BATCH)} />
        )}
        {matches.length === 0 && (
          <Text color="secondary">
            {searchText ? 'No playlists match.' : 'No playlists yet. Start one with this video.'}
          </Text>
        )}
      </>
    );
  }

  return (
    <QueryView query={query} errorTitle="Couldn’t load your playlists" skeleton={{ rowCount: 1 }}>
      {renderPlaylists}
    </QueryView>
  );
}
