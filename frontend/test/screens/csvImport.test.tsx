import { fireEvent, screen } from '@testing-library/react-native';

import { listEntries } from '@/db/journal/journalQueries';
import { buildDocument } from '@test/builders/csv';
import { buildEntry } from '@test/builders/journal';
import { chooseFile, renderPreview } from '@test/csvInteractions';
import { flushAsyncWork, pressButton, selectOption } from '@test/interactions';
import { renderApp } from '@test/testDevice';

const LOG_TEXT = 'Date,Category,Minutes\n2025-11-10,Gi,60\n2026-02-03,Judo,90\nTotal,,150';

it('imports a log from the empty journal', async () => {
  const device = await renderApp('/journal');

  await pressButton('Import history');
  await chooseFile(device, LOG_TEXT);
  await pressButton('Import 2 sessions');
  await pressButton('View journal');

  expect(screen.getByRole('button', { name: /^Judo Class, 90 minutes/ })).toBeOnTheScreen();
});

it('previews the totals of a file', async () => {
  await renderPreview(LOG_TEXT);

  expect(screen.getByLabelText('New sessions: 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Mat time: 2h 30m')).toBeOnTheScreen();
  expect(screen.getByText('Nov 10, 2025 – Feb 3, 2026')).toBeOnTheScreen();
});

it('previews a skipped row with its reason', async () => {
  await renderPreview(LOG_TEXT);

  expect(screen.getByText('Row 4')).toBeOnTheScreen();
  expect(screen.getByText(/“Total” isn’t a date/)).toBeOnTheScreen();
});

it('saves nothing during the preview', async () => {
  const { database } = await renderPreview(LOG_TEXT);

  expect(await listEntries(database)).toEqual([]);
});

it('imports ambiguous dates only after the user has chosen their order', async () => {
  const { database } = await renderPreview('Date,Category,Minutes\n01/06/2026,Gi,60');
  expect(screen.getByText('“01/06/2026” could be Jun 1, 2026 or Jan 6, 2026.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Answer to continue' })).toBeDisabled();

  await selectOption('Day first');
  await pressButton('Import 1 session');

  expect((await listEntries(database))[0].startedAt).toMatch(/^2026-06-01T12:00/);
});

it('fills in the chosen duration and category', async () => {
  const { database } = await renderPreview('Date\n2026-02-03');

  await selectOption('75 min');
  await selectOption('No-Gi');
  await pressButton('Import 1 session');

  expect(await listEntries(database)).toMatchObject([{ durationMin: 75, category: 'nogi' }]);
});

it('dates a session like the row above once the user agrees', async () => {
  await renderPreview('Date,Category,Minutes\n2026-02-03,Gi,60\n,Judo,45');

  await selectOption('Same day');

  expect(screen.getByRole('button', { name: 'Import 2 sessions' })).toBeEnabled();
});

it('lets the user skip the rows without a duration', async () => {
  await renderPreview(`${LOG_TEXT}\n2026-02-04,Gi,`);

  await selectOption('Skip rows');

  expect(screen.getByText('The duration is missing')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import 2 sessions' })).toBeEnabled();
});

it('does not carry an answer over to another file', async () => {
  const device = await renderPreview('Date,Minutes\n01/06/2026,60');
  await selectOption('Day first');

  await chooseFile(device, 'Date,Minutes\n02/07/2026,60', 'Change file');

  expect(screen.getByRole('radio', { name: 'Day first' })).not.toBeChecked();
});

it('keeps the preview when the user cancels the picker', async () => {
  await renderPreview(LOG_TEXT);

  await pressButton('Change file');

  expect(screen.getByRole('button', { name: 'Import 2 sessions' })).toBeEnabled();
});

it('has nothing to import from the same file a second time', async () => {
  const device = await renderPreview(LOG_TEXT);
  await pressButton('Import 2 sessions');
  await device.launchApp('/settings');

  await pressButton(/Import from CSV/);
  await chooseFile(device, LOG_TEXT);

  expect(screen.getByText('2 sessions are already in your journal')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Nothing to import' })).toBeDisabled();
});

it('removes every entry on Undo after a double tap on Import', async () => {
  const { database } = await renderPreview(LOG_TEXT);

  const importButton = screen.getByRole('button', { name: 'Import 2 sessions' });
  fireEvent.press(importButton);
  fireEvent.press(importButton);
  await flushAsyncWork();
  await pressButton(/Undo import/);
  await pressButton('Remove 2 sessions');

  expect(await listEntries(database)).toEqual([]);
  expect(screen.getByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
});

it('undoes an import from Settings after a restart', async () => {
  const loggedEntry = buildEntry();
  const device = await renderPreview(LOG_TEXT, [loggedEntry]);
  await pressButton('Import 2 sessions');
  await device.launchApp('/settings');

  await pressButton(/Undo import/);
  await pressButton('Remove 2 sessions');

  expect(await listEntries(device.database)).toEqual([loggedEntry]);
  expect(screen.queryByText('Undo import')).not.toBeOnTheScreen();
});

it('reports a failed write and imports on the next try', async () => {
  const { connection, database } = await renderPreview(LOG_TEXT);

  connection.failurePattern = /^COMMIT/;
  await pressButton('Import 2 sessions');
  expect(screen.getByText(/^Nothing was imported/)).toBeOnTheScreen();
  expect(await listEntries(database)).toEqual([]);

  connection.failurePattern = null;
  await pressButton('Import 2 sessions');
  expect(screen.getByText('2 sessions imported')).toBeOnTheScreen();
});

it('keeps Undo available when its write fails', async () => {
  const { connection } = await renderPreview(LOG_TEXT);
  await pressButton('Import 2 sessions');

  connection.failurePattern = /^update "journal_entry"/;
  await pressButton(/Undo import/);
  await pressButton('Remove 2 sessions');

  expect(screen.getByText(/^Couldn’t save that/)).toBeOnTheScreen();
  expect(screen.getByText('2 sessions from log.csv')).toBeOnTheScreen();
});

it('offers Retry when the journal cannot be read', async () => {
  const device = await renderApp('/import');
  device.connection.failurePattern = /from "journal_entry"/;
  await chooseFile(device, LOG_TEXT);

  device.connection.failurePattern = null;
  await pressButton('Retry');

  expect(screen.getByLabelText('New sessions: 2')).toBeOnTheScreen();
});

it.each([
  [
    'in another encoding',
    Buffer.from('Date,Partner\n2026-02-03,João', 'latin1'),
    /Save it as CSV UTF-8/,
  ],
  ['without a date column', 'Name,Belt\nAna,Blue', /No Date column/],
])('shows the reason for rejecting a file %s', async (_description, content, expectedMessage) => {
  await renderPreview(content);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('reports a file that the system cannot open', async () => {
  const { services } = await renderApp('/import');
  services.documentAccess.pickDocument.mockRejectedValueOnce(new Error('FileNotFoundException'));

  await pressButton('Choose a file');

  expect(screen.getByText(/^The file wouldn’t open/)).toBeOnTheScreen();
});

it('deletes its copy of a file that is too large', async () => {
  const { services } = await renderApp('/import');
  const document = buildDocument('', { byteCount: 900_000_000 });
  services.documentAccess.pickDocument.mockResolvedValueOnce(document);

  await pressButton('Choose a file');

  expect(screen.getByText(/larger than 20 MB/)).toBeOnTheScreen();
  expect(document.deleteCopy).toHaveBeenCalled();
});
