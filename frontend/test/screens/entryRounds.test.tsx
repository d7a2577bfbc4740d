import { screen } from '@testing-library/react-native';

import { MAX_ROUNDS_PER_ENTRY } from '@/constants/limits';
import { listEntries } from '@/db/journal/journalQueries';
import { buildEntry, buildEntryOnDay, buildRound, buildTechnique } from '@test/builders/journal';
import { enterText, pressButton, selectOption } from '@test/interactions';
import { renderJournal } from '@test/journalInteractions';

const EARLIER_ENTRIES = [
  buildEntry({
    partner: 'Sam, Priya, Zoë',
    rounds: [
      buildRound('Marcus', [buildTechnique('Heel hook', { concededCount: 1 })]),
      buildRound('Aiko'),
    ],
  }),
  buildEntryOnDay('2027-01-02', { sessionType: 'competition', rounds: [buildRound('Luca')] }),
];

let device;

async function renderForm(url = '/entry/new') {
  device = await renderJournal(EARLIER_ENTRIES, url);
}

async function saveEntry() {
  await pressButton('Save session');
  return (await listEntries(device.database))[0];
}

it('logs eight rounds with five known partners in eight taps', async () => {
  const names = ['Sam', 'Marcus', 'Priya', 'Zoë', 'Aiko', 'Sam', 'Marcus', 'Marcus'];
  await renderForm();
  let tapCount = 0;

  while (!screen.queryByRole('button', { name: /^Round 8/ })) {
    await pressButton(`Add round with ${names[tapCount]}`);
    tapCount += 1;
  }

  expect(tapCount).toBe(8);
  expect((await saveEntry()).rounds).toEqual(names.map((name) => buildRound(name)));
});

it('gives each prefilled round a partner in one tap', async () => {
  await renderForm('/entry/new?roundCount=3');

  await pressButton('Add round with Sam');
  await pressButton('Add round with Aiko');

  expect((await saveEntry()).rounds).toEqual(['Sam', 'Aiko', null].map((name) => buildRound(name)));
});

it('keeps a round that was added without a partner', async () => {
  await renderForm();
  await pressButton('Add round with other partner');
  await pressButton('Done');

  await pressButton('Add round with Sam');

  expect((await saveEntry()).rounds).toEqual([buildRound(null), buildRound('Sam')]);
});

it('does not offer an opponent as a partner', async () => {
  await renderForm();

  expect(screen.queryByText('Luca')).not.toBeOnTheScreen();
});

it('stops accepting rounds at the limit', async () => {
  const rounds = Array.from({ length: MAX_ROUNDS_PER_ENTRY - 1 }, () => buildRound('Sam'));
  await renderJournal([buildEntry({ id: 'entry', rounds })], '/entry/entry');

  await pressButton('Add round with Sam');

  expect(screen.queryByLabelText(/^Add round/)).not.toBeOnTheScreen();
});

it('keeps the row of an uncommon technique after its count is cleared', async () => {
  const rounds = [buildRound('Sam', [buildTechnique('Knee cut', { landedCount: 3 })])];
  await renderJournal([buildEntry({ id: 'entry', rounds })], '/entry/entry');
  await pressButton(/^Round 1/);

  await pressButton('Clear Knee cut');

  expect(screen.getByLabelText('Increase Knee cut landed')).toBeOnTheScreen();
});

describe('a round’s sheet', () => {
  beforeEach(async () => {
    await renderForm();
    await pressButton('Add round with Sam');
    await pressButton('Round 1 · Sam');
  });

  it('counts each outcome in one tap, in the round only', async () => {
    await pressButton('Increase Heel hook caught in');
    await pressButton('Increase Sweep landed');
    await pressButton('Done');

    const outcomes = [
      buildTechnique('Heel hook', { concededCount: 1 }),
      buildTechnique('Sweep', { landedCount: 1 }),
    ];
    expect(await saveEntry()).toMatchObject({
      techniques: [],
      rounds: [buildRound('Sam', outcomes)],
    });
  });

  it('clears an outcome', async () => {
    await pressButton('Increase Pass landed');

    await pressButton('Clear Pass');
    await pressButton('Done');

    expect((await saveEntry()).rounds).toEqual([buildRound('Sam')]);
  });

  it('reopens with a row for a picked technique', async () => {
    await pressButton('Another technique');
    await enterText('Search or type your own', 'kimura');

    await pressButton('Kimura');

    expect(screen.getByLabelText('Increase Kimura landed')).toBeOnTheScreen();
  });

  it('does not offer a position to count', async () => {
    await pressButton('Another technique');

    await enterText('Search or type your own', 'mount');

    expect(screen.queryByRole('button', { name: 'Mount' })).not.toBeOnTheScreen();
  });

  it('takes a typed partner', async () => {
    await enterText('Partner’s name', ' Helio ');
    await pressButton('Done');

    expect((await saveEntry()).rounds).toEqual([buildRound('Helio')]);
  });

  it('removes its round', async () => {
    await pressButton('Remove round');

    expect((await saveEntry()).rounds).toEqual([]);
  });

  it('restores a removed round with its outcomes on Undo', async () => {
    await pressButton('Increase Sweep landed');
    await pressButton('Remove round');

    await pressButton('Undo');

    const outcomes = [buildTechnique('Sweep', { landedCount: 1 })];
    expect((await saveEntry()).rounds).toEqual([buildRound('Sam', outcomes)]);
  });

  it('keeps a round that was added between a removal and its Undo', async () => {
    await pressButton('Remove round');
    await pressButton('Add round with Aiko');

    await pressButton('Undo');

    expect((await saveEntry()).rounds).toEqual([buildRound('Sam'), buildRound('Aiko')]);
  });
});

describe('a competition', () => {
  beforeEach(async () => {
    await renderForm();
    await selectOption('Competition');
    await enterText('Event', 'Winter Open');
    await selectOption('Silver');
    await pressButton('Add a win');
    await pressButton('Add a loss');
  });

  it('is saved with its event, medal and matches', async () => {
    expect(await saveEntry()).toMatchObject({
      eventName: 'Winter Open',
      medal: 'silver',
      rounds: [buildRound(null, [], 'win'), buildRound(null, [], 'loss')],
    });
  });

  it('is saved without them as another session type', async () => {
    await selectOption('Class');

    expect(await saveEntry()).toMatchObject({
      eventName: null,
      medal: null,
      rounds: [buildRound(null), buildRound(null)],
    });
  });
});

it('shows typed partners as opponents in a competition', async () => {
  await renderForm();
  await enterText('Partner', 'Luca');

  await selectOption('Competition');

  expect(screen.getByLabelText('Opponents')).toHaveDisplayValue('Luca');
});
