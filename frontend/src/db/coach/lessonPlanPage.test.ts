import { PAGE_SIZE } from '@/constants/limits';
import {
  buildClosure,
  buildCurriculum,
  buildCurriculumRecords,
  buildLessonPlan,
  buildOverride,
  buildSlot,
  buildTaughtClass,
  buildWrestlingSlot,
} from '@test/builders/coach';
import { createTestDatabase } from '@test/testDatabase';

import { getLessonPlanPage } from './lessonPlanPage';
import { attachLessonPlan } from './lessonPlanQueries';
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
  ['2027-01-09', MONDAY],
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

it('sorts titles naturally across pages', async () => {
  const titles = Array.from({ length: PAGE_SIZE + 5 }, (_, index) => `Week ${index}`);
  const plans = titles.map((title, index) =>
    buildLessonPlan({ id: `plan-${100 - index}`, title, plannedFor: index < 12 ? MONDAY : null }),
  );
  const database = await createTestDatabase({ lesson_plan: plans });
  const getPage = (offset) =>
    getLessonPlanPage(database, { searchQuery: '', today: TODAY }, offset);

  const rows = [...(await getPage(0)), ...(await getPage(PAGE_SIZE))];

  expect(rows.map(({ title }) => title)).toEqual(titles);
});

it('dates the plans of a curriculum around a closure', async () => {
  const plans = await listPlans(buildCurriculumRecords({ gym_closure: [buildClosure()] }), {
    searchQuery: 'week',
  });

  expect(plans).toMatchObject([
    { id: 'week-2', nextDate: '2027-01-18' },
    { id: 'week-3', nextDate: '2027-01-25' },
    { id: 'week-1', nextDate: '2027-02-01' },
  ]);
});

it('dates a plan by its past week in a curriculum that does not repeat', async () => {
  const records = buildCurriculumRecords({ curriculum: [buildCurriculum({ repeats: false })] });

  expect(await listPlans(records, { searchQuery: 'week 1' })).toMatchObject([
    { nextDate: null, pastDate: '2027-01-04' },
  ]);
});

it('dates a plan by a past class that was not marked', async () => {
  const plans = await listPlans({
    class_override: [buildLessonOverride('fundamentals', '2027-01-04')],
  });

  expect(plans).toMatchObject([{ nextDate: null, pastDate: '2027-01-04' }]);
});

describe('a plan stored with the date of its class', () => {
  const lessonPlans = [buildLessonPlan({ plannedFor: MONDAY })];

  it('has no date once the class is cancelled', async () => {
    const plans = await listPlans({
      lesson_plan: lessonPlans,
      class_override: [buildLessonOverride('fundamentals', MONDAY, { cancelled: true })],
    });

    expect(plans).toMatchObject([{ nextDate: null, pastDate: null }]);
  });

  it.each([
    [
      'was cancelled',
      { class_override: [buildLessonOverride('fundamentals', MONDAY, { cancelled: true })] },
    ],
    ['fell in a closure', { gym_closure: [buildClosure()] }],
    ['had been deleted', { class_slot: [buildSlot({ endDate: TODAY })] }],
  ])('has no past date if the class %s', async (_description, records) => {
    const plans = await listPlans(
      {
        lesson_plan: lessonPlans,
        class_override: [buildLessonOverride('fundamentals', MONDAY)],
        ...records,
      },
      { today: '2027-02-01' },
    );

    expect(plans).toMatchObject([{ pastDate: null }]);
  });

  it('has no date once the class takes another lesson', async () => {
    const override = buildLessonOverride('fundamentals', MONDAY);
    const database = await createTestDatabase({
      lesson_plan: lessonPlans,
      class_slot: [buildSlot()],
      class_override: [override],
    });

    await database.runTransaction((transaction) =>
      attachLessonPlan(transaction, 'other', [override.id], []),
    );

    expect(await getLessonPlanPage(database, { searchQuery: '', today: TODAY })).toMatchObject([
      { nextDate: null, pastDate: null },
    ]);
  });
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

  expect(plans.map(({ isWeekly }) => isWeekly)).toEqual([true, false]);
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
    attachLessonPlan(transaction, 'underhook', [expectedOverride.id], [previousOverride.id]),
  );

  expect(await listOverrides(database)).toMatchObject([{ lessonPlanId: null }, expectedOverride]);
});
