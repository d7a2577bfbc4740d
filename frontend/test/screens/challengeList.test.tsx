import { screen } from '@testing-library/react-native';

import { buildChallenge, buildChallengeRecords, buildLandedEntry } from '@test/builders/challenges';
import { advanceTimers, flushAsyncWork, pressButton } from '@test/interactions';
import { renderApp } from '@test/testDevice';

const listChallengeLabels = () =>
  screen
    .queryAllByRole('button', { name: /\d+\/\d+/ })
    .map(({ props }) => props.accessibilityLabel);

describe('list', () => {
  it('navigates from the empty state to the templates', async () => {
    await renderApp('/challenges');

    await pressButton('Choose a challenge');

    expect(screen.getByText('Beginner')).toBeOnTheScreen();
  });

  it('shows active challenges before finished ones', async () => {
    const expired = buildChallenge({ id: 'expired', technique: 'Kimura', days: 1 });

    await renderApp('/challenges', { records: { challenge: [expired, buildChallenge()] } });

    expect(listChallengeLabels()).toEqual([
      'Armbar 0/3 · 3 days left, 1 behind pace',
      'Kimura 0/3 · Expired, Jan 4 – Jan 5',
    ]);
  });

  it('moves a challenge to Finished at midnight', async () => {
    const now = new Date(2027, 0, 11, 23, 59, 30);
    await renderApp('/challenges', { records: buildChallengeRecords(), now });
    expect(listChallengeLabels()).toEqual([expect.stringContaining('Last day')]);

    await advanceTimers(60_000);
    await flushAsyncWork();

    expect(listChallengeLabels()).toEqual([expect.stringContaining('Expired')]);
  });

  it('shows an abandoned challenge after going back', async () => {
    await renderApp('/challenges', { records: buildChallengeRecords() });
    await pressButton(/^Armbar/);

    await pressButton('Challenge options');
    await pressButton('Abandon challenge');
    await pressButton('Abandon');
    await pressButton('Back');

    expect(listChallengeLabels()).toEqual(['Armbar 0/3 · Abandoned, Jan 4 – Jan 8']);
  });

  it('is empty after its only challenge is deleted', async () => {
    await renderApp('/challenges', { records: buildChallengeRecords({ days: 1 }) });
    await pressButton(/^Armbar/);

    await pressButton('Challenge options');
    await pressButton('Delete challenge');
    await pressButton('Delete');

    expect(screen.getByText('No challenges yet')).toBeOnTheScreen();
  });

  it('keeps the finished challenge beside its restart', async () => {
    await renderApp('/challenges', { records: buildChallengeRecords({ days: 2, deltas: [1] }) });
    await pressButton(/^Armbar/);

    await pressButton('Restart');
    await pressButton('Start challenge');
    await pressButton('Back');

    // Recycled rows are not in display order in the element tree.
    expect(listChallengeLabels().sort()).toEqual([
      'Armbar 0/3 · 2 days left, On pace',
      'Armbar 1/3 · Expired, Jan 4 – Jan 6',
    ]);
  });

  it('recovers from a failed read with Retry', async () => {
    const device = await renderApp('/challenges', { records: buildChallengeRecords() });
    device.connection.failurePattern = /from "challenge"/;
    await device.launchApp('/challenges');
    expect(screen.getByText('Couldn’t load your challenges')).toBeOnTheScreen();

    device.connection.failurePattern = null;
    await pressButton('Retry');

    expect(listChallengeLabels()).toHaveLength(1);
  });
});

describe('More card', () => {
  it.each([
    ['Pick a technique and hunt it', {}],
    ['Armbar 2/3 · 3 days left', buildChallengeRecords({ deltas: [1, 1] })],
    [
      'Armbar 3/3 · Completed',
      buildChallengeRecords({ entries: [buildLandedEntry('2027-01-05', 3)] }),
    ],
    ['1 finished · start the next one', buildChallengeRecords({ days: 1 })],
  ])('reads "%s"', async (expectedSummary, records) => {
    await renderApp('/more', { records });

    expect(screen.getByText(expectedSummary)).toBeOnTheScreen();
  });
});
