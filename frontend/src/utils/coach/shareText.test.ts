import {
  ANA,
  buildCurriculum,
  buildLessonPlan,
  buildOverride,
  buildSlot,
  buildWrestlingSlot,
  listWeekClasses,
  MARCUS,
} from '@test/builders/coach';

import { buildCurriculumCycle } from './curriculumCycle';
import { formatCurriculumText, formatTrainerWeekText, formatWeekText } from './shareText';

const MONDAY = '2027-01-04';
const WEEK = {
  weekStart: MONDAY,
  classes: listWeekClasses({
    slots: [
      buildSlot({ lessonPlanId: 'underhook' }),
      buildWrestlingSlot({ startTime: '18:30' }),
      buildSlot({ id: 'late', startTime: '20:00', lessonPlanId: 'underhook' }),
      buildSlot({ id: 'midweek', weekday: 3, startTime: '11:30' }),
    ],
    overrides: [
      buildOverride('wrestling', MONDAY, { cancelled: true }),
      buildOverride('midweek', '2027-01-06', { trainerId: MARCUS.id }),
    ],
  }),
};

const splitLines = (text) => text.replaceAll('\u202f', ' ').split('\n');

it('lists every class of a week', () => {
  expect(splitLines(formatWeekText(WEEK, MONDAY))).toEqual([
    'Classes, Jan 4 – Jan 10',
    '',
    'Monday, January 4',
    '6:00–7:00 PM · Fundamentals · Ana · Winning the underhook',
    '6:30–7:30 PM · Wrestling · CANCELLED',
    '8:00–9:00 PM · Fundamentals · Ana · Winning the underhook',
    '',
    'Wednesday, January 6',
    '11:30 AM–12:30 PM · Fundamentals · Marcus (substitute)',
  ]);
});

it('lists one trainer’s classes, and the text of each lesson once', () => {
  expect(splitLines(formatTrainerWeekText(WEEK, ANA, MONDAY))).toEqual([
    'Ana’s classes, Jan 4 – Jan 10',
    '',
    'Monday, January 4',
    '6:00–7:00 PM · Fundamentals · Ana · Winning the underhook',
    '8:00–9:00 PM · Fundamentals · Ana · Winning the underhook',
    '',
    'Lesson: Winning the underhook',
    'Focus: Half guard',
    '',
    'Frame, then swim.',
  ]);
});

it('lists the weeks of a curriculum with their lesson texts', () => {
  const curriculum = buildCurriculum({
    lessonPlanIds: ['underhook', 'deleted'],
    skippedWeekStarts: [],
  });
  const cycle = buildCurriculumCycle(curriculum, MONDAY, '2027-02-01');

  expect(
    splitLines(formatCurriculumText({ ...cycle, lessonPlans: [buildLessonPlan()] }, MONDAY)),
  ).toEqual([
    'Basics',
    '',
    'Week 1 (Jan 4): Winning the underhook',
    'Focus: Half guard',
    '',
    'Frame, then swim.',
    '',
    'Week 2 (Jan 11): No lesson',
  ]);
});
