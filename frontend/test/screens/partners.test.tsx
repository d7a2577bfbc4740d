import { screen } from '@testing-library/react-native';

import { buildEntry, buildRound, buildTechnique } from '@test/builders/journal';
import { enterText, pressButton, selectOption } from '@test/interactions';
import { renderJournal } from '@test/journalInteractions';

const ENTRIES = [
  buildEntry({
    notes: 'Caught twice',
    rounds: [buildRound('Marcus', [buildTechnique('Triangle', { concededCount: 2 })])],
  }),
  buildEntry({
    notes: 'Another partner',
    rounds: [
      buildRound('Marcus'),
      buildRound('Sam', [buildTechnique('Triangle', { landedCount: 1 })]),
    ],
  }),
  buildEntry({ partner: 'Markus, Ana, Priya, Zoë' }),
];

it('lists all partners', async () => {
  await renderJournal(ENTRIES, '/stats');

  await pressButton('All 6 partners');

  expect(screen.getAllByRole('button', { name: /: \d sessions?/ })).toHaveLength(6);
});

it('offers all partners after a search without a match', async () => {
  await renderJournal(ENTRIES, '/partners');
  await enterText('Search partners', 'Nobody');

  await pressButton('Show all partners');

  expect(screen.getByText('Marcus')).toBeOnTheScreen();
});

it('opens only the sessions in which a technique happened with the partner', async () => {
  await renderJournal(ENTRIES, '/partner?name=Marcus');

  await pressButton('Triangle: You 0, Marcus 2');

  expect(screen.getByText('Caught twice')).toBeOnTheScreen();
  expect(screen.queryByText('Another partner')).not.toBeOnTheScreen();
});

it('opens the sessions in which a partner landed a submission', async () => {
  await renderJournal(ENTRIES, '/stats');

  await pressButton(/^Marcus caught you 2 times: Triangle/);

  expect(screen.getByText('Caught twice')).toBeOnTheScreen();
  expect(screen.queryByText('Another partner')).not.toBeOnTheScreen();
});

it('follows a renamed partner', async () => {
  await renderJournal(ENTRIES, '/partner?name=Marcus');
  await pressButton('Rename or merge');

  await enterText('Name', 'Big Marcus');
  await pressButton('Rename partner');

  expect(screen.getByLabelText('Triangle: You 0, Big Marcus 2')).toBeOnTheScreen();
});

it('merges into another partner', async () => {
  await renderJournal(ENTRIES, '/partner?name=Markus');
  await pressButton('Rename or merge');

  await selectOption('Marcus');
  await pressButton('Merge partners');

  expect(screen.getByText('3 sessions together')).toBeOnTheScreen();
});

it('keeps the typed name when the rename fails', async () => {
  const { connection } = await renderJournal(ENTRIES, '/partner?name=Marcus');
  await pressButton('Rename or merge');
  await enterText('Name', 'Big Marcus');
  connection.failurePattern = /insert/;

  await pressButton('Rename partner');

  expect(screen.getByText(/^Not saved yet/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Big Marcus')).toBeOnTheScreen();
});
