import { expect, test } from './support/fixtures';
import { getTextbox, pressButton, pressTab, selectOption } from './support/interactions';

const MONDAY_EVENING = new Date(2027, 0, 4, 18, 30);

const getClassCard = (page) => page.getByRole('group', { name: /^Fundamentals at/ });

async function addTrainer(page, name) {
  await pressTab(page, 'Trainers');
  await pressButton(page, 'Add trainer');
  await getTextbox(page, 'Name').fill(name);
  await pressButton(page, 'Save trainer');
}

/** The form starts with the selected day, Monday, at 18:00. */
async function addMondayClass(page, title, trainerName) {
  await pressTab(page, 'Schedule');
  await pressButton(page, 'Add class');
  await getTextbox(page, 'Title').fill(title);
  await selectOption(page, trainerName);
  await pressButton(page, 'Save class');
}

async function addLessonPlan(page, title) {
  await pressTab(page, 'Lesson Plans');
  await pressButton(page, 'Add lesson plan');
  await getTextbox(page, 'Title').fill(title);
  await pressButton(page, 'Half guard');
  await getTextbox(page, 'Plan').fill('Frame, then swim.');
  await pressButton(page, 'Save lesson plan');
}

async function planLesson(page, titlePattern) {
  await pressTab(page, 'Schedule');
  await pressButton(getClassCard(page), /^More for/);
  await pressButton(page, 'Plan lesson');
  await selectOption(page, titlePattern);
}

async function deleteRecord(page, buttonName) {
  await pressButton(page, buttonName);
  await pressButton(page, 'Delete');
}

test.beforeEach(({ page }) => page.clock.setSystemTime(MONDAY_EVENING));

test('acceptance 10: rejects a second Monday 18:00 class for the same trainer', async ({
  page,
}) => {
  await page.goto('/more');
  await pressButton(page, /^Coach/);
  await addTrainer(page, 'Ana');
  await addMondayClass(page, 'Fundamentals', 'Ana');

  await addMondayClass(page, 'No-Gi', 'Ana');

  await expect(page.getByRole('alert')).toHaveText(
    'Overlaps Fundamentals, which Ana teaches on Monday, 6:00–7:00 PM',
  );
  await pressButton(page, 'Close');
  await expect(page.getByRole('figure')).toHaveAccessibleName(/: 1 class,/);
});

test.describe('with plans for two consecutive weeks', () => {
  test.beforeEach(async ({ page }) => {
    await page.goto('/coach');
    await addMondayClass(page, 'Fundamentals', 'No trainer');
    await addLessonPlan(page, 'Underhook sweeps');
    await addLessonPlan(page, 'Knee shield');
    await planLesson(page, /^Underhook sweeps/);
    await pressButton(page, 'Next week');
    await expect(getClassCard(page)).toContainText('No lesson planned');
    await planLesson(page, /^Knee shield/);
    await expect(getClassCard(page)).toContainText('Knee shield');
    await page.reload();
  });

  test('this week keeps its lesson after a restart', async ({ page }) => {
    await expect(getClassCard(page)).toContainText('Underhook sweeps');
  });

  test('next week keeps its lesson after a restart', async ({ page }) => {
    await pressButton(page, 'Next week');

    await expect(getClassCard(page)).toContainText('Knee shield');
  });
});

test.describe('with a taught class', () => {
  test.beforeEach(async ({ page }) => {
    await page.goto('/coach');
    await addTrainer(page, 'Ana');
    await addMondayClass(page, 'Fundamentals', 'Ana');
    await addLessonPlan(page, 'Underhook sweeps');
    await planLesson(page, /^Underhook sweeps/);
    await pressButton(page, /^Mark taught/);
    await getTextbox(page, 'Notes').fill('Full mat');
    await pressButton(page, 'Save to History');
  });

  async function expectWholeRecord(page) {
    await page.reload();
    await pressTab(page, 'History');
    await pressButton(
      page,
      'Fundamentals, Monday, January 4, 6:00 PM · Ana, Underhook sweeps, Full mat',
    );
    await expect(page.getByText('Frame, then swim.')).toBeVisible();
  }

  test('coverage says when and by whom it was taught', async ({ page }) => {
    await pressTab(page, 'History');

    await expect(page.getByRole('button', { name: /^Half guard/ })).toContainText(
      'Last taught Jan 4 by Ana',
    );
  });

  test('History keeps it when its weekly class is deleted', async ({ page }) => {
    await pressButton(getClassCard(page), /^More for/);
    await pressButton(page, 'Edit weekly class');
    await deleteRecord(page, 'Delete class');
    await pressButton(page, 'Next week');
    await page.getByText('No classes yet').waitFor();

    await expectWholeRecord(page);
  });

  test('History keeps it when its trainer is deleted', async ({ page }) => {
    await pressTab(page, 'Trainers');
    await pressButton(page, /^Ana/);
    await deleteRecord(page, 'Delete trainer');
    await page.getByText('No trainers yet').waitFor();

    await expectWholeRecord(page);
  });

  test('History keeps it when its plan is deleted', async ({ page }) => {
    await pressTab(page, 'Lesson Plans');
    await pressButton(page, 'More for Underhook sweeps');
    await deleteRecord(page, 'Delete lesson plan');
    await page.getByText('No lesson plans yet').waitFor();

    await expectWholeRecord(page);
  });
});

test('a closed week moves the lessons of a curriculum back', async ({ page }) => {
  await page.goto('/coach');
  await addMondayClass(page, 'Fundamentals', 'No trainer');
  await pressTab(page, 'Lesson Plans');
  await pressButton(page, 'New curriculum');
  await getTextbox(page, 'Name').fill('Basics');
  await getTextbox(page, 'New lessons, one title a line').fill('Mount escapes\nKnee cut');
  await page.getByRole('checkbox', { name: /^Fundamentals/ }).click();
  await pressButton(page, 'Save curriculum');
  await pressTab(page, 'Schedule');

  await pressButton(page, 'Close the gym');
  await pressButton(page, 'Save closure');
  await page.getByText(/^Gym closed/).waitFor();
  await pressButton(page, 'Next week');

  await expect(getClassCard(page)).toContainText('Mount escapes');
});

test('History loads older classes while scrolling', async ({ page }) => {
  await page.goto('/coach?sample=1');
  await pressTab(page, 'History');
  await page.getByRole('heading', { name: 'January 2027' }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(page.getByRole('button', { name: /November/ }).first()).toBeVisible({
      timeout: 500,
    });
  }).toPass();
});
