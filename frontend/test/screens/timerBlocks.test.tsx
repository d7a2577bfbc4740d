import { screen } from '@testing-library/react-native';

import { STANDARD_CLASS_BLOCKS } from '@/constants/timer';
import { lessonPlans } from '@/db/schema/coach';
import { buildLessonPlan } from '@test/builders/coach';
import { buildTimerBlock } from '@test/builders/timer';
import { enterText, pressButton, pressElement, selectOption } from '@test/interactions';
import { renderApp } from '@test/testDevice';

const DRILLS = buildTimerBlock({ title: 'Drills' });
const SPARRING = buildTimerBlock();

/** Returns a function that saves the plan and resolves to its stored blocks. */
async function openPlanForm(blocks) {
  const plan = buildLessonPlan({ blocks });
  const { database } = await renderApp(`/coach/plan/${plan.id}`, {
    records: { lesson_plan: [plan] },
  });
  return async function saveBlocks() {
    await pressButton('Save lesson plan');
    return (await database.select().from(lessonPlans))[0].blocks;
  };
}

it('fills an empty plan with the standard class', async () => {
  const saveBlocks = await openPlanForm([]);

  await pressButton('Standard class');

  expect(await saveBlocks()).toEqual(STANDARD_CLASS_BLOCKS);
});

it('appends a block that is filled from a preset', async () => {
  const saveBlocks = await openPlanForm([DRILLS]);

  await pressButton('Add block');
  await selectOption('Comp 3×6');
  await pressButton('Save block');

  expect(await saveBlocks()).toEqual([
    DRILLS,
    {
      title: 'Comp 3×6',
      rounds: 3,
      workSec: 360,
      restSec: 180,
      warnSec: 60,
      startsManually: false,
    },
  ]);
});

it('makes a block wait for a tap', async () => {
  const saveBlocks = await openPlanForm([DRILLS]);

  await pressButton(/^Edit Drills/);
  await pressElement(screen.getByRole('checkbox', { name: /^Wait for a tap/ }));
  await pressButton('Save block');

  expect(await saveBlocks()).toEqual([{ ...DRILLS, startsManually: true }]);
});

it('moves a block up', async () => {
  const saveBlocks = await openPlanForm([DRILLS, SPARRING]);

  await pressButton('Move Sparring up');

  expect(await saveBlocks()).toEqual([SPARRING, DRILLS]);
});

it('removes a block', async () => {
  const saveBlocks = await openPlanForm([DRILLS, SPARRING]);

  await pressButton(/^Edit Drills/);
  await pressButton('Remove block');

  expect(await saveBlocks()).toEqual([SPARRING]);
});

it.each([
  ['Block name', ' ', 'Name the block'],
  ['Rounds', '51', 'Rounds must be 1–50'],
  ['Warning', '10', 'Warning must be shorter than the round'],
])('refuses a block whose %s is "%s"', async (label, text, expectedMessage) => {
  await openPlanForm([DRILLS]);
  await pressButton(/^Edit Drills/);

  await enterText(label, text);
  await pressButton('Save block');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

describe('closing a changed block', () => {
  const closeSheet = () => pressElement(screen.getAllByRole('button', { name: 'Close' }).at(-1));

  beforeEach(async () => {
    await openPlanForm([DRILLS]);
    await pressButton(/^Edit Drills/);
    await enterText('Block name', 'Unsaved');
  });

  it('restores the name after Discard', async () => {
    await closeSheet();

    await pressButton('Discard');
    await pressButton(/^Edit Drills/);

    expect(screen.getByLabelText('Block name')).toHaveDisplayValue('Drills');
  });

  it('still asks after a preset was chosen', async () => {
    await selectOption('Sparring 5×5');

    await closeSheet();

    expect(screen.getByText('You haven’t saved this.')).toBeOnTheScreen();
  });
});

it('accepts no block after the twentieth', async () => {
  await openPlanForm(new Array(20).fill(DRILLS));

  expect(screen.getByText('A lesson holds up to 20 blocks.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add block' })).toBeNull();
});
