import type { Transaction } from '@/db/database';
import { ENTITIES } from '@/db/entities';
import { saveRecords } from '@/db/syncedRecords';
import { createPlaylistItem, type Playlist } from '@/utils/playlists/playlist';
import type { ItemAnnotation } from '@/utils/playlists/playlistForms';
import { SORT_INDEX_GAP } from '@/utils/playlists/sortOrder';
import { randomUUID } from 'expo-crypto';

import type { SampleContext } from './sampleContext';
import { createSeededRandom } from './seededRandom';
import { REMOVED_VIDEO_ID } from '../browser/FakeVideoPlayer';

type SampleVideo = [
  id: string,
  title: string,
  channelName: string,
  durationSec: number | null,
  annotation?: Partial<ItemAnnotation>,
];

interface SamplePlaylist extends Pick<Playlist, 'name' | 'gameplanCategory' | 'pinned'> {
  notes?: string;
  videos: SampleVideo[];
}

// The videos repeat the dev server's fixture, so that the sample loads without that server.
const SAMPLE_PLAYLISTS: SamplePlaylist[] = [
  {
    name: 'Half guard',
    gameplanCategory: 'position',
    pinned: true,
    notes:
      'Knee shield first, then win the underhook and come up. If they whizzer, roll under. If they stand, switch to the single leg.',
    videos: [
      [
        'guard-lab-10',
        'Half guard knee shield: win the underhook',
        'Guard Lab',
        250,
        { note: 'Elbow to the hip before the knee shield comes out.', startSec: 150, endSec: 190 },
      ],
      [
        'takedown-room-09',
        'Wrestling up from half guard',
        'Takedown Room',
        575,
        { startSec: 62, endSec: 75 },
      ],
      [
        'pressure-club-11',
        'Smash the half guard: crossface and underhook',
        'Pressure Club',
        513,
        { note: 'What they want to do to me. Block the crossface first.' },
      ],
      ['ashi-academy-05', 'Kneebar from top half guard', 'Ashi Academy', 483],
      ['guard-lab-01', 'Knee cut: three details that stop the underhook', 'Guard Lab', 544],
    ],
  },
  {
    name: 'Back attacks',
    gameplanCategory: 'position',
    pinned: true,
    videos: [
      [
        'mat-notes-01',
        'Rear naked choke: win the hand fight',
        'Mat Notes',
        406,
        { note: 'Trap the top arm with the leg.', startSec: 95 },
      ],
      ['pressure-club-12', 'Bow and arrow choke from the back', 'Pressure Club', 1028],
      ['no-gi-workshop-06', 'Body triangle control and the short choke', 'No-Gi Workshop', 547],
      ['no-gi-workshop-04', 'Arm drag to back take from seated guard', 'No-Gi Workshop', 428],
    ],
  },
  {
    name: 'Armbars',
    gameplanCategory: 'submission',
    pinned: false,
    videos: [
      ['pressure-club-01', 'The armbar from mount nobody escapes', 'Pressure Club', 760],
      ['guard-lab-05', 'Armbar from closed guard, step by step', 'Guard Lab', null],
      [REMOVED_VIDEO_ID, 'Spinning armbar seminar, part one', 'Mat Notes', 1420],
    ],
  },
  {
    name: 'Escapes and frames',
    gameplanCategory: 'concept',
    pinned: false,
    videos: [
      ['mat-notes-02', 'Five side control escapes in order of priority', 'Mat Notes', 1076],
      ['mat-notes-04', 'Mount escapes: combine the bridge and the elbow escape', 'Mat Notes', 498],
      ['guard-lab-06', 'Guard retention: frames before hips', 'Guard Lab', 720],
    ],
  },
  {
    name: 'Before class',
    gameplanCategory: null,
    pinned: false,
    videos: [
      ['loose-hips-01', '10-minute hip opener for guard players', 'Loose Hips', 624],
      ['loose-hips-07', 'Knee-friendly warm-up before class', 'Loose Hips', 388],
    ],
  },
];

// Separates a fixture id from the number that makes a copy of that video unique.
const COPY_SEPARATOR = '_';

/** `?playlistVideos=500` adds a playlist of that length, and `?playlists=200` sets their number. */
function listSamplePlaylists(searchParams: URLSearchParams): SamplePlaylist[] {
  const random = createSeededRandom(7);
  const samples = [...SAMPLE_PLAYLISTS];

  const videoCount = Number(searchParams.get('playlistVideos'));
  if (videoCount > 0) {
    const videos = Array.from({ length: videoCount }, (_, index): SampleVideo => {
      const [id, title, ...details] = random.drawItem(random.drawItem(SAMPLE_PLAYLISTS).videos);
      return [`${id}${COPY_SEPARATOR}${index}`, `${index + 1}. ${title}`, ...details];
    });
    samples.unshift({ name: 'Watch later', gameplanCategory: null, pinned: true, videos });
  }

  while (samples.length < Number(searchParams.get('playlists'))) {
    const sample = random.drawItem(SAMPLE_PLAYLISTS);
    samples.push({ ...sample, name: `${sample.name} ${samples.length + 1}`, pinned: false });
  }
  return samples;
}

export async function insertPlaylistSample(
  transaction: Transaction,
  { searchParams, apiUrl }: SampleContext,
): Promise<void> {
  const playlists = listSamplePlaylists(searchParams).map((sample, index) => ({
    ...sample,
    id: randomUUID(),
    sortIndex: index * SORT_INDEX_GAP,
    createdAt: new Date().toISOString(),
    notes: sample.notes ?? '',
  }));
  const items = playlists.flatMap((playlist) =>
    playlist.videos.map(([id, title, channelName, durationSec, annotation], index) => {
      const thumbnailUrl = `${apiUrl}/dev/thumbnails/${id.split(COPY_SEPARATOR)[0]}.jpg`;
      const video = { id, title, channelName, durationSec, thumbnailUrl };
      return { ...createPlaylistItem(playlist.id, video, index * SORT_INDEX_GAP), ...annotation };
    }),
  );
  await saveRecords(transaction, ENTITIES.playlist, playlists);
  await saveRecords(transaction, ENTITIES.playlist_item, items);
}
