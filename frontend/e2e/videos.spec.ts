import { expectAccessibleScreen } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { getButton, getTextbox, pressButton } from './support/interactions';

const MESSAGE = 'Try this https://youtu.be/aB3_x-9QzL0?t=90';

async function openPlaylist(page) {
  await page.goto('/playlists?sample');
  await getButton(page, 'Half guard, pinned').click();
}

async function addLink(page) {
  await pressButton(page, 'Add link');
  await getTextbox(page, 'YouTube link').fill(MESSAGE);
  await pressButton(page, 'Add video');
}

test('a saved link plays from its start time', async ({ page }) => {
  await openPlaylist(page);
  await addLink(page);

  await getButton(page, 'Watch Dogfight sweeps').click();
  await pressButton(page, 'Play video');

  await expect(page.getByText(/^Playing at 1:3\d$/)).toBeVisible();
});

test('a playlist continues with the next clip', async ({ page }) => {
  await openPlaylist(page);
  await getButton(page, 'Options for Half guard knee shield').click();
  await getButton(page, 'Note and clip').click();
  await getTextbox(page, 'End minute').fill('2');
  await getTextbox(page, 'End second').fill('32');
  await pressButton(page, 'Save');

  await pressButton(page, 'Play all');

  await expect(page.getByRole('heading', { name: 'Wrestling up from half guard' })).toBeVisible();
  await expect(page.getByText(/^Playing at 1:0\d$/)).toBeVisible();
});

test('the sheet of a shared link is accessible on a small screen', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });

  await page.goto(`/playlists?share=${encodeURIComponent(MESSAGE)}`);
  await page.getByText('Dogfight sweeps from half guard').hover();

  await expectAccessibleScreen(page);
});
