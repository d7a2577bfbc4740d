import { SORT_INDEX_GAP } from '@/utils/playlists/sortOrder';

export function buildPlaylist(overrides = {}) {
  return {
    id: 'guard',
    name: 'Guard',
    pinned: false,
    sortIndex: 0,
    gameplanCategory: null,
    createdAt: '2027-01-04T10:00:00.000Z',
    notes: '',
    ...overrides,
  };
}

/** Returns playlists in the order of `names`. Each name is also the id. */
export function buildPlaylists(names) {
  return names.map((name, index) =>
    buildPlaylist({ id: name, name, sortIndex: index * SORT_INDEX_GAP }),
  );
}

export function buildPlaylistItem({
  playlistId = 'guard',
  videoId = 'knee-cut',
  ...overrides
} = {}) {
  return {
    id: `${playlistId}:${videoId}`,
    playlistId,
    videoId,
    sortIndex: 0,
    addedAt: '2027-01-04T10:00:00.000Z',
    note: '',
    startSec: null,
    endSec: null,
    title: 'Knee cut basics',
    channelName: 'Guard Lab',
    thumbnailUrl: `https://thumbnails.example/${videoId}.jpg`,
    durationSec: 544,
    ...overrides,
  };
}
