import { expectAccessibleScreen } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { pressButton, selectOption } from './support/interactions';

test('a promotion persists across a restart', async ({ page }) => {
  await page.goto('/belt');
  await pressButton(page, 'Add your belt');
  await selectOption(page, 'Blue');
  await pressButton(page, 'Save promotion');
  await page.getByText('Lifetime').waitFor();

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Blue belt' })).toBeVisible();
});

test.describe('on a small screen', () => {
  test.use({ viewport: { width: 320, height: 568 }, contextOptions: { reducedMotion: 'reduce' } });

  // A title, a URL, and the buttons to press in turn, each with the text that it shows.
  const FLOWS = [
    [
      'the empty page and the break form',
      '/more',
      [
        [/^Belt/, 'What belt are you?'],
        ['Add a break', 'Until my next session'],
      ],
    ],
    [
      'the page and a promotion',
      '/more?sample',
      [
        [/^Belt/, 'Your story'],
        [/^Blue belt/, 'With no stripes'],
        ['Edit promotion', 'Save promotion'],
      ],
    ],
    [
      'the menu and the mat time form',
      '/belt',
      [
        ['Add to your story', 'Earlier mat time'],
        ['Earlier mat time', 'Save mat time'],
      ],
    ],
  ];

  for (const [title, url, steps] of FLOWS) {
    test(`${title} are accessible`, async ({ page }) => {
      await page.goto(url);

      for (const [buttonName, expectedText] of steps) {
        await pressButton(page, buttonName);
        await page.getByText(expectedText).waitFor();
        await expectAccessibleScreen(page);
      }
    });
  }
});
