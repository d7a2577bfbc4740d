import { screen } from '@testing-library/react-native';

import { listLessonPlans, listOverrides } from '@/db/coach/liveRecords';
import {
  buildLessonPlan,
  buildSlot,
  buildTaughtClass,
  buildWrestlingSlot,
} from '@test/builders/coach';
import { enterText, pickDateTime, pressButton, pressElement, pressTab } from '@test/interactions';
import { renderApp } from '@test/testDevice';

const NEXT_MONDAY = new Date(2027, 0, 11);

async function renderPlans(records = {}) {
  const device = await renderApp('/coach', {
    records: { lesson_plan: [buildLessonPlan()], ...records },
  });
  await pressTab('Lesson Plans');
  return device;
}

async function startPlanForMondayFundamentals() {
  const device = await renderPlans({
    class_slot: [buildSlot(), buildWrestlingSlot(), buildSlot({ id: 'midweek', weekday: 3 })],
  });
  await pressButton('Add lesson plan');
  await enterText('Title', 'Escapes');
  await pickDateTime('Date', NEXT_MONDAY);
  await pressElement(screen.getByRole('checkbox', { name: /^Fundamentals/ }));
  return device;
}

it('groups upcoming plans by week, before the unscheduled ones', async () => {
  const dates = [null, '2027-01-04', '2027-01-10', '2027-01-11', '2027-01-17', '2027-01-18'];
  await renderPlans({
    lesson_plan: dates.map((plannedFor, index) =>
      buildLessonPlan({ id: `plan-${index}`, plannedFor }),
    ),
  });

  const [, ...sectionHeadings] = screen.getAllByRole('heading');
  expect(sectionHeadings.map(({ props }) => props.children)).toEqual([
    'This week',
    'Next week',
    'Jan 18 – Jan 24',
    'Unscheduled',
    'Past',
  ]);
});

it('shows when a plan was last taught', async () => {
  await renderPlans({ taught_class: [buildTaughtClass('2026-12-28')] });

  expect(screen.getByText('Last taught Dec 28, 2026')).toBeOnTheScreen();
});

it('shows the date of a past plan that was not taught', async () => {
  await renderPlans({ lesson_plan: [buildLessonPlan({ plannedFor: '2027-01-04' })] });

  expect(screen.getByText('Planned for Jan 4 · Not taught yet')).toBeOnTheScreen();
});

it('says when a search matches no plan', async () => {
  await renderPlans();

  await enterText('Search lesson plans', 'berimbolo');

  expect(screen.getByText('No lesson plans match')).toBeOnTheScreen();
});

it('clears a search that would hide a new plan', async () => {
  await renderPlans();
  await enterText('Search lesson plans', 'berimbolo');

  await pressButton('Add lesson plan');
  await enterText('Title', 'Escapes');
  await pressButton('Save lesson plan');

  expect(screen.getByRole('button', { name: 'More for Escapes' })).toBeOnTheScreen();
});

it('suggests a focus from the technique catalogue', async () => {
  await renderApp('/coach/plan/new');
  await enterText('Focus', 'mata le');

  await pressButton('Rear naked choke');

  expect(screen.getByLabelText('Focus')).toHaveDisplayValue('Rear naked choke');
});

it('requires a title', async () => {
  await renderApp('/coach/plan/new');

  await pressButton('Save lesson plan');

  expect(screen.getByText('Give the lesson a title')).toBeOnTheScreen();
});

it('attaches a plan to a class on its planned date', async () => {
  const { database } = await startPlanForMondayFundamentals();

  await pressButton('Save lesson plan');

  const plan = (await listLessonPlans(database)).find(({ title }) => title === 'Escapes');
  expect(await listOverrides(database)).toMatchObject([
    { id: 'fundamentals:2027-01-11', lessonPlanId: plan.id },
  ]);
});

it('attaches a plan to the matching classes of that week', async () => {
  const { database } = await startPlanForMondayFundamentals();

  await pressButton('Add 1 matching class that week');
  await pressButton('Save lesson plan');

  expect(await listOverrides(database)).toMatchObject([
    { id: 'fundamentals:2027-01-11' },
    { id: 'midweek:2027-01-13' },
  ]);
});

it('duplicates a plan without its date', async () => {
  const plan = buildLessonPlan({ plannedFor: '2027-01-11' });
  const { database } = await renderPlans({ lesson_plan: [plan] });

  await pressButton(/^More for/);
  await pressButton('Duplicate');

  expect(await listLessonPlans(database)).toMatchObject([
    plan,
    { title: 'Winning the underhook (copy)', focus: plan.focus, body: plan.body, plannedFor: null },
  ]);
});

it('shares a plan as plain text', async () => {
  const { services } = await renderPlans();

  await pressButton(/^More for/);
  await pressButton('Share');

  expect(services.documentAccess.shareText).toHaveBeenCalledWith(
    'Winning the underhook\nFocus: Half guard\n\nFrame, then swim.',
  );
});

describe('unsaved text', () => {
  async function editAndReopenPlan() {
    await renderPlans();
    await pressButton(/^Winning the underhook/);
    await pressButton('Edit lesson plan');
    await enterText('Plan', 'Knee shield first.');
    await pressButton('Close');
    await pressButton('Back');
    await pressButton(/unsaved changes$/);
  }

  it('of a saved plan is restored after leaving the form', async () => {
    await editAndReopenPlan();

    expect(screen.getByLabelText('Plan')).toHaveDisplayValue('Knee shield first.');
  });

  it('is replaced by the saved text when the draft is discarded', async () => {
    await editAndReopenPlan();

    await pressButton('Discard draft');

    expect(screen.getByLabelText('Plan')).toHaveDisplayValue('Frame, then swim.');
  });

  it('is restored when discarding the draft is undone', async () => {
    await editAndReopenPlan();
    await pressButton('Discard draft');

    await pressButton('Undo');

    expect(screen.getByLabelText('Plan')).toHaveDisplayValue('Knee shield first.');
  });

  it('of a new plan persists across a restart', async () => {
    const device = await renderApp('/coach/plan/new?classIds=fundamentals:2027-01-11');
    await enterText('Plan', 'Knee shield first.');

    await device.launchApp('/coach');
    await pressTab('Lesson Plans');
    await pressButton('Continue');

    expect(screen.getByLabelText('Plan')).toHaveDisplayValue('Knee shield first.');
  });

  it('does not reach the next new plan once saved', async () => {
    await renderPlans();
    await pressButton('Add lesson plan');
    await enterText('Title', 'Escapes');
    await pressButton('Save lesson plan');

    await pressButton('Add lesson plan');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
  });
});
