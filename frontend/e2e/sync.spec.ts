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
import { getTextbox, pressButton } from './support/interactions';

test.slow();

async function signInAndSync(pages, email) {
  for (const page of pages) {
    await signIn(page, email);
    await waitForBackup(page);
  }
}

test('a session and its photo appear on another open phone', async ({ page, otherPage }) => {
  await page.goto('/settings');
  await signInAndSync([page, otherPage], generateEmail());
  await otherPage.goto('/journal');
  await otherPage.getByText('No sessions yet').waitFor();
  await page.goto('/journal');

  await logSessionWithPhoto(page);

  await expectDecodedPhoto(otherPage);
});

test('deleting the account stops backup on another open phone', async ({ page, otherPage }) => {
  await page.goto('/settings');
  await signInAndSync([page, otherPage], generateEmail());

  await deleteAccount(page);

  await expect(otherPage.getByText('Backup has stopped', { exact: true })).toBeVisible();
});

test('the account screens are accessible on a small phone', async ({ page }) => {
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
