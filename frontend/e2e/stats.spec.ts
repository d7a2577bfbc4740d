import { readFile } from 'node:fs/promises';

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
    await expect(page.getByRole('button', { name, exact: true })).toBeVisible();
  }
});

test.describe('charts', () => {
  test.beforeEach(async ({ page }) => {
    await page.clock.setFixedTime('2027-01-08T12:00:00');
  });

  test('a tap selects a week', async ({ page }) => {
    await page.goto('/stats?sample=60');

    await page
      .getByRole('slider', { name: 'Sessions per week' })
      .click({ position: { x: 60, y: 60 } });

    await expect(page.getByRole('button', { name: /^Oct 12 – Oct 18, 2026:/ })).toBeVisible();
  });

  test('a tap on the heat map opens that day', async ({ page }) => {
    await page.goto('/journal');
    await logSession(page, { category: 'Gi' });
    await pressButton(page, 'Stats');
    const heatMap = page.getByRole('img', { name: /^1 training day/ });
    await heatMap.scrollIntoViewIfNeeded();
    const fridayLabel = await heatMap.getByText('F', { exact: true }).boundingBox();

    await page.mouse.click(fridayLabel.x + 40, fridayLabel.y + fridayLabel.height / 2);

    await expect(page.getByText('Jan 8, 2027 · 1 session')).toBeVisible();
  });
});

test('the recap is shared as a 9:16 image', async ({ page }) => {
  await page.goto('/journal');
  await logSession(page, { category: 'Gi' });
  await page.goto('/recap');
  const download = page.waitForEvent('download');

  await pressButton(page, 'Share image');

  const png = await readFile(await (await download).path());
  // A PNG's header has its width at byte 16 and its height at byte 20.
  expect(png.readUInt32BE(16) / png.readUInt32BE(20)).toBe(9 / 16);
});

for (const [url, loadedText] of [
  ['/stats?sample', 'Per session'],
  ['/sessions?sample&techniqueName=Armbar&outcome=either', /– .* · \d+ sessions/],
  ['/partner?sample&name=Sam', 'Who lands what'],
  ['/partners?sample', 'Marcus'],
  ['/recap?sample&period=2026', 'on the mat'],
  ['/recap?sample&period=2026-08', 'on the mat'],
]) {
  test(`${url} is accessible on a small screen`, async ({ page }) => {
    await page.clock.setFixedTime('2027-01-08T12:00:00');
    await page.setViewportSize({ width: 320, height: 568 });
    await page.goto(url);
    await page.getByText(loadedText).waitFor();

    await expectAccessibleScreen(page);
  });
}
