import { expectAccessibleScreen } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { pressTab } from './support/interactions';

// A screen or sheet, its tab, the buttons that open it, and text that shows once it has loaded.
const SCREENS = [
  ['Schedule', 'Schedule', [], 'Close the gym'],
  ['a class’s menu', 'Schedule', [/^More for/], 'Edit weekly class'],
  ['the lesson picker', 'Schedule', [/^More for/, /^Change lesson$/], 'Show more'],
  ['the substitute picker', 'Schedule', [/^More for/, /^Choose substitute/], 'No substitute'],
  ['the class form', 'Schedule', [/^Add class/], 'Save class'],
  ['a timetable change', 'Schedule', [/^More for/, /^Edit weekly class/], 'Changes apply from'],
  ['the closure form', 'Schedule', [/^Close the gym/], 'Save closure'],
  ['the sheet of unmarked classes', 'Schedule', [/^Catch up/], 'Leave out last week'],
  ['the share menu', 'Schedule', [/^Share week/], 'All classes'],
  ['a lesson', 'Schedule', [/^Open lesson/], 'Planned for'],
  ['the plan form', 'Schedule', [/^Open lesson/, /^Edit lesson plan/], 'Save lesson plan'],
  ['Lesson Plans', 'Lesson Plans', [], /^Week \d+ of 12/],
  ['a plan’s menu', 'Lesson Plans', [/^More for/], 'Duplicate'],
  ['a curriculum', 'Lesson Plans', [/ curriculum, /], 'Reorder lessons'],
  ['the curriculum form', 'Lesson Plans', [/ curriculum, /, /^Edit curriculum/], 'Save curriculum'],
  ['the lesson order', 'Lesson Plans', [/ curriculum, /, /^Reorder/], /^Drag a lesson/],
  ['Trainers', 'Trainers', [], 'Black belt'],
  ['the trainer form', 'Trainers', [/^Ana/], 'Save trainer'],
  ['the delete sheet', 'Trainers', [/^Ana/, /^Delete trainer/], 'Delete this trainer?'],
  ['History', 'History', [], 'Longest untaught'],
  ['the coverage sheet', 'History', [/^Show all/], 'Coverage by technique'],
  ['a taught class', 'History', [/^Open mat/], 'Save to History'],
];

test.use({ viewport: { width: 320, height: 568 } });

test.beforeEach(async ({ page }) => {
  await page.clock.setSystemTime(new Date(2027, 0, 4, 18, 30));
  await page.goto('/coach?sample=1&coachClasses=25');
  await page.getByRole('figure').waitFor();
});

test('the grid shows every class with unclipped, separate labels', async ({ page }) => {
  const labels = page
    .getByRole('figure')
    .getByText(/^(Fund\.|No-Gi|Kids|Wrest\.|Adv\.|Open|Comp|WG)$/);
  await expect(labels).toHaveCount(25);

  const illegibleLabels = await labels.evaluateAll((elements) => {
    const boxes = elements.map((element) => element.getBoundingClientRect());
    const areOverlapping = (first, second) =>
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
          boxes.some((box) => areOverlapping(box, boxes[index]))
        );
      })
      .map(({ textContent }) => textContent);
  });
  expect(illegibleLabels).toEqual([]);
});

test('Schedule scrolls to the class that is on now', async ({ page }) => {
  await expect(page.getByRole('group', { name: /^Fundamentals at 6:00/ })).toBeInViewport({
    ratio: 1,
  });
});

test('Schedule keeps the whole grid in view when the class nearly fits', async ({ page }) => {
  const card = page.getByRole('group', { name: /^Fundamentals at 6:00/ });
  await page.setViewportSize({ width: 390, height: 2000 });
  await page.reload();
  const { y, height } = await card.boundingBox();

  await page.setViewportSize({ width: 390, height: Math.round(y + height) - 10 });
  await page.reload();

  await expect(card.getByRole('button', { name: /^More for/ })).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('figure')).toBeInViewport({ ratio: 1 });
});

for (const [screenName, tabName, buttonNames, loadedText] of SCREENS) {
  test(`${screenName} is accessible`, async ({ page }) => {
    await pressTab(page, tabName);
    for (const name of buttonNames) await page.getByRole('button', { name }).first().click();
    await page.getByText(loadedText, { exact: true }).waitFor();

    await expectAccessibleScreen(page);
  });
}
