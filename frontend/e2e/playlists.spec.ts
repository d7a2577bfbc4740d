import { expectAccessibleScreen } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { getButton, getTextbox, pressButton, pressTab } from './support/interactions';

const MENU_LABEL_PREFIX = 'Options for ';
const GESTURE_STEP_COUNT = 20;
// From the centre of a row's menu button to the centre of the drag handle beside it.
const HANDLE_OFFSET_PX = 44;

const getMenuButton = (page, rowName = '') => getButton(page, MENU_LABEL_PREFIX + rowName);

async function listRowNames(page) {
  const labels = await getMenuButton(page).evaluateAll((buttons) =>
    buttons.map(({ ariaLabel }) => ariaLabel),
  );
  return labels.map((label) => label.slice(MENU_LABEL_PREFIX.length));
}

function expectFirstRows(page, expectedNames) {
  return expect
    .poll(async () => (await listRowNames(page)).slice(0, expectedNames.length))
    .toEqual(expectedNames);
}

async function getMenuButtonCenter(page, rowName) {
  await getMenuButton(page, rowName).hover();
  const { x, y, width, height } = await getMenuButton(page, rowName).boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Moves the pressed pointer one step per animation frame. */
async function dragPointer(page, start, { deltaX = 0, deltaY = 0 }) {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  for (let step = 1; step <= GESTURE_STEP_COUNT; step += 1) {
    const progress = step / GESTURE_STEP_COUNT;
    await page.mouse.move(start.x + deltaX * progress, start.y + deltaY * progress);
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await page.mouse.up();
}

async function dragRow(page, rowName, targetRowName) {
  const target = await getMenuButtonCenter(page, targetRowName);
  const { x, y } = await getMenuButtonCenter(page, rowName);
  await dragPointer(page, { x: x + HANDLE_OFFSET_PX, y }, { deltaY: target.y - y });
}

async function swipeRow(page, rowName) {
  const { x, y } = await getMenuButtonCenter(page, rowName);
  await dragPointer(page, { x: x - 30, y }, { deltaX: -190 });
}

test('acceptance 7: a playlist is created, filled, pinned and deleted', async ({ page }) => {
  await page.goto('/playlists');
  await expect(page.getByText('No playlists yet')).toBeVisible();
  for (const name of ['Guard', 'Mount']) {
    await pressButton(page, 'New playlist');
    await getTextbox(page, 'Name').fill(name);
    await pressButton(page, 'Create playlist');
  }
  await pressButton(page, 'Back');
  await getButton(page, 'Watch Knee cut').click();
  await pressButton(page, 'Add to playlist');
  await page.getByRole('checkbox', { name: 'Guard', exact: true }).click();
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await pressTab(page, 'More');
  await pressButton(page, 'Playlists, 2 playlists · 1 video');
  await expectFirstRows(page, ['Mount', 'Guard']);

  await swipeRow(page, 'Guard');
  await pressButton(page, 'Pin');
  await expectFirstRows(page, ['Guard', 'Mount']);
  await expect(getButton(page, 'Guard, pinned, 1 video')).toBeEnabled();

  await swipeRow(page, 'Guard');
  await pressButton(page, 'Delete');
  await pressButton(page, 'Delete playlist');
  await expectFirstRows(page, ['Mount']);
  await page.reload();
  await expect.poll(() => listRowNames(page)).toEqual(['Mount']);
});

test('a dragged playlist keeps its position after a restart', async ({ page }) => {
  const expectedNames = ['Half guard', 'Armbars', 'Back attacks'];
  await page.goto('/playlists?sample');

  await dragRow(page, 'Armbars', 'Back attacks');

  await expect(getButton(page, 'Armbars, pinned')).toBeVisible();
  await page.reload();
  await expectFirstRows(page, expectedNames);
});

test('a swipe closes the row that was open before', async ({ page }) => {
  await page.goto('/playlists?sample');
  await swipeRow(page, 'Half guard');
  await expect(getButton(page, 'Unpin')).toBeVisible();

  await swipeRow(page, 'Armbars');

  await expect(getButton(page, 'Unpin')).toBeHidden();
});

test('a menu closes the row that was open before', async ({ page }) => {
  await page.goto('/playlists?sample');
  await swipeRow(page, 'Half guard');
  await expect(page.getByText('Unpin')).toBeVisible();

  await getMenuButton(page, 'Armbars').click();

  await expect(page.getByText('Unpin')).toBeHidden();
});

test('a tap on a drag handle leaves the list usable', async ({ page }) => {
  await page.goto('/playlists?sample');

  await page.getByTestId('drag-handle').first().click();
  await getButton(page, 'Armbars, 3 videos').click();

  await expect(page.getByRole('heading', { name: 'Armbars' })).toBeVisible();
});

test.describe('a playlist of 500 videos', () => {
  test.beforeEach(async ({ page }) => {
    await page.goto('/playlists?sample&playlists=200&playlistVideos=500');
    await getButton(page, 'Watch later, pinned').click();
    await getButton(page, 'Watch 3. ').waitFor();
  });

  test('keeps a dragged order after a restart', async ({ page }) => {
    const [first, second, third] = await listRowNames(page);

    await dragRow(page, first, third);

    await expectFirstRows(page, [second, third, first]);
    // The menu's actions derive from the stored order, so this waits for the commit.
    await getMenuButton(page, first).click();
    await expect(getButton(page, 'Move to top')).toBeVisible();
    await page.reload();
    await expectFirstRows(page, [second, third, first]);
  });

  test('keeps a swiped video removed after a restart', async ({ page }) => {
    const [first, second, third] = await listRowNames(page);

    await swipeRow(page, second);
    await pressButton(page, 'Remove');

    await expect(page.getByRole('heading', { name: '499 videos' })).toBeVisible();
    await page.reload();
    await expectFirstRows(page, [first, third]);
  });
});

test.describe('on a small screen', () => {
  const PLAYLIST = 'Half guard, pinned';
  const VIDEO = 'Watch Half guard knee shield';
  const VIDEO_MENU = 'Options for Half guard knee shield';
  // A view, the buttons that open it, and a button that it shows.
  const VIEWS = [
    ['the playlist form', ['New playlist'], 'Create playlist'],
    ['the link form', ['Add link'], 'Choose playlist'],
    ['a playlist', [PLAYLIST], 'Share playlist'],
    ['the notes form', [PLAYLIST, 'Edit notes'], 'Save notes'],
    ['the playlist menu', [PLAYLIST, 'Playlist options'], /^Delete$/],
    ['the deletion prompt', [PLAYLIST, 'Playlist options', /^Delete$/], 'Delete playlist'],
    ['the video menu', [PLAYLIST, VIDEO_MENU], 'Move down'],
    ['the clip form', [PLAYLIST, VIDEO_MENU, 'Note and clip'], /^Save$/],
    ['a saved video', [PLAYLIST, VIDEO], 'Start here'],
    ['the playlist checklist', [PLAYLIST, VIDEO, 'In 1 playlist'], 'New playlist'],
  ];

  test.beforeEach(async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await page.goto('/playlists?sample');
  });

  test('the swipe actions are accessible', async ({ page }) => {
    await swipeRow(page, 'Half guard');

    await expectAccessibleScreen(page);
  });

  for (const [viewName, buttonNames, expectedButtonName] of VIEWS) {
    test(`${viewName} is accessible`, async ({ page }) => {
      for (const buttonName of buttonNames) await getButton(page, buttonName).click();
      await getButton(page, expectedButtonName).hover();

      await expectAccessibleScreen(page);
    });
  }
});
