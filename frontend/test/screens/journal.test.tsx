import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen } from '@testing-library/react-native';

import { PAGE_SIZE } from '@/constants/limits';
import { listEntries } from '@/db/journal/journalQueries';
import { buildEntry, buildEntryOnDay } from '@test/builders/journal';
import { enterText, flushAsyncWork, pressButton, selectOption } from '@test/interactions';
import { renderApp } from '@test/testDevice';

const renderJournal = (entries) => renderApp('/journal', { records: { journal_entry: entries } });
const listEntryLabels = () =>
  screen
    .queryAllByRole('button', { name: /\d+ minutes/ })
    .map(({ props }) => props.accessibilityLabel);

it('acceptance 1: a new entry replaces the empty state', async () => {
  await renderJournal([]);
  expect(screen.getByText('No sessions yet')).toBeOnTheScreen();

  await pressButton('Add session');
  await selectOption('No-Gi');
  await enterText('Duration in minutes', '60');
  await enterText('Partner', 'Sam');
  await pressButton('Save session');

  expect(listEntryLabels()).toEqual([expect.stringMatching(/^No-Gi Class, 60 minutes.*Sam$/)]);
});

it('hides the week card and the filters of an empty journal', async () => {
  await renderJournal([]);

  expect(screen.queryByText(/^(This week|Wrestling)$/)).not.toBeOnTheScreen();
});

it('logs a regular class in two taps', async () => {
  await renderJournal([
    buildEntryOnDay('2027-01-01', { category: 'wrestling', durationMin: 75 }),
    buildEntryOnDay('2027-01-07'),
  ]);

  await pressButton('Add session');
  await pressButton('Save session');

  expect(listEntryLabels()).toContainEqual(
    expect.stringMatching(/^Wrestling Class, 75 minutes, Friday, January 8 6:30/),
  );
});

it('creates one entry on a double tap of Save', async () => {
  const { database } = await renderJournal([buildEntry()]);
  await pressButton('Add session');

  const saveButton = screen.getByRole('button', { name: 'Save session' });
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await flushAsyncWork();

  expect(await listEntries(database)).toHaveLength(2);
});

it('groups entries under month totals', async () => {
  await renderJournal([
    buildEntryOnDay('2027-01-04'),
    buildEntryOnDay('2026-12-30', { durationMin: 90 }),
    buildEntryOnDay('2026-12-01'),
  ]);

  expect(screen.getByText('December 2026')).toBeOnTheScreen();
  expect(screen.getByText('2 sessions · 2h 30m')).toBeOnTheScreen();
});

it('counts this week against the weekly goal', async () => {
  await renderJournal([buildEntryOnDay('2027-01-03'), buildEntryOnDay('2027-01-04')]);

  expect(screen.getByText('1/3 sessions · 1h 00m')).toBeOnTheScreen();
});

it('follows the goal and first day of the week from Settings after a restart', async () => {
  const device = await renderApp('/settings', {
    records: { journal_entry: [buildEntryOnDay('2027-01-03'), buildEntryOnDay('2027-01-04')] },
  });
  await selectOption('Sunday');
  await pressButton('Increase weekly goal');

  await device.launchApp('/journal');

  expect(screen.getByText('2/4 sessions · 2h 00m')).toBeOnTheScreen();
});

it('searches without case and accents', async () => {
  await renderJournal([buildEntry({ partner: 'João' }), buildEntry({ partner: 'Sam' })]);

  await pressButton('Search journal');
  await enterText('Notes, partners or techniques', 'joao');

  expect(listEntryLabels()).toEqual([expect.stringContaining('João')]);
});

it('filters by category', async () => {
  await renderJournal([buildEntry({ category: 'judo' }), buildEntry({ category: 'gi' })]);

  await selectOption('Judo');

  expect(listEntryLabels()).toEqual([expect.stringMatching(/^Judo/)]);
});

it('offers to clear a filter that matches nothing', async () => {
  await renderJournal([buildEntry()]);
  await pressButton('Search journal');
  await enterText('Notes, partners or techniques', 'berimbolo');

  await pressButton('Show all sessions');

  expect(listEntryLabels()).toHaveLength(1);
});

it('recovers from a failed read with Retry', async () => {
  const device = await renderJournal([buildEntry()]);
  device.connection.failurePattern = /"notes"/;
  await device.launchApp('/journal');
  expect(screen.getByText('Couldn’t load your journal')).toBeOnTheScreen();

  device.connection.failurePattern = null;
  await pressButton('Retry');

  expect(listEntryLabels()).toHaveLength(1);
});

it('deletes an entry', async () => {
  await renderJournal([buildEntry()]);
  await pressButton(/^Gi Class/);

  await pressButton('Delete session');

  expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
});

it('keeps a press on Undo when the toast’s swipe gesture asks for the touch', async () => {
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

  expect(screen.queryByText('Session deleted')).not.toBeOnTheScreen();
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

it('loads no further page while another screen covers the list', async () => {
  await renderJournal(Array.from({ length: 3 * PAGE_SIZE }, () => buildEntry()));
  const list = screen.UNSAFE_getByType(FlashList.type);
  const itemCount = list.props.data.length;
  await pressButton('Stats');

  list.props.onEndReached();
  await flushAsyncWork();

  expect(list.props.data).toHaveLength(itemCount);
});
