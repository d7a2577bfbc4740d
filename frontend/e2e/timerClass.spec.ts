import { expectAccessibleScreen } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { getTextbox, pressButton } from './support/interactions';

test.use({ viewport: { width: 320, height: 568 } });

test.beforeEach(async ({ page }) => {
  await page.clock.install();
  await page.goto('/coach/plan/new');
  await getTextbox(page, 'Title').fill('Winning the underhook');
  await getTextbox(page, 'Plan').fill('Frame, then attack the kimura.');
  await pressButton(page, 'Standard class');
});

test('the blocks and their sheet are accessible', async ({ page }) => {
  await expectAccessibleScreen(page);

  await pressButton(page, /^Edit Drills/);
  // A trial click waits for the opening animation.
  await page.getByRole('button', { name: 'Save block' }).click({ trial: true });
  await expectAccessibleScreen(page);
});

test.describe('a class run', () => {
  test.beforeEach(async ({ page }) => {
    await pressButton(page, 'Save lesson plan');
    await pressButton(page, 'Open');
    await pressButton(page, 'Run class');
    await page.clock.fastForward('26:00');
    await page.getByRole('heading', { name: 'Positional rounds' }).waitFor();
  });

  test('is accessible with its lesson collapsed and expanded', async ({ page }) => {
    await expectAccessibleScreen(page);

    await pressButton(page, 'Read the lesson');
    await expectAccessibleScreen(page);
  });

  test('has an accessible summary', async ({ page }) => {
    await pressButton(page, 'Finish');

    await expect(page.getByRole('button', { name: 'Log this session' })).toBeVisible();
    await expectAccessibleScreen(page);
  });
});
