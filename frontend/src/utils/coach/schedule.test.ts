import {
  ANA,
  buildLessonPlan,
  buildOverride,
  buildSlot,
  buildTaughtClass,
  buildWrestlingSlot,
  MARCUS,
} from '@test/builders/coach';

import { findNextClass, listClassesOnDate, listSiblingClasses } from './schedule';
import { formatWeekText } from './shareText';
import { buildGridRows, summarizeClasses } from './weekGrid';
import { listWeekDays } from '../dates';

const MONDAY = '2027-01-04';
const WEDNESDAY = '2027-01-06';

function listWeekClasses(changes) {
  const records = {
    slots: [buildSlot()],
    overrides: [],
    taughtClasses: [],
    trainers: [ANA, MARCUS],
    lessonPlans: [buildLessonPlan(), buildLessonPlan({ id: 'escapes', title: 'Escapes' })],
    ...changes,
  };
  return listWeekDays(MONDAY).flatMap((date) => listClassesOnDate(records, date));
}

describe('listClassesOnDate', () => {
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

describe('findNextClass', () => {
  const slots = [buildSlot(), buildWrestlingSlot({ weekday: 3, startTime: '07:00' })];

  it('skips a class that has started', () => {
    expect(findNextClass(listWeekClasses({ slots }), MONDAY, '18:01').classTitle).toBe('Wrestling');
  });

  it('skips a cancelled class', () => {
    const overrides = [buildOverride('fundamentals', MONDAY, { cancelled: true })];

    expect(findNextClass(listWeekClasses({ slots, overrides }), MONDAY, '09:00').classTitle).toBe(
      'Wrestling',
    );
  });
});

describe('a resolved week', () => {
  const classes = listWeekClasses({
    slots: [
      buildSlot({ lessonPlanId: 'underhook' }),
      buildWrestlingSlot({ startTime: '18:30' }),
      buildSlot({ id: 'midweek', weekday: 3, startTime: '11:30' }),
    ],
    overrides: [
      buildOverride('wrestling', MONDAY, { cancelled: true }),
      buildOverride('midweek', WEDNESDAY, { trainerId: MARCUS.id }),
    ],
  });

  it('has a grid row for each start hour, tall enough for simultaneous classes', () => {
    expect(buildGridRows(classes)).toMatchObject([
      { hour: '11', maxBlockCount: 1 },
      { hour: '18', maxBlockCount: 2 },
    ]);
  });

  it('is summarised with its unplanned and cancelled classes', () => {
    expect(summarizeClasses(classes)).toBe('3 classes, 1 with no lesson, 1 cancelled');
  });

  it('is shared as plain text', () => {
    const text = formatWeekText({ weekStart: MONDAY, classes }, MONDAY).replaceAll('\u202f', ' ');

    expect(text.split('\n')).toEqual([
      'Classes, Jan 4 – Jan 10',
      '',
      'Monday, January 4',
      '6:00–7:00 PM · Fundamentals · Ana · Winning the underhook',
      '6:30–7:30 PM · Wrestling · CANCELLED',
      '',
      'Wednesday, January 6',
      '11:30 AM–12:30 PM · Fundamentals · Marcus (substitute)',
    ]);
  });
});
