import { expectAccessibleScreen } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { logSession, pressButton, selectOption } from './support/interactions';

test('acceptance 5: All time totals three sessions', async ({ page }) => {
  await page.goto('/journal');
  await logSession(page, { category: 'Gi', durationMin: 60 });
  await logSession(page, { category: 'Gi', durationMin: 90 });
  await logSession(page, { category: 'Wrestling', durationMin: 30 });

  await pressButton(page, 'Stats');
  await selectOption(page, 'All time');

  for (const name of [
    'Sessions: 3',
    'Per week: 3',
    'Average: 60 min',
    'Total time: 3 h',
    'Gi: 67%',
  ]) {
    await expect(page.getByRole('group', { name, exact: true })).toBeVisible();
  }
});

test.describe('weekly chart of a long range', () => {
  test.beforeEach(async ({ page }) => {
    await page.clock.setFixedTime('2027-01-08T12:00:00');
    await page.goto('/stats?sample');
    await selectOption(page, 'All time');
    await page.getByText('Scroll for earlier weeks').waitFor();
  });

  test('opens on the newest week', async ({ page }) => {
    await expect(page.getByRole('button', { name: /^Week of Jan 4:/ })).toBeInViewport();
  });

  test('scrolls to earlier weeks', async ({ page }) => {
    await page.getByRole('figure').hover();

    await expect(async () => {
      await page.mouse.wheel(-100, 0);
      await expect(page.getByRole('button', { name: /^Week of Aug 3, 2026/ })).toBeInViewport({
        timeout: 200,
      });
    }).toPass({ intervals: [0], timeout: 15_000 });
  });
});

test('the stats screens are accessible on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/stats?sample');
  await page.getByText('Training partners').waitFor();
  await expectAccessibleScreen(page);

  await pressButton(page, /^Sam:/);
  await page.getByText('With Sam').waitFor();
  await expectAccessibleScreen(page);
});
