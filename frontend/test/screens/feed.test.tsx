import { screen } from '@testing-library/react-native';
import { millisecondsInWeek } from 'date-fns/constants';

import { buildVideo, buildVideos } from '@test/builders/feed';
import {
  countListedVideos,
  createFeedDevice,
  listVideoTitles,
  pullToRefresh,
  renderFeedApp,
  scrollToEnd,
  toggleFollow,
} from '@test/feedDevice';
import {
  advanceTimers,
  pressButton,
  pressTab,
  selectOption,
  toggleCheckbox,
} from '@test/interactions';

const FOLLOW_PROMPT = 'Follow channels to fill this feed';

describe('Discover', () => {
  it.each([
    ['/', ['Knee cut basics', 'Armbar defence']],
    ['/mobility', ['Hip opener']],
  ])('lists the videos of the section at %s', async (url, expectedTitles) => {
    await renderFeedApp(url);

    expect(listVideoTitles()).toEqual(expectedTitles);
  });

  it('shows a duration badge only for a known duration', async () => {
    await renderFeedApp();

    expect(screen.getByText(/^\d+:\d\d$/)).toHaveTextContent('9:04');
  });

  it('shows the initials of a channel without an avatar', async () => {
    await renderFeedApp();

    expect(screen.getByText('GL', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('updates the age of a video while the app stays open', async () => {
    await renderFeedApp('/', { videos: [buildVideo()] });

    jest.setSystemTime(Date.now() + millisecondsInWeek);
    await advanceTimers(10_000);

    expect(screen.getByText(/1 week ago/)).toBeOnTheScreen();
  });

  it('loads the next 20 videos at the end of the list', async () => {
    await renderFeedApp('/', { videos: buildVideos(90) });
    const initialCount = countListedVideos();

    await scrollToEnd();

    expect(countListedVideos()).toBe(initialCount + 20);
  });

  it('shows a new video after a pull to refresh', async () => {
    const { feedApi } = await renderFeedApp();
    feedApi.videos = [buildVideo({ id: 'new', title: 'New upload' }), ...feedApi.videos];

    await pullToRefresh();

    expect(listVideoTitles()).toContain('New upload');
  });

  it('bypasses the HTTP cache on a pull to refresh', async () => {
    const { feedApi } = await renderFeedApp('/', { videos: buildVideos(45) });
    await scrollToEnd();
    feedApi.getFeedPage.mockClear();

    await pullToRefresh();

    expect(feedApi.getFeedPage.mock.calls[0]).toMatchObject([
      { cursor: undefined },
      { bypassesHttpCache: true },
    ]);
  });

  it('filters by a channel chip', async () => {
    await renderFeedApp();

    await selectOption('Mat Notes');

    expect(listVideoTitles()).toEqual(['Armbar defence']);
  });
});

describe('Following', () => {
  it('acceptance 6: shows the prompt until a followed channel has videos', async () => {
    await renderFeedApp();
    await toggleFollow('Open Mat');
    await pressTab('Following');
    expect(screen.getByText(FOLLOW_PROMPT)).toBeOnTheScreen();

    await pressButton('Browse channels');
    await toggleCheckbox('Follow Guard Lab');
    await pressButton('Back');

    expect(listVideoTitles()).toEqual(['Knee cut basics']);
  });

  it('makes no request without follows', async () => {
    const { feedApi } = await renderFeedApp();
    feedApi.getFeedPage.mockClear();

    await pressTab('Following');
    await pullToRefresh();

    expect(feedApi.getFeedPage).not.toHaveBeenCalled();
  });

  it('drops the videos of a selected channel when it is unfollowed', async () => {
    await renderFeedApp();
    await toggleFollow('Guard Lab');
    await pressTab('Following');
    await selectOption('Guard Lab');

    await toggleFollow('Guard Lab');

    expect(screen.getByText(FOLLOW_PROMPT)).toBeOnTheScreen();
  });

  it('keeps follows after a restart', async () => {
    const { launchApp } = await renderFeedApp();
    await toggleFollow('Mat Notes');

    await launchApp('/');
    await pressTab('Following');

    expect(listVideoTitles()).toEqual(['Armbar defence']);
  });
});

describe('Channels', () => {
  it('lists only the channels of the section that it was opened from', async () => {
    await renderFeedApp('/mobility');

    await pressButton('Channels');

    expect(screen.getByRole('checkbox')).toHaveAccessibleName('Follow Loose Hips');
  });

  it('loads the channels on Retry after a failure', async () => {
    const { feedApi, launchApp } = await createFeedDevice();
    feedApi.isReachable = false;
    await launchApp('/channels');

    feedApi.isReachable = true;
    await pressButton('Retry');

    expect(screen.getAllByRole('checkbox')).toHaveLength(3);
  });
});
