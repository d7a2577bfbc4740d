import { screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';

import { CELEBRATION_DURATION_MS } from '@/hooks/challenges/useCelebration';
import { buildChallengeRecords, buildLandedEntry, CHALLENGE_ID } from '@test/builders/challenges';
import { advanceTimers, pressButton, pressElement } from '@test/interactions';
import { renderApp } from '@test/testDevice';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
}));

const CHALLENGE_URL = `/challenges/${CHALLENGE_ID}`;

const queryCelebration = () => screen.queryByText(/^Challenge complete/);

async function completeWithButton() {
  await renderApp(CHALLENGE_URL, { records: buildChallengeRecords({ deltas: [1, 1] }) });
  await pressButton('+1');
}

function openJournalCompletion() {
  const entries = [buildLandedEntry('2027-01-05', 3)];
  return renderApp(CHALLENGE_URL, { records: buildChallengeRecords({ entries }) });
}

beforeEach(() => notificationAsync.mockClear());

it('shows confetti on the final +1', async () => {
  await completeWithButton();

  expect(screen.getByTestId('confetti', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('plays one success haptic', async () => {
  await completeWithButton();

  expect(notificationAsync.mock.calls).toEqual([['success']]);
});

it('ends without input', async () => {
  await completeWithButton();

  await advanceTimers(CELEBRATION_DURATION_MS);

  expect(queryCelebration()).toBeNull();
});

it('plays on the first visit after the journal completed the challenge', async () => {
  await openJournalCompletion();

  expect(queryCelebration()).toBeOnTheScreen();
});

it('plays on return from the session edit that completes the challenge', async () => {
  const entries = [buildLandedEntry('2027-01-05', 2)];
  await renderApp(CHALLENGE_URL, { records: buildChallengeRecords({ entries }) });
  await pressElement(screen.getByRole('link', { name: /Gi class/ }));

  await pressButton('Edit session');
  await pressButton('Increase Armbar landed');
  await pressButton('Save session');

  expect(queryCelebration()).toBeOnTheScreen();
});

it('does not play on a later visit', async () => {
  const device = await openJournalCompletion();

  await device.launchApp(CHALLENGE_URL);

  expect(screen.getByText('Completed')).toBeOnTheScreen();
  expect(queryCelebration()).toBeNull();
});

it('does not play for a challenge that ended over a week ago', async () => {
  const records = buildChallengeRecords({ deltas: [1, 1, 1] });

  await renderApp(CHALLENGE_URL, { records, now: new Date(2027, 0, 19) });

  expect(screen.getByText('Completed')).toBeOnTheScreen();
  expect(queryCelebration()).toBeNull();
});

it('plays again when a completion is undone and repeated', async () => {
  await completeWithButton();
  await pressButton('−1');
  expect(queryCelebration()).toBeNull();

  await pressButton('+1');

  expect(queryCelebration()).toBeOnTheScreen();
});

describe('with reduced motion', () => {
  let reducedMotionSpy;

  beforeEach(() => {
    const reanimated = jest.requireMock('react-native-reanimated');
    reducedMotionSpy = jest.spyOn(reanimated, 'useReducedMotion').mockReturnValue(true);
  });

  afterEach(() => reducedMotionSpy.mockRestore());

  it('shows the message without confetti', async () => {
    await completeWithButton();

    expect(queryCelebration()).toBeOnTheScreen();
    expect(screen.queryByTestId('confetti', { includeHiddenElements: true })).toBeNull();
  });
});
