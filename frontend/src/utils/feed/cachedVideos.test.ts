import { buildVideo, buildVideos } from '@test/builders/feed';

import { isCacheOutdated, truncateDescription } from './cachedVideos';

const [first, second, third] = buildVideos(3);

describe('truncateDescription', () => {
  it('keeps 400 videos with the longest descriptions under 2 MB', () => {
    const videos = buildVideos(400, { description: '柔'.repeat(5000) }).map(truncateDescription);

    expect(Buffer.byteLength(JSON.stringify(videos))).toBeLessThan(2_000_000);
  });

  it('does not split a surrogate pair', () => {
    const video = buildVideo({ description: `${'a'.repeat(299)}🥋` });

    expect(truncateDescription(video).description).toBe(`${'a'.repeat(299)}…`);
  });
});

describe('isCacheOutdated', () => {
  it('accepts a cache that starts with the first page', () => {
    expect(isCacheOutdated([first, second, third], [first, second])).toBe(false);
  });

  it('detects a video that arrived below the newest one', () => {
    expect(isCacheOutdated([first, third], [first, second])).toBe(true);
  });
});
