import { buildVideoUrl, containsLink, parseYouTubeUrl } from './videoUrl';

const ID = 'aB3_x-9QzL0';

it.each([
  `https://www.youtube.com/watch?v=${ID}`,
  `http://m.youtube.com/watch?app=desktop&v=${ID}&list=PL1`,
  `https://music.youtube.com/watch/?v=${ID}`,
  `HTTPS://WWW.YOUTUBE.COM/watch?v=${ID}`,
  `youtube.com/watch?feature=share&amp;v=${ID}`,
  `https://youtu.be/${ID}?si=abc`,
  `Youtu.be/${ID}`,
  `https://www.youtube-nocookie.com/embed/${ID}`,
  `https://youtube.com/shorts/${ID}/`,
  `https://youtube.com/live/${ID}?feature=shared`,
  `https://youtube.com/v/${ID}`,
  `Watch this (https://youtu.be/${ID}).`,
  `Coach sent youtu.be/${ID}. Drill it`,
  `Knee cut\nhttps://youtu.be/${ID}\nhttps://youtu.be/00000000000?t=5`,
  `https://youtube.com/@guardlab,https://youtu.be/${ID}`,
])('finds the video in %j', (text) => {
  expect(parseYouTubeUrl(text)).toEqual({ videoId: ID, startSec: null });
});

it.each([
  '',
  'knee cut',
  ID,
  `https://notyoutube.com/watch?v=${ID}`,
  `https://youtube.com.example.com/watch?v=${ID}`,
  `https://example.com/youtube.com/watch?v=${ID}`,
  `https://youtube.com@example.com/watch?v=${ID}`,
  `https://youtube.com/watch?prev=${ID}`,
  `https://youtube.com/playlist?list=${ID}`,
  `https://youtube.com/${ID}`,
  `https://youtu.be/${ID}0`,
  `https://youtu.be/${ID.slice(1)}`,
  'https://youtube.com/embed/videoseries?list=PL1',
  'https://youtube.com/embed/live_stream?channel=UC1',
])('finds no video in %j', (text) => {
  expect(parseYouTubeUrl(text)).toBeNull();
});

it.each([
  ['?t=100', 100],
  ['?si=abc&t=9s.', 9],
  ['#t=1m30s', 90],
  ['?t=1h2m3s', 3723],
  ['?t=2m', 120],
  ['?start=45', 45],
  ['?t=0', null],
  ['?t=-5', null],
  ['?t=12abc', null],
  ['?t=99999999999', null],
  ['?list=5', null],
])('reads the start time of %s as %p', (parameters, startSec) => {
  expect(parseYouTubeUrl(`https://youtu.be/${ID}${parameters}`)).toEqual({ videoId: ID, startSec });
});

it('parses the links that the app shares', () => {
  expect(parseYouTubeUrl(buildVideoUrl(ID, 150))).toEqual({ videoId: ID, startSec: 150 });
});

it('finds a link after a megabyte of incomplete links', () => {
  const text = `${'https://youtube.com/watch?t=1'.repeat(40_000)} youtu.be/${ID}`;

  expect(parseYouTubeUrl(text)?.videoId).toBe(ID);
});

it.each([
  ['www.example.com', true],
  ['youtu.be/aB3', true],
  ['50/50', false],
  ['R.N.C./short choke', false],
])('containsLink(%j) returns %p', (text, expected) => {
  expect(containsLink(text)).toBe(expected);
});
