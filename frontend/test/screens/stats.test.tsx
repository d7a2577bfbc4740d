import { screen } from '@testing-library/react-native';

import { buildEntry, buildEntryOnDay, buildTechnique } from '@test/builders/journal';
import { pressButton, selectOption } from '@test/interactions';
import { renderJournal } from '@test/journalInteractions';
import { renderApp } from '@test/testDevice';

const renderStats = (entries) => renderJournal(entries, '/stats');

it('acceptance 5: All time totals three sessions', async () => {
  await renderStats([
    buildEntry({ category: 'gi', durationMin: 60 }),
    buildEntry({ category: 'gi', durationMin: 90 }),
    buildEntry({ category: 'wrestling', durationMin: 30 }),
  ]);

  await selectOption('All time');

  for (const label of ['Sessions: 3', 'Average: 60 min', 'Total time: 3 h', 'Gi: 67%']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

it('opens on the empty state from More', async () => {
  await renderApp('/more');

  await pressButton(/^Stats,/);

  expect(screen.getByText('Log a session to see stats')).toBeOnTheScreen();
});

it('compares with the previous range', async () => {
  await renderStats(['2026-11-14', '2027-01-04', '2027-01-05'].map((day) => buildEntryOnDay(day)));

  await selectOption('4 weeks');

  expect(screen.getByLabelText('Sessions: 2, +1 vs previous')).toBeOnTheScreen();
});

it('shows whole hours from 1,000 on', async () => {
  await renderStats(Array.from({ length: 101 }, () => buildEntry({ durationMin: 595 })));

  expect(screen.getByLabelText('Total time: 1,001 h')).toBeOnTheScreen();
});

it.each([
  ['/stats', 'Per week: 3'],
  ['/more', /^Stats, 3 sessions a week, all time/],
])('shows a first week of three sessions as three a week on %s', async (url, name) => {
  const entries = ['2027-01-04', '2027-01-05', '2027-01-07'].map((day) => buildEntryOnDay(day));

  await renderApp(url, { records: { journal_entry: entries } });

  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

it('shows the streak', async () => {
  await renderStats([buildEntryOnDay('2026-12-22'), buildEntryOnDay('2026-12-29')]);

  expect(screen.getByText('2 week streak · best 2')).toBeOnTheScreen();
});

it('opens the Belt page from the streak', async () => {
  await renderStats([buildEntry()]);

  await pressButton(/week streak/);

  expect(screen.getByRole('heading', { name: 'Belt' })).toBeOnTheScreen();
});

it('counts lifetime hours outside the range', async () => {
  await renderStats([buildEntryOnDay('2020-01-06', { durationMin: 600 }), buildEntry()]);

  expect(screen.getByText('Train 14 more hours to reach 25.')).toBeOnTheScreen();
});

it('hides the sections without data', async () => {
  await renderStats([buildEntry()]);

  expect(
    screen.queryAllByText(/^(Submissions|Most trained|Training partners|Competition record)/),
  ).toEqual([]);
});

describe('in a range of 4 weeks', () => {
  const fields = {
    category: 'judo',
    partner: 'Sam',
    techniques: [buildTechnique('Armbar', { landedCount: 1 })],
  };

  beforeEach(async () => {
    await renderStats([
      buildEntry({ ...fields, notes: 'Counted' }),
      buildEntry({ techniques: [buildTechnique('Armbar')], notes: 'Only drilled' }),
      buildEntry({ sessionType: 'competition', notes: 'Tournament' }),
      buildEntryOnDay('2026-06-01', { ...fields, notes: 'Earlier' }),
    ]);
    await selectOption('4 weeks');
  });

  const listShownNotes = () =>
    ['Counted', 'Only drilled', 'Tournament', 'Earlier'].filter((text) => screen.queryByText(text));

  it.each([
    [/^Sessions:/, ['Counted', 'Only drilled', 'Tournament']],
    [/^Judo:/, ['Counted']],
    [/^Sam:/, ['Counted']],
    [/^Armbar: Landed/, ['Counted']],
    [/^Armbar: 2 sessions/, ['Counted', 'Only drilled']],
    [/^Competition record:/, ['Tournament']],
  ])('opens the sessions behind %s', async (buttonName, expectedNotes) => {
    await pressButton(buttonName);

    expect(listShownNotes()).toEqual(expectedNotes);
  });

  it('shows the range of the opened sessions', async () => {
    await pressButton(/^Judo:/);

    expect(screen.getByText('Dec 12, 2026 – Jan 8, 2027 · 1 session')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: '4 weeks' })).toBeChecked();
  });

  it('changes the range of the opened sessions', async () => {
    await pressButton(/^Armbar: Landed/);

    await selectOption('All time');

    expect(listShownNotes()).toEqual(['Counted', 'Earlier']);
  });
});

it('recovers from a failed read with Retry', async () => {
  const { connection } = await renderStats([buildEntry()]);
  connection.failurePattern = /journal_entry/;
  await selectOption('All time');
  expect(screen.getByText('Couldn’t load your stats')).toBeOnTheScreen();

  connection.failurePattern = null;
  await pressButton('Retry');

  expect(screen.getByLabelText('Sessions: 1')).toBeOnTheScreen();
});
