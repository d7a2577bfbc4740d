import { expectAccessibleScreen } from './support/accessibility';
import { API_URL } from './support/environment';
import {
  getCard,
  getSearchField,
  OFFLINE_BANNER,
  OLDEST_TITLE,
  openCachedFeed,
} from './support/feed';
import { expect, test } from './support/fixtures';
import { pressButton, pressTab, selectOption } from './support/interactions';

const NEWEST_TITLE = 'Knee cut: three details that stop the underhook';

const toggleFollow = (page, name) => page.getByRole('checkbox', { name: `Follow ${name}` }).click();

async function scrollToOldestVideo(page) {
  await getCard(page, NEWEST_TITLE).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(getCard(page, OLDEST_TITLE)).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
}

test('Discover pages through the server, 20 videos at a time', async ({ page }) => {
  const pageSizes = [];
  page.on('response', async (response) => {
    if (response.url().includes('limit=20')) pageSizes.push((await response.json()).items.length);
  });
  await page.goto('/');

  await scrollToOldestVideo(page);

  expect(pageSizes).toEqual([20, 20, 20, 7]);
});

test('search and a channel chip narrow the feed together', async ({ page }) => {
  await page.goto('/');

  await getSearchField(page).fill('ARMBAR');
  await expect(getCard(page)).toHaveCount(3);
  await selectOption(page, 'Guard Lab');

  await expect(getCard(page)).toHaveText([/Armbar from closed guard/]);
});

test('acceptance 6: Following shows the prompt until a channel has videos', async ({ page }) => {
  await page.goto('/');
  await pressButton(page, 'Channels');
  await toggleFollow(page, 'Open Mat Diaries');
  await pressButton(page, 'Back');
  await pressTab(page, 'Following');
  await expect(page.getByText('Follow channels to fill this feed')).toBeVisible();

  await pressButton(page, 'Browse channels');
  await toggleFollow(page, 'Pressure Club');
  await pressButton(page, 'Back');

  await expect(getCard(page, 'The armbar from mount')).toBeVisible();
  await expect(getCard(page).filter({ hasNotText: 'Pressure Club' })).toHaveCount(0);
});

test('acceptance 11: cached videos show with a banner while offline', async ({ page }) => {
  await openCachedFeed(page);
  // The preview itself comes from the network, so only the server's requests are blocked.
  await page.route(`${API_URL}/**`, (route) => route.abort('internetdisconnected'));

  for (let launchIndex = 0; launchIndex < 2; launchIndex += 1) {
    await page.reload();
    await expect(page.getByText(OFFLINE_BANNER)).toBeVisible();
    await expect(getCard(page, NEWEST_TITLE)).toBeVisible();
  }
});

test('the banner follows the connection', async ({ page, context }) => {
  await openCachedFeed(page);

  await context.setOffline(true);
  await expect(page.getByText(OFFLINE_BANNER)).toBeVisible();

  await context.setOffline(false);
  await expect(page.getByText(OFFLINE_BANNER)).toBeHidden();
});

test('the feed and its thumbnails recover without input', async ({ page }) => {
  await openCachedFeed(page);
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.reload();
  await expect(page.getByText(OFFLINE_BANNER)).toBeVisible();
  const thumbnail = getCard(page, NEWEST_TITLE).locator('img').first();
  // expo-image removes an image that fails to load.
  await expect(thumbnail).toHaveCount(0);

  await page.unrouteAll();

  await expect(page.getByText(OFFLINE_BANNER)).toBeHidden();
  await expect.poll(() => thumbnail.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
});

test('reconnecting keeps the scroll offset and resumes paging', async ({ page, context }) => {
  await openCachedFeed(page);
  await context.setOffline(true);
  await scrollToOldestVideo(page);

  await context.setOffline(false);

  await expect(page.getByText('That’s every video')).toBeVisible();
  await expect(getCard(page, OLDEST_TITLE)).toBeInViewport();
});

test('a web page in place of the feed counts as offline', async ({ page }) => {
  await openCachedFeed(page);
  await page.route(`${API_URL}/**`, (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Gym Wi-Fi</h1>' }),
  );

  await page.reload();

  await expect(page.getByText(OFFLINE_BANNER)).toBeVisible();
});

test('the feed screens are accessible on a small screen', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/');
  await getSearchField(page).focus();
  await expectAccessibleScreen(page);

  await getCard(page, NEWEST_TITLE).click();
  await page.getByText('More from Guard Lab').waitFor();
  await expectAccessibleScreen(page);

  await pressButton(page, 'Back');
  await pressTab(page, 'Following');
  await expectAccessibleScreen(page);

  await pressButton(page, 'Channels');
  await toggleFollow(page, 'Guard Lab');
  await expectAccessibleScreen(page);
});
