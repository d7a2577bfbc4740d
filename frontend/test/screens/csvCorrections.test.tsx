import { screen } from '@testing-library/react-native';

import { listEntries, saveEntries } from '@/db/journal/journalQueries';
import { buildEntry } from '@test/builders/journal';
import { renderPreview } from '@test/csvInteractions';
import { pressButton, selectOption, toggleCheckbox } from '@test/interactions';

it('shows a corrected column in the previewed session', async () => {
  await renderPreview('Date,Minutes,Weight\n2026-02-03,60,81');

  await pressButton('Column Weight: Ignore');
  await selectOption('Extra note');

  expect(screen.getByRole('button', { name: /60 minutes.*Weight: 81/ })).toBeOnTheScreen();
});

it('lets a corrected column replace an open question', async () => {
  await renderPreview('Date,Effort\n2026-02-03,75');

  await pressButton('Column Effort: Ignore');
  await selectOption('Duration');

  expect(screen.getByLabelText('Mat time: 1h 15m')).toBeOnTheScreen();
});

it('includes another sport once it is checked', async () => {
  await renderPreview('Date,Sport,Minutes\n2026-02-03,BJJ,60\n2026-02-04,Workout,45');

  await toggleCheckbox('Workout, 1 row');

  expect(screen.getByRole('button', { name: 'Import 2 sessions' })).toBeEnabled();
});

it('imports an ambiguous time as AM once AM is selected', async () => {
  const { database } = await renderPreview('Date,Time,Minutes\n2026-02-03,6:30,60');

  await selectOption('6:30 AM');
  await pressButton('Import 1 session');

  expect((await listEntries(database))[0].startedAt).toMatch(/T06:30/);
});

it('imports a possible duplicate only once it is checked', async () => {
  const { database } = await renderPreview('Date,Time,Minutes\n2027-01-04,07:00,60', [
    buildEntry(),
  ]);
  expect(screen.getByRole('button', { name: 'Nothing to import' })).toBeDisabled();

  await toggleCheckbox(/^Jan 4, 2027/);
  await pressButton('Import 1 session');

  expect(await listEntries(database)).toHaveLength(2);
});

it('imports a file that has only promotions', async () => {
  await renderPreview('Date,Belt,Stripes\n2026-02-03,Blue,2');
  expect(screen.getByText('Blue, 2 stripes')).toBeOnTheScreen();

  await pressButton('Import 1 promotion');

  expect(screen.getByText('1 promotion imported')).toBeOnTheScreen();
});

it('says how many edited sessions Undo keeps', async () => {
  const device = await renderPreview('Date,Minutes\n2026-02-03,60\n2026-02-04,60');
  await pressButton('Import 2 sessions');
  const { database } = device;
  const editedEntry = { ...(await listEntries(database))[0], notes: 'Added later' };
  await database.runTransaction((transaction) => saveEntries(transaction, [editedEntry]));
  await device.launchApp('/settings');

  await pressButton(/Undo import/);
  await pressButton('Remove 1 session');

  expect(screen.getByText('Import undone. Kept 1 edited session.')).toBeOnTheScreen();
});
