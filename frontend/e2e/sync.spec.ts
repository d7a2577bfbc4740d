import { expectAccessibleScreen } from './support/accessibility';
import {
  deleteAccount,
  expectDecodedPhoto,
  fetchDevCode,
  generateEmail,
  logSessionWithPhoto,
  signIn,
  test,
  waitForBackup,
} from './support/account';
import { expect } from './support/fixtures';
import { getTextbox, pressButton, pressTab } from './support/interactions';
import openapi from '../../backend/openapi.json';

const ENTITY_NAMES = Object.keys(openapi.components.schemas.SyncRecord.discriminator.mapping);

/** Each synced entity is rendered by at least one of these screens. */
const DATA_SCREENS = [
  { url: '/playlists', expectedText: /Half guard/ },
  { url: '/timer', expectedText: /Shark tank/ },
  { url: '/challenges', expectedText: /Armbar/ },
  { url: '/coach', expectedText: /Fund/ },
  { tabName: 'Lesson Plans', expectedText: /guard/i },
  { tabName: 'Trainers', expectedText: /Yuki Tanaka/ },
  { tabName: 'History', expectedText: /Ana Ribeiro/ },
  { url: '/journal', expectedText: /\d+ sessions? · / },
];

test.slow();

async function signInAndSync(pages, email) {
  for (const page of pages) {
    await signIn(page, email);
    await waitForBackup(page);
  }
}

/** Collects the records of every sync request and response of `page`. */
async function recordSyncTraffic(page) {
  const traffic = { sentRecords: [], receivedRecords: [] };
  await page.route('**/sync', async (route) => {
    const response = await route.fetch();
    traffic.sentRecords.push(...route.request().postDataJSON().records);
    traffic.receivedRecords.push(...(await response.json()).records);
    await route.fulfill({ response });
  });
  return traffic;
}

async function openScreen(page, { url, tabName }) {
  await (url ? page.goto(url) : pressTab(page, tabName));
  await page.getByRole('main').waitFor();
  await expect(page.getByRole('progressbar', { name: 'Loading', exact: true })).toHaveCount(0);
}

test('acceptance 12: device B restores every entity and a photo from device A', async ({
  page,
  otherPage,
}) => {
  const pages = [page, otherPage];
  const [{ sentRecords }, { receivedRecords }] = await Promise.all(pages.map(recordSyncTraffic));
  await page.goto('/settings?sample=20&coachWeeks=2');

  await signInAndSync(pages, generateEmail());

  expect(new Set(sentRecords.map(({ entity }) => entity))).toEqual(new Set(ENTITY_NAMES));
  // The server omits an empty `fieldUpdatedAt`.
  expect(receivedRecords.map((record) => ({ fieldUpdatedAt: {}, ...record }))).toEqual(sentRecords);
  await Promise.all(pages.map((device) => device.unrouteAll({ behavior: 'wait' })));
  for (const screen of DATA_SCREENS) {
    await Promise.all(pages.map((device) => openScreen(device, screen)));
    await expect(async () => {
      const [text, otherText] = await Promise.all(
        pages.map((device) => device.getByRole('main').innerText()),
      );
      expect(otherText).toMatch(screen.expectedText);
      expect(otherText).toBe(text);
    }).toPass({ timeout: 15_000 });
  }
  await expectDecodedPhoto(otherPage);
});

test('a session and its photo appear on another open device', async ({ page, otherPage }) => {
  await page.goto('/settings');
  await signInAndSync([page, otherPage], generateEmail());
  await otherPage.goto('/journal');
  await otherPage.getByText('No sessions yet').waitFor();
  await page.goto('/journal');

  await logSessionWithPhoto(page);

  await expectDecodedPhoto(otherPage);
});

test('deleting the account is reported on another open device', async ({ page, otherPage }) => {
  await page.goto('/settings');
  await signInAndSync([page, otherPage], generateEmail());

  await deleteAccount(page);

  await expect(otherPage.getByText('Your backup no longer exists', { exact: true })).toBeVisible();
});

test('the account screens are accessible on a small screen', async ({ page }) => {
  const email = generateEmail();
  const checkSheet = async (openLabel, confirmLabel) => {
    await pressButton(page, openLabel);
    await page.getByRole('button', { name: confirmLabel, exact: true }).hover();
    await expectAccessibleScreen(page);
  };
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/settings');
  await pressButton(page, 'Sign in');
  await getTextbox(page, 'Email').fill(email);
  await expectAccessibleScreen(page);

  await pressButton(page, 'Send code');
  await getTextbox(page, 'Six-digit code').waitFor();
  await expectAccessibleScreen(page);

  await getTextbox(page, 'Six-digit code').fill(await fetchDevCode(email));
  await waitForBackup(page);
  await page.reload();
  await waitForBackup(page);
  await expectAccessibleScreen(page);

  await checkSheet('Delete account and cloud data', 'Delete account');
  await pressButton(page, 'Cancel');
  await checkSheet('Sign out', 'Sign out now');
  await pressButton(page, 'Sign out now');

  await signIn(page, generateEmail());
  await page.getByText('Remove it first').waitFor();
  await expectAccessibleScreen(page);
  await checkSheet('Remove', 'Remove and sign in');
});
