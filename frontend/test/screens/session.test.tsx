import { screen } from 'expo-router/testing-library';

import { listEntries } from '@/db/journal/journalQueries';
import { buildEntry, buildEntryOnDay, buildRound, buildTechnique } from '@test/builders/journal';
import { pressButton, pressElement } from '@test/interactions';
import { renderJournal } from '@test/journalInteractions';

const renderSession = (fields) =>
  renderJournal([buildEntry({ id: 'entry', ...fields })], '/session/entry');

it('opens a technique that the notes mention', async () => {
  await renderSession({ notes: 'Worked the knee slice' });

  await pressElement(screen.getByRole('link', { name: 'knee slice' }));

  expect(screen).toHaveSearchParams({ name: 'Knee cut' });
});

it('opens the partner of a round', async () => {
  await renderSession({ rounds: [buildRound('Sam')] });

  await pressButton('Sam');

  expect(screen).toHavePathname('/partner');
});

it('shows an opponent without a link', async () => {
  await renderSession({ sessionType: 'competition', rounds: [buildRound('Luca', [], 'win')] });

  expect(screen.getByText('Luca')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Luca' })).not.toBeOnTheScreen();
});

it('totals only the submissions of the session and its rounds', async () => {
  const roundTechniques = [
    buildTechnique('Kimura', { landedCount: 4 }),
    buildTechnique('Sweep', { landedCount: 2 }),
  ];

  await renderSession({
    techniques: [buildTechnique('Armbar', { landedCount: 3 })],
    rounds: [buildRound('Sam', roundTechniques)],
  });

  expect(screen.getByText('7')).toBeOnTheScreen();
});

it('shows a message when the session does not exist', async () => {
  await renderJournal([], '/session/missing');

  expect(screen.getByText('This session was deleted')).toBeOnTheScreen();
});

describe('the newest session, opened from the list', () => {
  beforeEach(async () => {
    await renderJournal([
      buildEntry({ id: 'newest' }),
      buildEntryOnDay('2027-01-02', { category: 'judo' }),
    ]);
    await pressButton(/^Gi Class/);
  });

  it('steps to the previous session', async () => {
    await pressButton('Previous session');

    expect(screen.getByRole('heading', { name: 'Sat, Jan 2' })).toBeOnTheScreen();
  });

  it('has no next session', () => {
    expect(screen.getByRole('button', { name: 'Next session' })).toBeDisabled();
  });

  it.each([
    ['Previous session', 'Back', '/journal'],
    ['Edit session', 'Save session', '/journal'],
    ['Edit session', 'Delete session', '/journal'],
    ['Edit session', 'Close', '/session/newest'],
  ])('after %s, %s returns to %s', async (firstLabel, secondLabel, expectedPathname) => {
    await pressButton(firstLabel);

    await pressButton(secondLabel);

    expect(screen).toHavePathname(expectedPathname);
  });
});

it('deletes an entry', async () => {
  await renderJournal([buildEntry()]);
  await pressButton(/^Gi Class/);

  await pressButton('Delete session');

  expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
});

it('names the session that Undo restores', async () => {
  await renderJournal([buildEntry()]);
  await pressButton(/^Gi Class/);

  await pressButton('Delete session');

  expect(screen.getByText('Jan 4 session deleted')).toBeOnTheScreen();
});

it('keeps a press on Undo when the toast’s swipe gesture requests the responder', async () => {
  await renderJournal([buildEntry()]);
  await pressButton(/^Gi Class/);
  await pressButton('Delete session');

  const undoButton = screen.getByRole('button', { name: 'Undo' });

  expect(undoButton.props.onResponderTerminationRequest()).toBe(false);
});

it('hides the Undo toast on request', async () => {
  await renderJournal([buildEntry()]);
  await pressButton(/^Gi Class/);
  await pressButton('Delete session');

  await pressButton('Hide message');

  expect(screen.queryByText('Jan 4 session deleted')).not.toBeOnTheScreen();
});

it('undoes a deletion even after sync has removed the row', async () => {
  const entry = buildEntry({ notes: 'Hip bump sweep' });
  const { connection, database } = await renderJournal([entry]);
  await pressButton(/^Gi Class/);
  await pressButton('Delete session');
  await connection.executeStatement('DELETE FROM journal_entry');

  await pressButton('Undo');

  expect(await listEntries(database)).toEqual([entry]);
});
