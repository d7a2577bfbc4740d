import {
  buildOverride,
  buildSlot,
  buildWrestlingSlot,
  listWeekClasses,
} from '@test/builders/coach';

import { buildGridRows, listLegendBlocks, summarizeClasses } from './weekGrid';

const MONDAY = '2027-01-04';
const SLOTS = [
  buildSlot({ lessonPlanId: 'underhook' }),
  buildWrestlingSlot({ startTime: '18:30' }),
  buildSlot({ id: 'judo', title: 'Judo', weekday: 3, startTime: '11:30' }),
];

const buildRows = (slots) =>
  buildGridRows({ slots, classes: listWeekClasses({ slots }) }, MONDAY, 42);

function getColorsByTitle(slots) {
  const blocks = buildRows(slots).flatMap((row) => row.blocks);
  return Object.fromEntries(
    blocks.map(({ scheduledClass, color }) => [scheduledClass.classTitle, color]),
  );
}

it('has a row for each start hour, tall enough for simultaneous classes', () => {
  expect(buildRows(SLOTS)).toMatchObject([
    { hour: '11', maxBlockCount: 1 },
    { hour: '18', maxBlockCount: 2 },
  ]);
});

it('keeps every colour when a class moves', () => {
  expect(getColorsByTitle([buildSlot({ weekday: 7 }), ...SLOTS.slice(1)])).toEqual(
    getColorsByTitle(SLOTS),
  );
});

it('keeps every colour when a class is added', () => {
  const newSlot = buildSlot({
    id: 'new',
    title: 'Advanced',
    startTime: '06:00',
    startDate: MONDAY,
  });

  expect(getColorsByTitle([newSlot, ...SLOTS])).toMatchObject(getColorsByTitle(SLOTS));
});

it('gives seven titles seven colours', () => {
  const slots = ['Gi', 'No-Gi', 'Kids', 'Judo', 'MMA', 'Open mat', 'Advanced'].map((title) =>
    buildSlot({ id: title, title }),
  );

  expect(new Set(Object.values(getColorsByTitle(slots))).size).toBe(7);
});

it('lists only the shortened titles in the legend', () => {
  expect(
    listLegendBlocks(buildRows(SLOTS)).map(({ scheduledClass }) => scheduledClass.classTitle),
  ).toEqual(['Fundamentals', 'Wrestling']);
});

it('summarises the unplanned and cancelled classes', () => {
  const classes = listWeekClasses({
    slots: SLOTS,
    overrides: [buildOverride('wrestling', MONDAY, { cancelled: true })],
  });

  expect(summarizeClasses(classes, MONDAY)).toBe('3 classes, 1 with no lesson, 1 cancelled');
});
