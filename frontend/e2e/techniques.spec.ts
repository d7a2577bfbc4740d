import { expectAccessibleScreen } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { getTextbox, pressButton, selectOption } from './support/interactions';

async function renameTechnique(page, newName) {
  await pressButton(page, 'Technique options');
  await pressButton(page, 'Rename or merge');
  await getTextbox(page, 'Name').fill(newName);
  await pressButton(page, 'Rename');
  await page.getByRole('heading', { name: newName }).waitFor();
}

test('plain notes fill a technique page', async ({ page }) => {
  await page.goto('/journal');
  await pressButton(page, 'Add session');
  await selectOption(page, 'No-Gi');
  await getTextbox(page, 'Notes').fill('Worked the knee slice from half guard.');
  await pressButton(page, 'Save session');

  await pressButton(page, 'Techniques');
  await pressButton(page, /^Knee cut,/);

  await expect(page.getByRole('button', { name: 'Sessions: 1' })).toBeVisible();
});

test('a renamed technique keeps its key details', async ({ page }) => {
  await page.goto('/technique?name=Houdini&sample=20');

  await renameTechnique(page, 'Vanish');

  await expect(page.getByText('Shoulder under first.')).toBeVisible();
});

test('search works after a rename has removed its only match', async ({ page }) => {
  await page.goto('/techniques?sample=20');
  await page.getByRole('searchbox').fill('Houdini');
  await pressButton(page, /^Houdini,/);
  await renameTechnique(page, 'Vanish');
  await pressButton(page, 'Back');

  await page.getByRole('searchbox').fill('Vanish');

  await expect(page.getByRole('button', { name: /^Vanish,/ })).toBeVisible();
});

test.describe('accessibility on a small screen', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('the list', async ({ page }) => {
    await page.goto('/techniques?sample=60');
    await page.getByRole('button', { name: /^Knee cut,/ }).waitFor();

    await expectAccessibleScreen(page);
  });

  test('a technique page', async ({ page }) => {
    await page.goto('/technique?name=Triangle&sample=60');
    await page.getByText('From your journal').waitFor();

    await expectAccessibleScreen(page);
  });

  test('the key details sheet', async ({ page }) => {
    await page.goto('/technique?name=Triangle');
    await pressButton(page, 'Add your key details');
    await expect(getTextbox(page, 'Key details')).toBeFocused();

    await expectAccessibleScreen(page);
  });

  test('the rename sheet', async ({ page }) => {
    await page.goto('/technique?name=Lazy kimura');
    await pressButton(page, 'Technique options');
    await pressButton(page, 'Rename or merge');
    await expect(getTextbox(page, 'Name')).toBeFocused();

    await expectAccessibleScreen(page);
  });
});
