export function buildChannel(overrides = {}) {
  return {
    id: 'guard-lab',
    name: 'Guard Lab',
    section: 'bjj',
    avatarUrl: null,
    active: true,
    ...overrides,
  };
}

export function buildVideo(overrides = {}) {
  return {
    id: 'knee-cut',
    channelId: 'guard-lab',
    channelName: 'Guard Lab',
    title: 'Knee cut basics',
    description: 'Three details that stop the underhook.',
    thumbnailUrl: 'https://thumbnails.example/knee-cut.jpg',
    durationSec: 544,
    publishedAt: '2027-01-05T10:00:00Z',
    section: 'bjj',
    ...overrides,
  };
}

/** Returns "Video 1" to "Video `count`", newest first and an hour apart. */
export function buildVideos(count, overrides = {}) {
  return Array.from({ length: count }, (_, index) =>
    buildVideo({
      id: `video-${index + 1}`,
      title: `Video ${index + 1}`,
      publishedAt: new Date(Date.UTC(2027, 0, 5, -index)).toISOString(),
      ...overrides,
    }),
  );
}
