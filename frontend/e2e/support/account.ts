import { randomUUID } from 'node:crypto';

import { API_URL } from './environment';
import { test as baseTest, expect } from './fixtures';
import { addPhoto, getTextbox, pressButton, selectOption } from './interactions';

const SYNC_TIMEOUT_MS = 60_000;

export const test = baseTest.extend({
  /** A second device: a browser context of its own, open at Settings. */
  async otherPage({ browser, storageState }, runTest) {
    const context = await browser.newContext({ storageState });
    const page = await context.newPage();
    await page.goto('/settings');
    await runTest(page);
    await context.close();
  },
});

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

/** Returns the last code that the dev server issued for `email`. */
export async function fetchDevCode(email) {
  const response = await fetch(`${API_URL}/dev/sign-in-code?${new URLSearchParams({ email })}`);
  return (await response.json()).code;
}

/** Starts on the Settings screen and ends on the code step. */
export async function requestCode(page, email) {
  await page.getByRole('button', { name: /^(Sign in( again)?|Start a new backup)$/ }).click();
  await getTextbox(page, 'Email').fill(email);
  await pressButton(page, 'Send code');
  await getTextbox(page, 'Six-digit code').waitFor();
}

export async function signIn(page, email, getCode = fetchDevCode) {
  await requestCode(page, email);
  await getTextbox(page, 'Six-digit code').fill(await getCode(email));
}

export function waitForBackup(page) {
  return expect(page.getByText('No changes waiting')).toBeVisible({ timeout: SYNC_TIMEOUT_MS });
}

export async function deleteAccount(page) {
  await pressButton(page, 'Delete account and cloud data');
  await pressButton(page, 'Delete account');
  await page.getByRole('button', { name: 'Start a new backup' }).waitFor();
}

export async function logSessionWithPhoto(page) {
  await pressButton(page, 'Add session');
  await selectOption(page, 'Gi');
  await addPhoto(page);
  await pressButton(page, 'Save session');
  await page.getByRole('heading', { name: 'Journal' }).waitFor();
}

/** Checks that the browser has decoded the Journal's first photo. */
export async function expectDecodedPhoto(page) {
  const image = page.getByRole('button', { name: 'View photo' }).locator('img').first();
  await expect.poll(() => image.evaluate(({ naturalWidth }) => naturalWidth)).toBeGreaterThan(0);
}
