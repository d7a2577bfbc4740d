import { expectAccessibleScreen } from './support/accessibility';
import { API_URL } from './support/environment';
import { getCard, getSearchField, openCachedFeed } from './support/feed';
import { expect, test } from './support/fixtures';
import { pressButton } from './support/interactions';

const EXPECTED_TITLES_BY_SEARCH_TEXT = {
  darce: "D'Arce or anaconda?",
  nogi: 'High elbow guillotine',
  'half-guard': 'Half guard knee shield',
  heelhook: 'Inside heel hook',
  armbars: 'Armbar from closed guard',
  RNC: 'Rear naked choke',
  'knee slice': 'Knee cut',
  'D’Arce choke': "D'Arce or anaconda?",
  'darce defence': 'Escaping the Brabo choke',
  'mata leão': 'RNC defense',
  'Toe hold defence': 'Toe hold: mechanics and common counters',
};

/** Returns the labels of the cards for each search. `footerText` shows that a list is complete. */
async function collectSearchResults(page, footerText) {
  const results = {};
  for (const [searchText, expectedTitle] of Object.entries(EXPECTED_TITLES_BY_SEARCH_TEXT)) {
    await getSearchField(page).fill(searchText);
    await expect(page.getByText(footerText)).toBeVisible();
    await expect(getCard(page, expectedTitle)).toBeVisible();
    results[searchText] = await getCard(page).evaluateAll((cards) =>
      cards.map(({ ariaLabel }) => ariaLabel).sort(),
    );
  }
  return results;
}

test('spellings and aliases find the same videos online and offline', async ({ page }) => {
  // Tall enough for the virtualised list to render every result.
  await page.setViewportSize({ width: 320, height: 3600 });
  await openCachedFeed(page);
  // A search updates the cache, which would hide a video that only the offline matcher finds.
  const feedCache = await page.evaluate(() => localStorage.feedCache);
  const onlineResults = await collectSearchResults(page, 'That’s every video');

  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.evaluate((json) => localStorage.setItem('feedCache', json), feedCache);
  await page.reload();

  expect(await collectSearchResults(page, 'That’s every saved video')).toEqual(onlineResults);
});

test('Find videos in Stats opens defences, and Back returns to Stats', async ({ page }) => {
  await page.goto('/journal?sample');
  await pressButton(page, 'Stats');

  await pressButton(page, 'Find videos');
  await expect(page.getByRole('heading', { name: /defences$/ })).toBeVisible();
  await pressButton(page, 'Back');

  await expect(page).toHaveURL(/\/stats/);
});

test('a link at the end of a long message opens with its start time', async ({ page }) => {
  await page.goto('/');
  await getSearchField(page).fill(`${'Watch this. '.repeat(30)}https://youtu.be/aB3_x-9QzL0?t=90`);

  await page.getByRole('button', { name: 'Open this video' }).click();

  await expect(page).toHaveURL('/video/aB3_x-9QzL0?startSec=90');
});

test('the videos of a technique are accessible on a small screen', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });

  for (const technique of ['Armbar', 'Twister']) {
    await page.goto(`/videos?technique=${technique}&intent=defences`);
    await page.getByRole('button', { name: 'Search YouTube' }).waitFor();
    await expectAccessibleScreen(page);
  }
});
