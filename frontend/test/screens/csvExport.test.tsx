import { screen } from '@testing-library/react-native';

import { buildEntry, buildEntryOnDay } from '@test/builders/journal';
import { pressButton } from '@test/interactions';
import { renderApp } from '@test/testDevice';

async function renderSettings(entries) {
  const { services } = await renderApp('/settings', { records: { journal_entry: entries } });
  return services.documentAccess;
}

it('shares the journal as a dated file, oldest session first', async () => {
  const entries = [buildEntryOnDay('2026-05-01'), buildEntryOnDay('2025-02-03')];
  const { shareCsvFile } = await renderSettings(entries);

  await pressButton(/Export as CSV/);

  expect(shareCsvFile).toHaveBeenCalledWith(
    'underhook-journal-2027-01-08.csv',
    expect.stringMatching(/\n2025-02-03,.*\r\n2026-05-01,/),
  );
});

it('shares no file for an empty journal', async () => {
  const { shareCsvFile } = await renderSettings([]);

  await pressButton(/Export as CSV/);

  expect(screen.getByText('Log a session first, then export it.')).toBeOnTheScreen();
  expect(shareCsvFile).not.toHaveBeenCalled();
});

it('reports an export that fails', async () => {
  const { shareCsvFile } = await renderSettings([buildEntry()]);
  shareCsvFile.mockRejectedValueOnce(new Error('ENOSPC'));

  await pressButton(/Export as CSV/);

  expect(screen.getByText(/^Couldn’t export your journal/)).toBeOnTheScreen();
});
