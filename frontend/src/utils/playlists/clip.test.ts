import { moveClipEnd, moveClipStart } from './clip';

const CLIP = { startSec: 10, endSec: 20 };

it.each([
  [12.8, { startSec: 12, endSec: 20 }],
  [0.4, { startSec: null, endSec: 20 }],
  [20, { startSec: 20, endSec: null }],
])('moves the start to %d s', (timeSec, expectedClip) => {
  expect(moveClipStart(CLIP, timeSec)).toEqual(expectedClip);
});

it.each([
  [30.8, { startSec: 10, endSec: 30 }],
  [10.5, null],
])('for an end at %d s returns %j', (timeSec, expectedClip) => {
  expect(moveClipEnd(CLIP, timeSec)).toEqual(expectedClip);
});
