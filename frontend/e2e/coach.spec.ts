import { expectAccessibleScreen } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { getTextbox, pressButton, pressTab, selectOption } from './support/interactions';

const MONDAY_EVENING = new Date(2027, 0, 4, 21, 0);

const getClassCard = (page) => page.getByRole('group', { name: /^Fundamentals at/ });
const pressFirstButton = (page, name) => page.getByRole('button', { name }).first().click();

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

test('gives one slot different plans in consecutive weeks', async ({ page }) => {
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
  await expect(getClassCard(page)).toContainText('Underhook sweeps');
  await pressButton(page, 'Next week');
  await expect(getClassCard(page)).toContainText('Knee shield');
});

test('keeps the history of a class whose trainer, plan and slot are deleted', async ({ page }) => {
  await page.goto('/coach');
  await addTrainer(page, 'Ana');
  await addMondayClass(page, 'Fundamentals', 'Ana');
  await addLessonPlan(page, 'Underhook sweeps');
  await planLesson(page, /^Underhook sweeps/);
  await pressButton(page, /^Mark taught/);
  await getTextbox(page, 'Notes').fill('Full mat');
  await pressButton(page, 'Save to History');

  await pressButton(getClassCard(page), /^More for/);
  await pressButton(page, 'Edit weekly class');
  await deleteRecord(page, 'Delete class');
  await pressButton(page, 'Next week');
  await expect(page.getByText('No classes yet')).toBeVisible();
  await pressTab(page, 'Trainers');
  await pressButton(page, /^Ana/);
  await deleteRecord(page, 'Delete trainer');
  await expect(page.getByText('No trainers yet')).toBeVisible();
  await pressTab(page, 'Lesson Plans');
  await pressButton(page, 'More for Underhook sweeps');
  await deleteRecord(page, 'Delete lesson plan');
  await expect(page.getByText('No lesson plans yet')).toBeVisible();

  await page.reload();
  await pressTab(page, 'History');
  await expect(page.getByRole('button', { name: /^Half guard/ })).toContainText(
    'Last taught Jan 4 by Ana',
  );
  await pressButton(
    page,
    'Fundamentals, Monday, January 4, 6:00 PM · Ana, Underhook sweeps, Full mat',
  );
  await expect(page.getByText('Frame, then swim.')).toBeVisible();
});

test.describe('with 25 classes at 320 × 568', () => {
  test.use({ viewport: { width: 320, height: 568 } });
  test.beforeEach(async ({ page }) => {
    await page.goto('/coach?sample=1&coachClasses=25');
    await page.getByRole('figure').waitFor();
  });

  /** Checks the form or sheet that has `heading`, and closes it. */
  async function checkAndClose(page, heading) {
    const headingLocator = page.getByRole('heading', { name: heading, level: 1 });
    await headingLocator.waitFor();
    await expectAccessibleScreen(page);
    await page.getByRole('button', { name: 'Close', exact: true }).last().click();
    await headingLocator.waitFor({ state: 'hidden' });
  }

  test('the grid shows every class with unclipped, separate labels', async ({ page }) => {
    const labels = page.getByRole('figure').getByText(/^(Fund|No-Gi|Kids|Wres|Adv|Open|Comp|Wom)$/);
    await expect(labels).toHaveCount(25);

    const illegibleLabels = await labels.evaluateAll((elements) => {
      const boxes = elements.map((element) => element.getBoundingClientRect());
      const intersects = (first, second) =>
        first !== second &&
        first.left < second.right &&
        second.left < first.right &&
        first.top < second.bottom &&
        second.top < first.bottom;
      return elements
        .filter((element, index) => {
          const blockWidth = element.parentElement.parentElement.getBoundingClientRect().width;
          return (
            parseFloat(getComputedStyle(element).fontSize) < 11 ||
            element.scrollWidth > Math.ceil(blockWidth) ||
            boxes[index].right > innerWidth ||
            boxes.some((box) => intersects(box, boxes[index]))
          );
        })
        .map(({ textContent }) => textContent);
    });
    expect(illegibleLabels).toEqual([]);
  });

  test('Schedule is accessible', async ({ page }) => {
    await expectAccessibleScreen(page);
    await pressFirstButton(page, /^More for/);
    await checkAndClose(page, /^Fundamentals/);
    await pressFirstButton(page, /^More for/);
    await pressButton(page, /^(Plan|Change) lesson$/);
    await page.getByRole('searchbox').waitFor();
    await checkAndClose(page, /^Fundamentals/);
    await pressFirstButton(page, /^More for/);
    await pressButton(page, 'Choose substitute');
    await checkAndClose(page, /^Substitute for/);
    await pressButton(page, 'Add class');
    await checkAndClose(page, 'New class');
  });

  test('Lesson Plans is accessible', async ({ page }) => {
    await pressTab(page, 'Lesson Plans');
    await expectAccessibleScreen(page);
    await pressFirstButton(page, /^More for/);
    await checkAndClose(page, /:/);
    await pressFirstButton(page, /Not taught yet/);
    await checkAndClose(page, 'Lesson plan');
  });

  test('Trainers is accessible', async ({ page }) => {
    await pressTab(page, 'Trainers');
    await expectAccessibleScreen(page);
    await pressButton(page, /^Ana/);
    await pressButton(page, 'Delete trainer');
    await checkAndClose(page, 'Delete this trainer?');
    await checkAndClose(page, 'Edit trainer');
  });

  test('History is accessible', async ({ page }) => {
    await pressTab(page, 'History');
    await pressButton(page, /^Show all/);
    await checkAndClose(page, 'Coverage by focus');
    await expectAccessibleScreen(page);
    await pressFirstButton(page, /^Open mat/);
    await checkAndClose(page, 'Taught class');
  });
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
