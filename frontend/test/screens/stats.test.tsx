import { screen } from '@testing-library/react-native';

import { buildEntry, buildEntryOnDay, buildTechnique } from '@test/builders/journal';
import { pressButton, selectOption } from '@test/interactions';
import { renderApp } from '@test/testDevice';

const renderStats = (entries) => renderApp('/stats', { records: { journal_entry: entries } });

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
  await renderStats(['2026-12-01', '2027-01-04', '2027-01-05'].map((day) => buildEntryOnDay(day)));

  await selectOption('4 weeks');

  expect(screen.getByLabelText('Sessions: 2, +1 vs previous')).toBeOnTheScreen();
});

it('shows whole hours from 1,000 on', async () => {
  await renderStats(Array.from({ length: 101 }, () => buildEntry({ durationMin: 595 })));

  expect(screen.getByLabelText('Total time: 1,001 h')).toBeOnTheScreen();
});

it('draws a bar for an empty week', async () => {
  await renderStats([buildEntry()]);

  expect(screen.getByLabelText('Week of Dec 28, 2026: 0 sessions')).toBeOnTheScreen();
});

it('shows the value of a tapped bar', async () => {
  await renderStats([buildEntryOnDay('2026-12-15'), buildEntryOnDay('2026-12-17')]);

  await pressButton(/^Week of Dec 14/);

  expect(screen.getByText('2 · Dec 14 – Dec 20, 2026')).toBeOnTheScreen();
});

it('shows the streak', async () => {
  await renderStats([buildEntryOnDay('2026-12-22'), buildEntryOnDay('2026-12-29')]);

  expect(screen.getByText('2 week streak · best 2')).toBeOnTheScreen();
});

it('counts lifetime hours outside the range', async () => {
  await renderStats([buildEntryOnDay('2020-01-06', { durationMin: 600 }), buildEntry()]);

  expect(screen.getByText('14 h to 25')).toBeOnTheScreen();
});

it('hides the sections without data', async () => {
  await renderStats([buildEntry()]);

  expect(screen.queryByText(/^(Submissions|Training partners)$/)).not.toBeOnTheScreen();
});

it.each([
  ['a partner', /^Sam:/, { partner: 'Sam, Priya' }],
  ['a technique', /^Triangle:/, { techniques: [buildTechnique('Triangle', { concededCount: 2 })] }],
])('opens the sessions of %s', async (_description, buttonName, fields) => {
  await renderStats([
    buildEntry({ ...fields, notes: 'Matching' }),
    buildEntry({ notes: 'Unrelated' }),
  ]);

  await pressButton(buttonName);

  expect(screen.getByText('Matching')).toBeOnTheScreen();
  expect(screen.queryByText('Unrelated')).not.toBeOnTheScreen();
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
