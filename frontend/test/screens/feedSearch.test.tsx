import { fireEvent, screen } from '@testing-library/react-native';
import { screen as routerScreen } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { buildVideo } from '@test/builders/feed';
import { buildEntry, buildTechnique } from '@test/builders/journal';
import { listVideoTitles, renderFeedApp, SEARCH_LABEL, toggleFollow } from '@test/feedDevice';
import {
  advanceTimers,
  enterText,
  flushAsyncWork,
  pressButton,
  pressElement,
  pressTab,
  selectOption,
} from '@test/interactions';

const spyOnOpenUrl = () => jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

it('sends one request for a burst of keystrokes', async () => {
  const { feedApi } = await renderFeedApp();
  feedApi.getFeedPage.mockClear();

  for (const text of ['b', 'bas', 'basic']) {
    fireEvent.changeText(screen.getByLabelText(SEARCH_LABEL), text);
    await advanceTimers(100);
  }
  await flushAsyncWork();

  expect(feedApi.getFeedPage.mock.calls.map(([{ q }]) => q)).toEqual([['basic']]);
});

it('repeats a search without results in one channel in all channels', async () => {
  await renderFeedApp();
  await selectOption('Guard Lab');
  await enterText(SEARCH_LABEL, 'armbar');

  await pressButton('Search all channels');

  expect(listVideoTitles()).toEqual(['Armbar defence']);
});

it('offers all videos for a channel that has none', async () => {
  await renderFeedApp();
  await selectOption('Open Mat');

  await pressButton('Show all videos');

  expect(listVideoTitles()).toHaveLength(2);
});

it('first suggests defences of a recently conceded submission', async () => {
  const techniques = [buildTechnique('Toe hold', { concededCount: 2 })];
  await renderFeedApp('/', { records: { journal_entry: [buildEntry({ techniques })] } });
  fireEvent(screen.getByLabelText(SEARCH_LABEL), 'focus');
  await flushAsyncWork();

  await pressElement(screen.getAllByRole('button', { name: /^Search for/ })[0]);

  expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue('Toe hold defence');
});

it.each([
  ['no results', 'bow & arrow', 'bow%20%26%20arrow%20bjj'],
  ['few results', 'armbar', 'armbar%20bjj'],
])('offers to search YouTube after %s', async (_name, searchText, expectedQuery) => {
  const openUrl = spyOnOpenUrl();
  await renderFeedApp();
  await enterText(SEARCH_LABEL, searchText);

  await pressButton('Search YouTube');

  expect(openUrl).toHaveBeenLastCalledWith(
    `https://www.youtube.com/results?search_query=${expectedQuery}`,
  );
});

it('links to the terms that using the feed accepts', async () => {
  const openUrl = spyOnOpenUrl();
  await renderFeedApp();

  await pressElement(screen.getByRole('link', { name: /you accept YouTube’s terms/ }));

  expect(openUrl).toHaveBeenLastCalledWith('https://www.youtube.com/t/terms');
});

describe('a search without results in Following', () => {
  beforeEach(async () => {
    await renderFeedApp();
    await toggleFollow('Guard Lab');
    await pressTab('Following');
    await enterText(SEARCH_LABEL, 'armbar');
  });

  it('says that nothing matches', () => {
    expect(screen.getByText('No videos match')).toBeOnTheScreen();
    expect(screen.queryByText(/Follow channels/)).toBeNull();
  });

  it('can be repeated in all channels', async () => {
    await pressButton('Search all channels');

    expect(listVideoTitles()).toEqual(['Armbar defence']);
  });
});

describe('a pasted link', () => {
  it('opens the video with its start time', async () => {
    await renderFeedApp();
    await enterText(SEARCH_LABEL, 'Try this https://youtu.be/aB3_x-9QzL0?t=1m30s');

    await pressButton('Open this video, Starts at 1:30');

    expect(routerScreen).toHavePathnameWithParams('/video/aB3_x-9QzL0?startSec=90');
  });

  it('gets a message if it is not a YouTube video', async () => {
    await renderFeedApp();

    await enterText(SEARCH_LABEL, 'https://example.com/armbar');

    expect(screen.getByText(/^That isn’t a link to a YouTube video/)).toBeOnTheScreen();
  });

  it.each([
    'See you at six https://youtu.be/aB3_x-9QzL0',
    'youtube.com/playlist?list=PL123',
    'Our rolls https://example.com/private?key=abc',
  ])('in %j is not sent to the server', async (searchText) => {
    const { feedApi } = await renderFeedApp();
    feedApi.getFeedPage.mockClear();

    await enterText(SEARCH_LABEL, searchText);

    expect(feedApi.getFeedPage).not.toHaveBeenCalled();
  });
});

it.each([
  ['/videos?technique=Armbar', ['Juji gatame', 'Arm bar escapes']],
  ['/videos?technique=Armbar&intent=defences', ['Arm bar escapes']],
])('lists the matching videos at %s', async (url, expectedTitles) => {
  const titles = ['Juji gatame', 'Arm bar escapes', 'Triangle escapes'];

  await renderFeedApp(url, { videos: titles.map((title) => buildVideo({ id: title, title })) });

  expect(listVideoTitles()).toEqual(expectedTitles);
});
