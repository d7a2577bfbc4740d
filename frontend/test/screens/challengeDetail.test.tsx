import { act, fireEvent, screen } from '@testing-library/react-native';
import { screen as routerScreen } from 'expo-router/testing-library';

import { deleteChallenge } from '@/db/challenges/challengeMutations';
import * as databaseModule from '@/db/database';
import { buildChallengeRecords, buildLandedEntry, CHALLENGE_ID } from '@test/builders/challenges';
import { advanceTimers, flushAsyncWork, pressButton, pressElement } from '@test/interactions';
import { renderApp } from '@test/testDevice';

const CHALLENGE_URL = `/challenges/${CHALLENGE_ID}`;

const renderChallenge = (overrides, now) =>
  renderApp(CHALLENGE_URL, { records: buildChallengeRecords(overrides), now });

it('counts each of several rapid presses', async () => {
  await renderChallenge({ targetCount: 10 });

  const button = screen.getByRole('button', { name: '+1' });
  for (let index = 0; index < 6; index += 1) fireEvent.press(button);
  await flushAsyncWork();

  expect(screen.getByLabelText('6 of 10')).toBeOnTheScreen();
});

it('disables −1 while only the journal counts', async () => {
  await renderChallenge({ entries: [buildLandedEntry('2027-01-05', 2)] });

  expect(screen.getByRole('button', { name: '−1' })).toBeDisabled();
});

it('becomes active again when the final +1 is undone', async () => {
  await renderChallenge({ deltas: [1, 1, 1] });

  await pressButton('−1');

  expect(screen.getByText('Active')).toBeOnTheScreen();
});

it('has no count buttons once it has expired', async () => {
  await renderChallenge({ days: 1, deltas: [1] });

  expect(screen.getByText('Expired')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^[+−]1$/ })).toBeNull();
});

it('expires at midnight without a restart', async () => {
  await renderChallenge({}, new Date(2027, 0, 11, 23, 59, 30));
  expect(screen.getByText('Active')).toBeOnTheScreen();

  await advanceTimers(60_000);

  expect(screen.getByText('Expired')).toBeOnTheScreen();
});

describe('a session opened from the log', () => {
  beforeEach(async () => {
    await renderChallenge({ entries: [buildLandedEntry('2027-01-07', 1)] });
    await pressElement(screen.getByRole('link', { name: /Gi class/ }));
  });

  it('updates the count when edited', async () => {
    await pressButton('Edit session');
    await pressButton('Increase Armbar landed');
    await pressButton('Save session');

    expect(screen.getByLabelText('2 of 3')).toBeOnTheScreen();
  });

  it('updates the count when deleted', async () => {
    await pressButton('Delete session');

    expect(screen.getByLabelText('0 of 3')).toBeOnTheScreen();
  });
});

it('opens the page of the technique', async () => {
  await renderChallenge();

  await pressButton('Open Armbar technique');

  expect(routerScreen).toHavePathnameWithParams('/technique?name=Armbar');
});

it('opens the feed searched for the technique', async () => {
  await renderChallenge();

  await pressButton('Find Armbar videos');

  expect(routerScreen).toHavePathnameWithParams('/videos?technique=Armbar');
});

it('shares the progress as text', async () => {
  const { services } = await renderChallenge({ deltas: [1, 1] });

  await pressButton('Challenge options');
  await pressButton('Share progress');

  expect(services.documentAccess.shareText).toHaveBeenCalledWith(
    'My Underhook challenge: 3 submissions in 7 days\nArmbar 2/3 · 3 days left · 1 ahead of pace',
  );
});

it('reports a +1 that could not be saved', async () => {
  const { connection } = await renderChallenge();
  connection.failurePattern = /insert into "challenge_log"/;

  await pressButton('+1');

  expect(screen.getByText(/^Couldn’t save that/)).toBeOnTheScreen();
});

it('reports a deletion that is committed while the screen is open', async () => {
  // Only the instance that the app opened notifies its queries, and sync writes through that one.
  const openDatabaseSpy = jest.spyOn(databaseModule, 'openDatabase');
  await renderChallenge();
  const appDatabase = await openDatabaseSpy.mock.results.at(-1).value;

  await act(() =>
    appDatabase.runTransaction((transaction) => deleteChallenge(transaction, CHALLENGE_ID)),
  );
  await flushAsyncWork();

  expect(screen.getByText('This challenge was deleted')).toBeOnTheScreen();
});

it('recovers from a failed read with Retry', async () => {
  const device = await renderChallenge();
  device.connection.failurePattern = /from "challenge_log"/;
  await device.launchApp(CHALLENGE_URL);
  expect(screen.getByText('Couldn’t open this challenge')).toBeOnTheScreen();

  device.connection.failurePattern = null;
  await pressButton('Retry');

  expect(screen.getByLabelText('0 of 3')).toBeOnTheScreen();
});
