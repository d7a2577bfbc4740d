import { buildVideo, buildVideos } from '@test/builders/feed';

import { applyPageToCache } from './cachedVideos';
import { EMPTY_FILTER } from './feedFilter';

const VIDEOS = buildVideos(4);
const [first, second, third, fourth] = VIDEOS;

function buildReceivedPage(items, { nextCursor = 'cursor', ...overrides } = {}) {
  return { page: { items, nextCursor }, filter: EMPTY_FILTER, ...overrides };
}

it('inserts a new video in the order of publication', () => {
  expect(applyPageToCache([first, third, fourth], buildReceivedPage([first, second]))).toEqual(
    VIDEOS,
  );
});

it('replaces a retitled video', () => {
  const retitledVideo = { ...first, title: 'Retitled' };

  expect(applyPageToCache([first], buildReceivedPage([retitledVideo]))).toEqual([retitledVideo]);
});

it('removes a video that is missing between two pages', () => {
  const receivedPage = buildReceivedPage([third], { previousVideo: first });

  expect(applyPageToCache(VIDEOS, receivedPage)).toEqual([first, third, fourth]);
});

it('removes the videos after the last page', () => {
  expect(applyPageToCache(VIDEOS, buildReceivedPage([first], { nextCursor: null }))).toEqual([
    first,
  ]);
});

it('removes only the videos that match the filter of the page', () => {
  const filter = { searchQuery: '2', channelIds: null };
  const receivedPage = buildReceivedPage([], { nextCursor: null, filter });

  expect(applyPageToCache(VIDEOS, receivedPage)).toEqual([first, third, fourth]);
});

it('keeps a video that has the same time as the end of the page', () => {
  const videos = [first, { ...first, id: 'simultaneous' }];

  expect(applyPageToCache(videos, buildReceivedPage([first]))).toEqual(videos);
});

it('keeps the newest 200 videos', () => {
  const videos = buildVideos(201);

  expect(applyPageToCache(videos.slice(1), buildReceivedPage([first]))).toEqual(
    videos.slice(0, 200),
  );
});

it('keeps a section with the longest descriptions under 1 MB', () => {
  const receivedPage = buildReceivedPage(buildVideos(200, { description: '柔'.repeat(5000) }));

  expect(Buffer.byteLength(JSON.stringify(applyPageToCache([], receivedPage)))).toBeLessThan(
    1_000_000,
  );
});

it('does not split a surrogate pair in a truncated description', () => {
  const receivedPage = buildReceivedPage([buildVideo({ description: `${'a'.repeat(299)}🥋` })]);

  expect(applyPageToCache([], receivedPage)[0].description).toBe(`${'a'.repeat(299)}…`);
});
