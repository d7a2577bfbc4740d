import { expectAccessibleScreen } from './support/accessibility';
import { API_URL } from './support/environment';
import { test } from './support/fixtures';

// A URL and text that it shows. The spec of each feature checks its filled screens and its sheets.
const SCREENS = [
  ['/mobility', 'Strength and mobility'],
  ['/journal', 'No sessions yet'],
  ['/more', 'Backup is off'],
  ['/more?sample', 'week streak'],
  ['/no-such-screen', 'You rolled off the mat'],
  ['/coach', 'No classes yet'],
  ['/coach/plan/new', 'Planned date'],
  ['/coach/trainer/new', 'Save trainer'],
  ['/entry/new', 'Save session'],
  ['/playlists', 'No playlists yet'],
  ['/privacy', 'On your phone'],
  ['/settings', 'Backup is off'],
  ['/stats', 'Log a session to see stats'],
  ['/timer-run', 'No timer is running'],
];

test.use({ viewport: { width: 320, height: 568 } });

for (const [url, expectedText] of SCREENS) {
  test(`${url} is accessible on a small screen`, async ({ page }) => {
    await page.goto(url);
    await page.getByText(expectedText).first().waitFor();

    await expectAccessibleScreen(page);
  });
}

test('a failed load is accessible on a small screen', async ({ page }) => {
  await page.route(`${API_URL}/**`, (route) => route.abort('internetdisconnected'));
  await page.goto('/');
  await page.getByText('Couldn’t load videos').waitFor();

  await expectAccessibleScreen(page);
});
