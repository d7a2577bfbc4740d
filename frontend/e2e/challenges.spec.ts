import { expectAccessibleScreen } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { getTextbox, pressButton, pressTab, selectOption } from './support/interactions';

const getStatusBadge = (page, label) =>
  page.getByText(label, { exact: true }).filter({ visible: true });

/** Starts 3 armbars in 7 days from the More tab and waits for the challenge's screen. */
async function startCustomChallenge(page) {
  await page.goto('/more');
  await pressButton(page, /^Challenges/);
  await pressButton(page, 'Choose a challenge');
  await pressTab(page, 'Your own');
  await pressButton(page, /^Technique:/);
  await pressButton(page, 'Armbar');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await getTextbox(page, 'Target').fill('3');
  await getTextbox(page, 'Days').fill('7');
  await pressButton(page, 'Start challenge');
  await getStatusBadge(page, 'Active').waitFor();
}

test('acceptance 9: three presses of +1 complete a target of 3 in 7 days', async ({ page }) => {
  await startCustomChallenge(page);

  await pressButton(page, '+1');
  await pressButton(page, '+1');
  await pressButton(page, '+1');

  await expect(getStatusBadge(page, 'Completed')).toBeVisible();
});

test('one −1 undoes a completion by a burst of presses', async ({ page }) => {
  await startCustomChallenge(page);
  await page.getByRole('button', { name: '+1' }).click({ clickCount: 6 });
  await page.getByText('Challenge complete').waitFor();

  await pressButton(page, '−1');

  await expect(page.getByRole('status', { name: '2 of 3' })).toBeVisible();
});

test('a session logged in the journal completes the challenge', async ({ page }) => {
  await startCustomChallenge(page);
  await page.goto('/journal');

  await pressButton(page, 'Add session');
  await selectOption(page.getByRole('radiogroup', { name: 'Category', exact: true }), 'Gi');
  await pressButton(page, 'Add technique');
  await pressButton(page, 'Armbar');
  for (let index = 0; index < 3; index += 1) await pressButton(page, 'Increase Armbar landed');
  await pressButton(page, 'Save session');
  await pressTab(page, 'More');

  await expect(page.getByText('Armbar 3/3 · Completed')).toBeVisible();
});

test('the list scrolls to the oldest of several pages', async ({ page }) => {
  await page.clock.setFixedTime('2027-01-08T12:00:00');
  await page.goto('/challenges?sample&challenges=30');
  await page.getByText('In progress').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 800);
    await expect(page.getByText('Feb 19 – Mar 21, 2026')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0], timeout: 30_000 });
});

test.describe('on a small screen', () => {
  test.use({ viewport: { width: 320, height: 568 }, contextOptions: { reducedMotion: 'reduce' } });

  async function openAndCheckAccessibility(page, buttonName, expectedText) {
    await pressButton(page, buttonName);
    await page.getByText(expectedText).waitFor();
    await expectAccessibleScreen(page);
  }

  test('the screens that start a challenge are accessible', async ({ page }) => {
    await page.goto('/more');

    await openAndCheckAccessibility(page, /^Challenges/, 'No challenges yet');
    await openAndCheckAccessibility(page, 'New challenge', 'Beginner');
    await openAndCheckAccessibility(page, /^First taps/, 'Pinch your knees');
    await openAndCheckAccessibility(page, 'Change the numbers', 'Target');
    await openAndCheckAccessibility(page, 'Start challenge', 'None landed yet');
  });

  test('an active challenge and its sheets are accessible', async ({ page }) => {
    await page.goto('/more?sample');

    await openAndCheckAccessibility(page, /^Challenges/, 'In progress');
    await openAndCheckAccessibility(page, /^Rear naked choke/, 'from journal');
    await openAndCheckAccessibility(page, 'Challenge options', 'Share progress');
    await openAndCheckAccessibility(page, 'Abandon challenge', 'Keep going');
  });

  test('a completed challenge and its sheets are accessible', async ({ page }) => {
    await page.goto('/challenges?sample');

    await openAndCheckAccessibility(page, /^Americana/, 'from journal');
    await openAndCheckAccessibility(page, 'Restart', 'Restart as a new challenge?');
    await pressButton(page, 'Cancel');
    await pressButton(page, 'Challenge options');
    await openAndCheckAccessibility(page, 'Delete challenge', 'Delete this challenge?');
  });
});
