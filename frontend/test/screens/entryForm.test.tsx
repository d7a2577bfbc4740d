import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { MAX_TECHNIQUES_PER_ENTRY } from '@/constants/limits';
import { listEntries, saveEntries } from '@/db/journal/journalQueries';
import { buildEntry, buildTechnique } from '@test/builders/journal';
import { enterText, pickDateTime, pressButton, selectOption } from '@test/interactions';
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

describe('a new entry', () => {
  beforeEach(() => pressButton('Add session'));

  it('acceptance 2: a duration of 0 blocks Save', async () => {
    await enterText('Duration in minutes', '0');

    await pressButton('Save session');

    expect(screen.getByText('Duration must be 1–600 minutes')).toBeOnTheScreen();
    expect(await listEntries(device.database)).toEqual([SAVED_ENTRY]);
  });

  it('announces a field’s error to screen readers', async () => {
    await enterText('Partner', 'x'.repeat(201));

    await pressButton('Save session');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Use at most 200 characters',
    );
  });

  it('takes a picked date and time', async () => {
    await pickDateTime('Date', new Date(2027, 0, 6));
    await pickDateTime('Time', new Date(2027, 0, 6, 7, 15));

    await pressButton('Save session');

    expect((await getNewestEntry()).startedAt).toMatch(/^2027-01-06T07:15:00/);
  });

  it('adds a suggested partner to the typed ones', async () => {
    await enterText('Partner', 'Sam, jo');

    await pressButton('Add João');

    expect(screen.getByLabelText('Partner')).toHaveDisplayValue('Sam, João');
  });

  it('counts a submission that was found by its alias', async () => {
    await pressButton('Add technique');
    await enterText('Search or type your own', 'mata leão');
    await pressButton('Rear naked choke');
    await pressButton('Increase Rear naked choke caught in');

    await pressButton('Save session');

    expect((await getNewestEntry()).techniques).toEqual([
      { name: 'Rear naked choke', landedCount: 0, concededCount: 1 },
    ]);
  });

  it('takes a custom technique', async () => {
    await pressButton('Add technique');
    await enterText('Search or type your own', 'Sam’s special');
    await pressButton('Use “Sam’s special”');
    await selectOption('Escape');

    await pressButton('Save session');

    expect((await getNewestEntry()).techniques).toEqual([buildTechnique('Sam’s special')]);
  });

  it('logs a technique that the notes mention with one tap, without a count', async () => {
    await enterText('Notes', 'Worked the knee slice from half guard');

    await pressButton('Add Knee cut');
    await pressButton('Save session');

    expect((await getNewestEntry()).techniques).toEqual([buildTechnique('Knee cut')]);
  });

  it('offers counts for sweeps, passes, takedowns and escapes, but not for positions', async () => {
    const countableNames = ['Butterfly sweep', 'Knee cut', 'Single leg', 'Elbow escape'];
    const names = [...countableNames, 'Half guard'];
    await enterText('Notes', names.join(', '));

    for (const name of names) await pressButton(`Add ${name}`);

    const buttons = screen.getAllByRole('button', { name: /^Increase .* landed$/ });
    expect(buttons.map(({ props }) => props.accessibilityLabel)).toEqual(
      countableNames.map((name) => `Increase ${name} landed`),
    );
  });

  it('offers recent techniques first', async () => {
    await pressButton('Add technique');

    const [firstMatch] = screen.getAllByRole('button', { name: /^(Armbar|Kimura)$/ });
    expect(firstMatch).toHaveAccessibleName('Kimura');
  });

  it('is saved by a second try after a failed write', async () => {
    await enterText('Notes', 'Hard rounds');
    device.connection.failurePattern = /insert into "journal_entry"/;
    await pressButton('Save session');
    expect(screen.getByText('Not saved yet. What you entered is still here.')).toBeOnTheScreen();

    device.connection.failurePattern = null;
    await pressButton('Save session');

    expect((await getNewestEntry()).notes).toBe('Hard rounds');
  });
});

it('opens a saved entry instead of overwriting it with a prefill that has its id', async () => {
  await device.launchApp(`/entry/new?entryId=${SAVED_ENTRY.id}&durationMin=25&notes=Prefilled`);

  await pressButton('Save session');

  expect(await listEntries(device.database)).toEqual([SAVED_ENTRY]);
});

describe('an open entry that sync changes', () => {
  const syncedEntry = { ...SAVED_ENTRY, notes: 'Written on another phone' };

  beforeEach(async () => {
    await pressButton(/^Gi Class/);
    await pressButton('Edit session');
    await device.database.runTransaction((transaction) => saveEntries(transaction, [syncedEntry]));
  });

  it('keeps the synced field when another field is saved', async () => {
    await enterText('Duration in minutes', '75');

    await pressButton('Save session');

    expect(await getNewestEntry()).toEqual({ ...syncedEntry, durationMin: 75 });
  });

  it('has the synced field after Delete and Undo', async () => {
    await pressButton('Delete session');

    await pressButton('Undo');

    expect(await getNewestEntry()).toEqual(syncedEntry);
  });
});

it('stops accepting techniques at the limit', async () => {
  const techniques = Array.from({ length: MAX_TECHNIQUES_PER_ENTRY }, (_value, index) =>
    buildTechnique(`Drill ${index}`),
  );

  await renderApp('/entry/entry', {
    records: { journal_entry: [buildEntry({ id: 'entry', techniques })] },
  });

  expect(screen.getByText('A session holds up to 50 techniques.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Add technique')).not.toBeOnTheScreen();
});
