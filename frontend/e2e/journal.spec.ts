import { expectAccessibleScreen } from './support/accessibility';
import { expect, test } from './support/fixtures';
import {
  addPhoto,
  getTextbox,
  logSession,
  pressButton,
  pressTab,
  selectOption,
} from './support/interactions';

const getEntryCards = (page) => page.getByRole('button', { name: /\d+ minutes,/ });

test('acceptance 1: a new entry replaces the empty state', async ({ page }) => {
  await page.goto('/');
  await pressTab(page, 'Journal');
  await expect(page.getByText('No sessions yet')).toBeVisible();

  await logSession(page, { category: 'No-Gi', durationMin: 60, partner: 'Sam' });

  await expect(getEntryCards(page)).toHaveAccessibleName(/^No-Gi Class, 60 minutes.*Sam$/);
});

test('acceptance 2: a duration of 0 blocks Save', async ({ page }) => {
  await page.goto('/entry/new');
  await selectOption(page, 'Gi');
  await getTextbox(page, 'Duration in minutes').fill('0');

  await pressButton(page, 'Save session');

  await expect(page.getByText('Duration must be 1–600 minutes')).toBeVisible();
});

test('acceptance 3: speech is inserted into the notes at the cursor', async ({ page, context }) => {
  await context.grantPermissions(['microphone']);
  await page.goto('/entry/new');
  await getTextbox(page, 'Notes').fill('Good rounds.');
  await page.keyboard.press('Home');

  await pressButton(page, 'Dictate notes');

  await expect(getTextbox(page, 'Notes')).toHaveValue(
    'Win the underhook first, then slide the knee to the mat. Good rounds.',
  );
});

test('acceptance 4: a denied microphone shows a tip and changes nothing', async ({
  page,
  context,
}) => {
  await context.grantPermissions([]);
  await page.goto('/entry/new');
  await getTextbox(page, 'Notes').fill('Good rounds.');

  await pressButton(page, 'Dictate notes');

  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  await expect(getTextbox(page, 'Notes')).toHaveValue('Good rounds.');
});

test('an entry persists across a restart', async ({ page }) => {
  await page.goto('/journal');
  await logSession(page, { category: 'Judo' });

  await page.reload();

  await expect(getEntryCards(page)).toHaveAccessibleName(/^Judo Class/);
});

test('a draft with a photo persists across a restart', async ({ page }) => {
  await page.goto('/entry/new');
  await addPhoto(page);

  await page.reload();
  await pressButton(page, 'View photo');

  await expect(page.getByRole('img', { name: 'Session photo' })).toBeVisible();
});

test('scrolling loads entries beyond the first page', async ({ page }) => {
  await page.clock.setFixedTime('2027-01-08T12:00:00');
  await page.goto('/journal?sample');
  await getEntryCards(page).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 700);
    await expect(page.getByText('August 2026')).toBeAttached({ timeout: 100 });
  }).toPass({ intervals: [0] });
});

test('a round’s outcome reaches the session page', async ({ page }) => {
  await page.goto('/journal');
  await logSession(page, { category: 'Gi', partner: 'Sam' });
  await getEntryCards(page).click();
  await pressButton(page, 'Edit session');

  await pressButton(page, 'Add round with Sam');
  await pressButton(page, 'Round 1 · Sam');
  await pressButton(page, 'Increase Triangle caught in');
  await pressButton(page, 'Done');
  await pressButton(page, 'Save session');
  await getEntryCards(page).click();

  await expect(page.getByRole('button', { name: '−1 Triangle', exact: true })).toBeVisible();
});

test('the list fills again after the only match of a search is deleted', async ({ page }) => {
  await page.goto('/journal?sample=20');
  await logSession(page, { category: 'Judo', partner: 'Helio' });
  await pressButton(page, 'Search journal');
  await page.getByRole('searchbox').fill('Helio');
  await page.getByText('1 session found').waitFor();
  await getEntryCards(page).click();
  await pressButton(page, 'Delete session');

  await pressButton(page, 'Show all sessions');

  await expect(getEntryCards(page).first()).toBeVisible();
});

test.describe('on a small screen', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test.beforeEach(async ({ page }) => {
    await page.goto('/journal?sample=20');
    await getEntryCards(page).first().waitFor();
  });

  test('the list is accessible', ({ page }) => expectAccessibleScreen(page));

  test('the session page and its photo are accessible', async ({ page }) => {
    await getEntryCards(page).nth(1).click();
    await page.getByRole('button', { name: 'Edit session' }).waitFor();
    await expectAccessibleScreen(page);

    await pressButton(page, 'View photo');
    await expectAccessibleScreen(page);
  });

  test('the form and its sheets are accessible', async ({ page }) => {
    await getEntryCards(page).nth(1).click();
    await pressButton(page, 'Edit session');
    await selectOption(page, 'Competition');
    await expectAccessibleScreen(page);

    for (const name of [/^Match 1/, 'Replace photo', 'Add technique']) {
      const closeButton = page
        .getByRole('dialog')
        .getByRole('button', { name: 'Close', exact: true });
      await page.getByRole('button', { name }).click();
      await closeButton.hover();
      await expectAccessibleScreen(page);
      await closeButton.click();
    }
  });
});
