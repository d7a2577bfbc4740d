import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen } from '@testing-library/react-native';
import { screen as routerScreen } from 'expo-router/testing-library';

import { PAGE_SIZE } from '@/constants/limits';
import { listEntries } from '@/db/journal/journalQueries';
import { buildEntry, buildEntryOnDay, buildRound, buildTechnique } from '@test/builders/journal';
import { enterText, flushAsyncWork, pressButton, selectOption } from '@test/interactions';
import { listEntryLabels, renderJournal } from '@test/journalInteractions';
import { renderApp } from '@test/testDevice';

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

it('has no Techniques button while the journal is empty', async () => {
  await renderJournal([]);

  expect(screen.queryByRole('button', { name: 'Techniques' })).not.toBeOnTheScreen();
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

it('shows the counts of a session and its rounds on its card', async () => {
  const techniques = [buildTechnique('Armbar', { landedCount: 1 })];

  await renderJournal([buildEntry({ techniques, rounds: [buildRound('Sam', techniques)] })]);

  expect(screen.getByText('+2 Armbar')).toBeOnTheScreen();
});

it('opens the recap of a month from its header', async () => {
  await renderJournal([buildEntryOnDay('2026-12-30')]);

  await pressButton('Share December 2026');

  expect(routerScreen).toHavePathnameWithParams('/recap?period=2026-12');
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

it('recovers from a failed read with Retry', async () => {
  const device = await renderJournal([buildEntry()]);
  device.connection.failurePattern = /"notes"/;
  await device.launchApp('/journal');
  expect(screen.getByText('Couldn’t load your journal')).toBeOnTheScreen();

  device.connection.failurePattern = null;
  await pressButton('Retry');

  expect(listEntryLabels()).toHaveLength(1);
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
