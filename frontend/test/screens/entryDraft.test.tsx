import { screen } from '@testing-library/react-native';

import { findEntry, listEntries, saveEntries } from '@/db/journal/journalQueries';
import { buildEntry, buildTechnique } from '@test/builders/journal';
import { enterText, pressButton } from '@test/interactions';
import { renderApp } from '@test/testDevice';

const SAVED_ENTRY = buildEntry({
  partner: 'João',
  notes: 'Saved notes',
  techniques: [buildTechnique('Kimura')],
});

let device;

const getNewestEntry = async () => (await listEntries(device.database))[0];

beforeEach(async () => {
  device = await renderApp('/journal', { records: { journal_entry: [SAVED_ENTRY] } });
});

describe('the draft of a new entry', () => {
  beforeEach(async () => {
    await pressButton('Add session');
    await enterText('Notes', 'Half written');
  });

  it('persists after the form closes', async () => {
    await pressButton('Close');

    await pressButton('Add session');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Half written');
  });

  it('persists after process termination', async () => {
    await device.launchApp('/journal');

    await pressButton('Continue');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Half written');
  });

  it('can be discarded', async () => {
    await device.launchApp('/entry/new');
    await pressButton('Discard draft');

    await device.launchApp('/entry/new');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('');
  });

  it('is restored when Discard is undone', async () => {
    await device.launchApp('/entry/new');
    await pressButton('Discard draft');

    await pressButton('Undo');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Half written');
  });

  it('is restored when Discard is undone after the form has closed', async () => {
    await device.launchApp('/journal');
    await pressButton('Continue');
    await pressButton('Discard draft');
    await pressButton('Close');

    await pressButton('Undo');
    await pressButton('Continue');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Half written');
  });

  it('ends a running dictation when it is discarded', async () => {
    await device.launchApp('/entry/new');
    await pressButton('Dictate notes');

    await pressButton('Discard draft');

    expect(device.services.speechRecognizer.isListening()).toBe(false);
  });

  it('names its day when it is restored on a later one', async () => {
    await pressButton('Close');
    jest.setSystemTime(new Date(2027, 0, 11, 21, 0));

    await pressButton('Add session');

    expect(screen.getByText('Draft for Jan 8 restored')).toBeOnTheScreen();
  });

  it('is removed by Save', async () => {
    await pressButton('Save session');

    await pressButton('Add session');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('');
  });

  it('is kept when another feature logs a prefilled session', async () => {
    await device.launchApp('/entry/new?durationMin=25');
    await pressButton('Save session');

    await device.launchApp('/entry/new');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Half written');
  });
});

describe('the draft of a saved entry', () => {
  beforeEach(async () => {
    await pressButton(/^Gi Class/);
    await pressButton('Edit session');
    await enterText('Notes', 'Edited notes');
    await pressButton('Close');
    await pressButton('Back');
  });

  it('leaves the saved entry unchanged', async () => {
    expect(await getNewestEntry()).toEqual(SAVED_ENTRY);
  });

  it('changes only the edited field when it is continued and saved', async () => {
    await pressButton('Continue');

    await pressButton('Save session');

    expect(await listEntries(device.database)).toEqual([{ ...SAVED_ENTRY, notes: 'Edited notes' }]);
  });

  it('keeps a field that sync has changed since', async () => {
    const syncedEntry = { ...SAVED_ENTRY, partner: 'Priya' };
    await device.database.runTransaction((transaction) => saveEntries(transaction, [syncedEntry]));

    await pressButton('Continue');
    await pressButton('Save session');

    expect(await getNewestEntry()).toEqual({ ...syncedEntry, notes: 'Edited notes' });
  });

  it('is restored when Delete is undone', async () => {
    await pressButton('Continue');
    await pressButton('Delete session');

    await pressButton('Undo');

    expect(screen.getByText('A session has unsaved changes')).toBeOnTheScreen();
  });

  it('saves the whole entry after its deletion on another device', async () => {
    await device.connection.executeStatement('DELETE FROM journal_entry');
    await device.launchApp('/journal');

    await pressButton('Continue');
    await pressButton('Save session');

    expect(await listEntries(device.database)).toEqual([
      {
        ...SAVED_ENTRY,
        startedAt: expect.stringMatching(/^2027-01-04T18:30/),
        notes: 'Edited notes',
      },
    ]);
  });
});

it('saves only the edited fields of a new entry after sync has delivered its id', async () => {
  const syncedEntry = buildEntry({ id: 'class:slot', notes: 'Written on another phone' });
  await device.launchApp('/entry/new?entryId=class:slot&durationMin=25&notes=Prefilled');
  await device.database.runTransaction((transaction) => saveEntries(transaction, [syncedEntry]));
  await enterText('Partner', 'Sam');

  await pressButton('Save session');

  expect(await findEntry(device.database, 'class:slot')).toEqual({
    ...syncedEntry,
    partner: 'Sam',
  });
});
