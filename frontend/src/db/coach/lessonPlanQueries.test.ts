import {
  buildLessonPlan,
  buildOverride,
  buildSlot,
  buildTaughtClass,
  buildWrestlingSlot,
} from '@test/builders/coach';
import { createTestDatabase } from '@test/testDatabase';

import { getLessonPlanPage, saveLessonPlan } from './lessonPlanQueries';
import { listOverrides } from './liveRecords';

const TODAY = '2027-01-08';
const MONDAY = '2027-01-11';

const buildLessonOverride = (slotId, date, changes = {}) =>
  buildOverride(slotId, date, { lessonPlanId: 'underhook', ...changes });

async function listPlans(records, filter = {}) {
  const database = await createTestDatabase({
    class_slot: [buildSlot()],
    lesson_plan: [buildLessonPlan()],
    ...records,
  });
  return getLessonPlanPage(database, { searchQuery: '', today: TODAY, ...filter });
}

it('lists upcoming plans by date, then unscheduled plans by title, then past plans', async () => {
  const expectedPlans = [
    ['Today', TODAY],
    ['March', '2027-03-01'],
    ['armbar', null],
    ['Back take', null],
    ['Yesterday', '2027-01-07'],
    ['Last year', '2026-06-01'],
  ].map(([title, plannedFor]) => buildLessonPlan({ id: title, title, plannedFor }));

  expect(await listPlans({ lesson_plan: [...expectedPlans].reverse() })).toMatchObject(
    expectedPlans,
  );
});

it('lists the plans of the preferred week first, and unscheduled plans second', async () => {
  const expectedPlans = ['2027-01-20', null, MONDAY, '2026-06-01'].map((plannedFor) =>
    buildLessonPlan({ id: String(plannedFor), plannedFor }),
  );
  const preferredWeek = { startDay: '2027-01-18', endDay: '2027-01-24' };

  expect(await listPlans({ lesson_plan: expectedPlans }, { preferredWeek })).toMatchObject(
    expectedPlans,
  );
});

it.each([
  [null, MONDAY],
  ['2026-06-01', MONDAY],
  ['2027-03-01', MONDAY],
  ['2027-01-09', '2027-01-09'],
])('dates a plan for %s that Monday’s class uses at %s', async (plannedFor, nextDate) => {
  const plans = await listPlans({
    lesson_plan: [buildLessonPlan({ plannedFor })],
    class_override: [buildLessonOverride('fundamentals', MONDAY)],
  });

  expect(plans).toMatchObject([{ nextDate }]);
});

it.each([
  ['is cancelled', buildLessonOverride('fundamentals', MONDAY, { cancelled: true })],
  ['has no slot', buildLessonOverride('missing', MONDAY)],
  ['is not on the weekday of its slot', buildLessonOverride('fundamentals', '2027-01-12')],
])('takes no date from an override that %s', async (_description, override) => {
  expect(await listPlans({ class_override: [override] })).toMatchObject([{ nextDate: null }]);
});

it('returns the date on which each plan was last taught', async () => {
  const plans = await listPlans({
    lesson_plan: [buildLessonPlan({ id: 'escapes', title: 'Escapes' }), buildLessonPlan()],
    taught_class: [buildTaughtClass('2027-01-04'), buildTaughtClass('2026-12-28')],
  });

  expect(plans.map(({ lastTaughtDate }) => lastTaughtDate)).toEqual([null, '2027-01-04']);
});

it('marks the default plan of a slot as weekly', async () => {
  const plans = await listPlans({
    lesson_plan: [buildLessonPlan({ id: 'escapes', title: 'Escapes' }), buildLessonPlan()],
    class_slot: [buildSlot({ lessonPlanId: 'underhook' })],
  });

  expect(plans.map(({ isWeekly }) => isWeekly)).toEqual([false, true]);
});

it('searches the title, focus and body', async () => {
  const records = { lesson_plan: [buildLessonPlan(), buildLessonPlan({ id: 'other', body: '' })] };

  expect(await listPlans(records, { searchQuery: 'SWIM half underhook' })).toMatchObject([
    { id: 'underhook' },
  ]);
});

it('finds a plan by an alias of its focus', async () => {
  const expectedPlan = buildLessonPlan({ id: 'choke', focus: 'Rear naked choke' });
  const records = { lesson_plan: [buildLessonPlan(), expectedPlan] };

  expect(await listPlans(records, { searchQuery: 'RNC' })).toMatchObject([expectedPlan]);
});

it('moves a plan from its previous classes to the chosen ones', async () => {
  const previousOverride = buildLessonOverride('fundamentals', MONDAY);
  const expectedOverride = buildLessonOverride('wrestling', MONDAY);
  const database = await createTestDatabase({
    class_slot: [buildSlot(), buildWrestlingSlot()],
    class_override: [previousOverride],
  });

  await database.runTransaction((transaction) =>
    saveLessonPlan(transaction, buildLessonPlan(), [expectedOverride.id], [previousOverride.id]),
  );

  expect(await listOverrides(database)).toMatchObject([{ lessonPlanId: null }, expectedOverride]);
});
