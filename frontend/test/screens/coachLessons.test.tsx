import { screen } from '@testing-library/react-native';

import { listLessonPlans, listOverrides } from '@/db/coach/liveRecords';
import { useTimerRunStore } from '@/store/timerRunStore';
import { buildLessonPlan, buildOverride, buildSlot } from '@test/builders/coach';
import { buildClassBlocks } from '@test/builders/timer';
import { chooseMenuAction, renderSchedule } from '@test/coachDevice';
import {
  enterText,
  pickDateTime,
  pressButton,
  selectOption,
  toggleCheckbox,
} from '@test/interactions';

const PLAN = buildLessonPlan({ plannedFor: '2027-01-08', blocks: buildClassBlocks() });
const OVERRIDE = buildOverride('fundamentals', '2027-01-08', { lessonPlanId: PLAN.id });
const EXPECTED_RUN = { blocks: PLAN.blocks, lesson: { classId: OVERRIDE.id } };

const renderClass = () =>
  renderSchedule({
    lesson_plan: [PLAN],
    class_slot: [buildSlot({ weekday: 5 })],
    class_override: [OVERRIDE],
  });

it('opens a class’s lesson for reading, with its techniques linked', async () => {
  await renderClass();

  await pressButton(/^Open lesson/);

  expect(screen.getByRole('link', { name: 'Half guard' })).toBeOnTheScreen();
});

it('gives one date no lesson, without a warning', async () => {
  await renderClass();
  await chooseMenuAction('Change lesson');

  await selectOption('No lesson on this date');

  expect(screen.getByLabelText(/^Fundamentals at/)).not.toHaveTextContent(
    /Winning the underhook|No lesson planned/,
  );
});

it('reopens the lesson picker without its last search', async () => {
  await renderClass();
  await chooseMenuAction('Change lesson');
  await enterText('Search lesson plans', 'berimbolo');
  await pressButton('Close');

  await chooseMenuAction('Change lesson');

  expect(screen.getByLabelText('Search lesson plans')).toHaveDisplayValue('');
});

it('shares one trainer’s week with the lesson text', async () => {
  const { services } = await renderClass();

  await pressButton('Share week');
  await pressButton('Ana: classes and lessons');

  expect(services.documentAccess.shareText).toHaveBeenCalledWith(
    expect.stringContaining(PLAN.body),
  );
});

describe('Run class', () => {
  it('runs the lesson’s blocks from the class card', async () => {
    await renderClass();

    await pressButton(/^Run class/);

    expect(useTimerRunStore.getState().run).toMatchObject(EXPECTED_RUN);
  });

  it('runs the lesson’s blocks from its page', async () => {
    await renderClass();
    await pressButton(/^Open lesson/);

    await pressButton('Run class');

    expect(useTimerRunStore.getState().run).toMatchObject(EXPECTED_RUN);
  });

  it('shows the run on the Coach screen', async () => {
    await renderClass();
    await pressButton(/^Run class/);

    await pressButton('Minimise timer');

    expect(screen.getByRole('button', { name: /^Open timer/ })).toBeOnTheScreen();
  });
});

describe('the form of a plan that a class uses', () => {
  async function openForm() {
    const device = await renderClass();
    await pressButton(/^Open lesson/);
    await pressButton('Edit lesson plan');
    return device;
  }

  it('keeps the class when another date is chosen', async () => {
    const { database } = await openForm();

    await pickDateTime('Date', new Date(2027, 1, 1));
    await pressButton('Save lesson plan');

    expect(await listOverrides(database)).toEqual([OVERRIDE]);
  });

  it('detaches the plan from a class that is unchecked', async () => {
    const { database } = await openForm();

    await toggleCheckbox(/^Fundamentals/);
    await pressButton('Save lesson plan');

    expect(await listOverrides(database)).toMatchObject([{ lessonPlanId: null }]);
  });

  it('keeps the blocks when the title is edited', async () => {
    const { database } = await openForm();

    await enterText('Title', 'Edited');
    await pressButton('Save lesson plan');

    expect(await listLessonPlans(database)).toMatchObject([
      { title: 'Edited', blocks: PLAN.blocks },
    ]);
  });
});
