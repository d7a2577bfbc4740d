import {
  listWeekClasses,
  buildOverride,
  buildSlot,
  buildTaughtClass,
  buildWrestlingSlot,
  MARCUS,
} from '@test/builders/coach';

import { getEpochMinute } from './classTimes';
import { findCurrentClass, listSiblingClasses, listUnmarkedClasses, needsLesson } from './schedule';

const MONDAY = '2027-01-04';
const WEDNESDAY = '2027-01-06';

describe('resolveClasses', () => {
  it('puts weekday 1 on Monday and weekday 7 on Sunday', () => {
    const classes = listWeekClasses({ slots: [buildSlot(), buildWrestlingSlot({ weekday: 7 })] });

    expect(classes.map(({ date }) => date)).toEqual([MONDAY, '2027-01-10']);
  });

  it('prefers the links of an override to those of the slot', () => {
    const classes = listWeekClasses({
      slots: [buildSlot({ lessonPlanId: 'underhook' })],
      overrides: [
        buildOverride('fundamentals', MONDAY, { trainerId: MARCUS.id, lessonPlanId: 'escapes' }),
      ],
    });

    expect(classes).toMatchObject([
      { trainerName: 'Marcus', hasSubstitute: true, lessonTitle: 'Escapes' },
    ]);
  });

  it('falls back to the slot when the links of an override are dangling', () => {
    const classes = listWeekClasses({
      slots: [buildSlot({ lessonPlanId: 'underhook' })],
      overrides: [
        buildOverride('fundamentals', MONDAY, { trainerId: 'missing', lessonPlanId: 'missing' }),
      ],
    });

    expect(classes).toMatchObject([
      { trainerName: 'Ana', hasSubstitute: false, lessonPlanId: 'underhook' },
    ]);
  });

  it('treats dangling links of a slot as no links', () => {
    const classes = listWeekClasses({
      slots: [buildSlot({ trainerId: 'missing', lessonPlanId: 'missing' })],
    });

    expect(classes).toMatchObject([{ trainerId: null, lessonPlanId: null }]);
  });

  it('shows a taught class as recorded after its slot was edited', () => {
    const classes = listWeekClasses({
      slots: [buildSlot({ title: 'Basics', startTime: '07:00' })],
      taughtClasses: [buildTaughtClass(MONDAY)],
    });

    expect(classes).toMatchObject([
      { status: 'taught', classTitle: 'Fundamentals', startTime: '18:00' },
    ]);
  });

  it('keeps a taught class on its date after its slot was deleted', () => {
    const classes = listWeekClasses({ slots: [], taughtClasses: [buildTaughtClass(MONDAY)] });

    expect(classes).toMatchObject([{ status: 'taught', date: MONDAY, slotId: null }]);
  });
});

describe('listSiblingClasses', () => {
  const slots = [buildSlot(), buildWrestlingSlot(), buildSlot({ id: 'midweek', weekday: 3 })];

  function listSiblingIds(overrides, today = MONDAY) {
    const classes = listWeekClasses({ slots, overrides });
    return listSiblingClasses(classes[0], classes, today).map(({ slotId }) => slotId);
  }

  it('returns the other classes with the same title', () => {
    expect(listSiblingIds([])).toEqual(['midweek']);
  });

  it('excludes a class that has another lesson', () => {
    expect(
      listSiblingIds([buildOverride('midweek', WEDNESDAY, { lessonPlanId: 'escapes' })]),
    ).toEqual([]);
  });

  it('excludes a cancelled class', () => {
    expect(listSiblingIds([buildOverride('midweek', WEDNESDAY, { cancelled: true })])).toEqual([]);
  });

  it('excludes a past class', () => {
    expect(listSiblingIds([], '2027-01-07')).toEqual([]);
  });
});

describe('findCurrentClass', () => {
  const slots = [buildSlot(), buildWrestlingSlot({ weekday: 3, startTime: '23:30' })];
  const findTitle = (day, time, overrides = []) =>
    findCurrentClass(listWeekClasses({ slots, overrides }), getEpochMinute(day, time)).classTitle;

  it('returns the class that is on', () => {
    expect(findTitle(MONDAY, '18:59')).toBe('Fundamentals');
  });

  it('returns a class that has run past midnight', () => {
    expect(findTitle('2027-01-07', '00:15')).toBe('Wrestling');
  });

  it('skips a class that has ended', () => {
    expect(findTitle(MONDAY, '19:00')).toBe('Wrestling');
  });

  it('skips a cancelled class', () => {
    expect(
      findTitle(MONDAY, '09:00', [buildOverride('fundamentals', MONDAY, { cancelled: true })]),
    ).toBe('Wrestling');
  });
});

describe('listUnmarkedClasses', () => {
  const listUnmarkedClassesAt = (records, time = '19:00') =>
    listUnmarkedClasses(listWeekClasses(records), getEpochMinute(MONDAY, time));

  it('returns a class that has ended', () => {
    expect(listUnmarkedClassesAt({})).toHaveLength(1);
  });

  it('excludes a class that is still on', () => {
    expect(listUnmarkedClassesAt({}, '18:59')).toEqual([]);
  });

  it.each([
    ['taught', { taughtClasses: [buildTaughtClass(MONDAY)] }],
    ['cancelled', { overrides: [buildOverride('fundamentals', MONDAY, { cancelled: true })] }],
  ])('excludes a %s class', (_description, records) => {
    expect(listUnmarkedClassesAt(records)).toEqual([]);
  });
});

describe('needsLesson', () => {
  it('is true for today’s class without a lesson', () => {
    expect(needsLesson(listWeekClasses()[0], MONDAY)).toBe(true);
  });

  it('is false for a past class', () => {
    expect(needsLesson(listWeekClasses()[0], WEDNESDAY)).toBe(false);
  });

  it.each([
    ['an open mat', { slots: [buildSlot({ requiresLesson: false })] }],
    [
      'a date with no lesson',
      { overrides: [buildOverride('fundamentals', MONDAY, { hasNoLesson: true })] },
    ],
  ])('is false for %s', (_description, records) => {
    expect(needsLesson(listWeekClasses(records)[0], MONDAY)).toBe(false);
  });
});
