import { buildVideos } from '@test/builders/feed';

import { mergeFeedVideos } from './feedVideos';

const [first, second, third] = buildVideos(3);

const buildPages = (items, nextCursor = 'cursor') => [{ items, nextCursor }];

it.each([
  ['online', 20],
  ['offline', 25],
  ['reconnected', 25],
])('%s and without a page, lists %d of 25 cached videos', (connectionState, expectedCount) => {
  expect(mergeFeedVideos(undefined, buildVideos(25), connectionState)).toHaveLength(expectedCount);
});

it('lists only the loaded videos while online', () => {
  expect(mergeFeedVideos(buildPages([first]), [first, second], 'online')).toEqual([first]);
});

it.each(['offline', 'reconnected'])('continues with the cache when %s', (connectionState) => {
  const videos = mergeFeedVideos(buildPages([first, second]), [second, third], connectionState);

  expect(videos).toEqual([first, second, third]);
});

it('omits a cached video that the loaded pages no longer list', () => {
  expect(mergeFeedVideos(buildPages([second]), [first, second], 'offline')).toEqual([second]);
});

it('appends nothing to the last page', () => {
  expect(mergeFeedVideos(buildPages([first], null), [first, second], 'offline')).toEqual([first]);
});

it('appends a cache that is older than the loaded pages while offline', () => {
  expect(mergeFeedVideos(buildPages([first]), [third], 'offline')).toEqual([first, third]);
});

it('omits a cache that is older than the loaded pages after reconnecting', () => {
  expect(mergeFeedVideos(buildPages([first]), [third], 'reconnected')).toEqual([first]);
});
