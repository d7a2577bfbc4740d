import { readFile } from 'node:fs/promises';

import { expectAccessibleScreen } from './support/accessibility';
import { chooseCsvFile } from './support/csvInteractions';
import { expect, test } from './support/fixtures';
import { pressButton, selectOption } from './support/interactions';

const LOG_TEXT = [
  'Date;Class;Hours;Partner;Notes',
  '01.06.2025;No-Gi open mat;1,5;Inês;=1+1',
  '02.06.2025;Fundamentals;1;;',
  'Total;;2,5;;',
].join('\r\n');

const TRACKER_TEXT = [
  'Date,Time,Sport,Minutes,Heart rate,Techniques',
  '2025-06-01,6:30,Jiu Jitsu,75,140,Armbar x2',
  '2025-06-02,9:00,Golf,240,95,',
].join('\n');

async function exportJournal(page) {
  await page.goto('/settings');
  const download = page.waitForEvent('download');
  await pressButton(page, /Export as CSV/);
  return readFile(await (await download).path(), 'utf8');
}

test('an export restores the journal after its import was undone', async ({ page }) => {
  await page.goto('/journal');
  await pressButton(page, 'Import history');
  await chooseCsvFile(page, LOG_TEXT);
  await selectOption(page, 'Day first');
  await pressButton(page, 'Import 2 sessions');
  await page.getByText('2 sessions imported').waitFor();
  const exportedText = await exportJournal(page);
  await pressButton(page, /Undo import/);
  await pressButton(page, 'Remove 2 sessions');
  await page.getByText('Import undone').waitFor();

  await pressButton(page, /Import from CSV/);
  await chooseCsvFile(page, exportedText);
  await pressButton(page, 'Import 2 sessions');
  await pressButton(page, 'View journal');

  const name = /^No-Gi Open mat, 90 minutes, Sunday, June 1 .*Inês, =1\+1$/;
  await expect(page.getByRole('button', { name })).toBeVisible();
  expect(await exportJournal(page)).toBe(exportedText);
});

test('renders only the visible ones of 50,000 skipped rows', async ({ page }) => {
  await page.goto('/import');

  await chooseCsvFile(page, `Date,Category,Minutes\n${'2025-06-01,Gi,0\n'.repeat(50_000)}`);

  await expect(page.getByText('50,000 rows will be skipped')).toBeVisible({ timeout: 60_000 });
  await expect(page.getByText('Row 2', { exact: true })).toBeVisible();
  expect(await page.getByText(/^Row \d+$/).count()).toBeLessThan(50);
});

test('every import step is accessible on a small screen', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/import');
  await page.getByText('Bring your mat time with you').waitFor();
  await expectAccessibleScreen(page);

  await chooseCsvFile(page, Buffer.from(LOG_TEXT, 'latin1'));
  await page.getByText('Save it as CSV UTF-8').waitFor();
  await expectAccessibleScreen(page);

  await chooseCsvFile(page, LOG_TEXT);
  await selectOption(page, 'Day first');
  await page.getByText('1 row will be skipped').waitFor();
  await expectAccessibleScreen(page);

  await pressButton(page, 'Import 2 sessions');
  await page.getByText('2 sessions from log.csv').waitFor();
  await expectAccessibleScreen(page);

  await pressButton(page, /Undo import/);
  await page.getByRole('button', { name: 'Remove 2 sessions' }).click({ trial: true });
  await expectAccessibleScreen(page);
});

test('the corrections of an import are accessible on a small screen', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/import');
  await chooseCsvFile(page, TRACKER_TEXT);
  await selectOption(page, 'Landed');
  await expect(page.getByRole('button', { name: 'Import 1 session' })).toBeEnabled();
  await expectAccessibleScreen(page);

  await pressButton(page, 'Column Heart rate: Ignore');
  await page.getByRole('radio', { name: 'Extra note' }).click({ trial: true });
  await expectAccessibleScreen(page);

  await page.getByRole('radio', { name: 'Extra note' }).click();
  await pressButton(page, /75 minutes.*Heart rate: 140/);
  await page.getByText('Armbar (landed 2, caught 0)').click({ trial: true });
  await expectAccessibleScreen(page);
});
