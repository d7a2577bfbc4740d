import { screen } from '@testing-library/react-native';
import { screen as routerScreen } from 'expo-router/testing-library';

import { buildBreak, buildPromotion } from '@test/builders/belt';
import { buildEntryOnDay } from '@test/builders/journal';
import { enterText, pickDateTime, pressButton, selectOption } from '@test/interactions';
import { renderApp } from '@test/testDevice';

const ENTRIES = ['2026-11-30', '2026-12-07', '2027-01-04'].map((day) => buildEntryOnDay(day));
const RECORDS = {
  journal_entry: ENTRIES,
  promotion: [buildPromotion('2026-12-01', 'blue'), buildPromotion('2027-01-02', 'blue', 4)],
};

const renderBelt = (records = {}) => renderApp('/belt', { records: { ...RECORDS, ...records } });

async function openAddSheet(name) {
  await pressButton('Add to your story');
  await pressButton(name);
}

it('adds a first belt from More', async () => {
  await renderApp('/more');
  await pressButton(/^Belt/);

  await pressButton('Add your belt');
  await selectOption('Purple');
  await selectOption('2 stripes');
  await pressButton('Save promotion');

  expect(screen.getByRole('heading', { name: 'Purple, 2 stripes' })).toBeOnTheScreen();
});

it('suggests the next belt after a fourth stripe', async () => {
  await renderBelt();

  await openAddSheet('Promotion');
  await pressButton('Save promotion');

  expect(screen.getByRole('heading', { name: 'Purple belt' })).toBeOnTheScreen();
});

describe('the form of a stored promotion', () => {
  beforeEach(async () => {
    await renderBelt();
    await pressButton(/^Fourth stripe/);
    await pressButton('Edit promotion');
  });

  it('saves an edit', async () => {
    await selectOption('1 stripe');
    await pressButton('Save promotion');

    expect(screen.getByRole('heading', { name: 'Blue, 1 stripe' })).toBeOnTheScreen();
  });

  it('restores a deletion with Undo', async () => {
    await pressButton('Delete promotion');
    expect(screen.getByRole('heading', { name: 'Blue belt' })).toBeOnTheScreen();

    await pressButton('Undo');

    expect(screen.getByRole('heading', { name: 'Blue, 4 stripes' })).toBeOnTheScreen();
  });

  it('asks before Close discards typed text', async () => {
    await enterText('Notes', 'From Ana');

    await pressButton('Close');

    expect(screen.getByText('You haven’t saved this.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('From Ana');
  });
});

it('opens the sessions at the current belt', async () => {
  await renderBelt();

  await pressButton('Sessions: 2');

  expect(routerScreen).toHavePathnameWithParams('/sessions?startDay=2026-12-01&endDay=2027-01-08');
});

it('opens a competition', async () => {
  const entry = buildEntryOnDay('2026-12-19', { id: 'event', sessionType: 'competition' });
  await renderBelt({ journal_entry: [entry] });

  await pressButton(/^Competition/);

  expect(routerScreen).toHavePathname('/session/event');
});

it('adds earlier mat time to the lifetime hours on Stats', async () => {
  const device = await renderBelt();
  await openAddSheet('Earlier mat time');
  await enterText('Hours', '300');
  await pressButton('Save mat time');

  await device.launchApp('/stats');

  expect(screen.getByText('303 h on the mat')).toBeOnTheScreen();
});

it('restores the streak with a break that is added afterwards', async () => {
  await renderApp('/more', { records: RECORDS });
  expect(screen.getByText(/1 week streak/)).toBeOnTheScreen();
  await pressButton(/^Belt/);

  await openAddSheet('Break');
  await pickDateTime('First day', new Date(2026, 11, 7));
  await pressButton('Save break');
  await pressButton('Back');

  expect(screen.getByText(/3 week streak/)).toBeOnTheScreen();
});

it('names a deleted break in its toast', async () => {
  await renderBelt({ training_break: [buildBreak('2027-01-06')] });

  await pressButton(/^On a break/);
  await pressButton('Delete break');

  expect(screen.getByText('Break from Jan 6 deleted')).toBeOnTheScreen();
});

it('recovers from a failed read with Retry', async () => {
  const device = await renderBelt();
  device.connection.failurePattern = /from "training_break"/;
  await device.launchApp('/belt');

  device.connection.failurePattern = null;
  await pressButton('Retry');

  expect(screen.getByText('Your story')).toBeOnTheScreen();
});

describe('the week card', () => {
  it('opens Belt from the sessions since the last stripe', async () => {
    await renderApp('/journal', { records: RECORDS });

    await pressButton(/1 session since your last stripe/);

    expect(routerScreen).toHavePathname('/belt');
  });

  it('shows no rank without a promotion', async () => {
    await renderApp('/journal', { records: { journal_entry: ENTRIES } });

    expect(screen.getByText('This week')).toBeOnTheScreen();
    expect(screen.queryByText(/since your/)).toBeNull();
  });
});
