import { STANDARD_CLASS_BLOCKS } from '@/constants/timer';

import { formatBlocks, formatClassFit } from './timerFormat';

it('totals the standard class as 60 minutes', () => {
  expect(formatBlocks(STANDARD_CLASS_BLOCKS)).toBe('4 blocks · 60 min');
});

it.each([
  [45, '15 min over the 45 min class'],
  [60, 'Fills the 60 min class'],
  [90, '30 min left in the 90 min class'],
])('compares 60 minutes of blocks with a %i-minute class', (classDurationMin, expectedText) => {
  expect(formatClassFit(STANDARD_CLASS_BLOCKS, classDurationMin)).toBe(expectedText);
});
