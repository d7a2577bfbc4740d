import { buildVideo } from '@test/builders/feed';

import { sanitizeSearchText, filterVideos } from './feedFilter';

it.each([
  ['surrounding spaces', ' knee cut ', 'knee cut'],
  ['NUL', 'arm\u0000bar', 'armbar'],
  ['text beyond 200 characters', 'a'.repeat(201), 'a'.repeat(200)],
])('removes %s from the search query', (_name, text, expectedQuery) => {
  expect(sanitizeSearchText(text)).toBe(expectedQuery);
});

it('matches words across the title and the channel name, ignoring accents', () => {
  const videos = [buildVideo({ title: 'Raspagem de pêndulo' }), buildVideo()];

  expect(filterVideos(videos, { searchQuery: 'LAB pendulo', channelIds: null })).toEqual([
    videos[0],
  ]);
});

it('matches nothing for an empty list of channels', () => {
  expect(filterVideos([buildVideo()], { searchQuery: '', channelIds: [] })).toEqual([]);
});
