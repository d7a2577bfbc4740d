import { screen } from '@testing-library/react-native';

import {
  buildChallenge,
  buildChallengeRecords,
  buildLandedEntry,
  CHALLENGE_ID,
} from '@test/builders/challenges';
import { pressButton } from '@test/interactions';
import { renderApp } from '@test/testDevice';

const TOAST_TEXT = 'Armbar challenge complete. Oss!';
const CELEBRATION_TEXT = 'Challenge complete. Oss!';

async function saveThirdArmbar(challenges) {
  const entry = buildLandedEntry('2027-01-05', 2);
  await renderApp(`/entry/${entry.id}`, {
    records: { challenge: challenges, journal_entry: [entry] },
  });
  await pressButton('Increase Armbar landed');
  await pressButton('Save session');
}

it('shows when a saved session completes a challenge', async () => {
  await saveThirdArmbar([buildChallenge()]);

  expect(screen.getByText(TOAST_TEXT)).toBeOnTheScreen();
});

it('shows when the session is saved after the last day', async () => {
  await saveThirdArmbar([buildChallenge({ days: 2 })]);

  expect(screen.getByText(TOAST_TEXT)).toBeOnTheScreen();
});

it('opens the celebration with View', async () => {
  await saveThirdArmbar([buildChallenge()]);

  await pressButton('View');

  expect(screen.getByText(CELEBRATION_TEXT)).toBeOnTheScreen();
});

it('counts the challenges that one session completes', async () => {
  await saveThirdArmbar([buildChallenge(), buildChallenge({ id: 'other' })]);

  expect(screen.getByText('2 challenges complete. Oss!')).toBeOnTheScreen();
});

it('does not show on the screen of the challenge', async () => {
  await renderApp(`/challenges/${CHALLENGE_ID}`, {
    records: buildChallengeRecords({ deltas: [1, 1] }),
  });

  await pressButton('+1');

  expect(screen.getByText(CELEBRATION_TEXT)).toBeOnTheScreen();
  expect(screen.queryByText(TOAST_TEXT)).toBeNull();
});
