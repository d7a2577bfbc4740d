export const OLDEST_TITLE = 'RNC defense: two hands on one';
export const OFFLINE_BANNER = 'Offline – showing saved feed';

export const getCard = (page, title = '') => page.getByRole('button', { name: `Watch ${title}` });
export const getSearchField = (page) => page.getByRole('searchbox');

export async function openCachedFeed(page) {
  await page.goto('/');
  await page.waitForFunction((title) => localStorage.feedCache?.includes(title), OLDEST_TITLE);
}
