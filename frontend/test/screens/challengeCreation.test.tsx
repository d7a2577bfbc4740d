import { fireEvent, screen } from '@testing-library/react-native';

import { challenges } from '@/db/schema/challenges';
import { enterText, flushAsyncWork, pressButton, pressTab, selectOption } from '@test/interactions';
import { renderApp } from '@test/testDevice';

async function renderCustomForm() {
  const device = await renderApp('/challenges/new');
  await pressTab('Your own');
  await pressButton(/^Technique:/);
  await pressButton('Kimura');
  return device;
}

it('acceptance 9: three presses of +1 complete a target of 3 in 7 days', async () => {
  await renderCustomForm();
  await enterText('Target', '3');
  await selectOption('7 days');
  await pressButton('Start challenge');
  expect(screen.getByText('Active')).toBeOnTheScreen();

  await pressButton('+1');
  await pressButton('+1');
  await pressButton('+1');

  expect(screen.getByText('Completed')).toBeOnTheScreen();
});

it('starts a template today', async () => {
  await renderApp('/challenges/new');

  await pressButton(/^Arm collector/);
  await pressButton('Start challenge');

  expect(screen.getByText('10 submissions in 30 days · last day Feb 7')).toBeOnTheScreen();
});

it('copies a template into the form', async () => {
  await renderApp('/challenges/new');

  await pressButton(/^Kimura trap/);
  await pressButton('Change the numbers');

  expect(screen.getByLabelText('Days')).toHaveDisplayValue('45');
});

it('keeps the form while the templates show', async () => {
  await renderCustomForm();

  await pressTab('Ready-made');
  await pressTab('Your own');

  expect(screen.getByRole('button', { name: 'Technique: Kimura' })).toBeOnTheScreen();
});

it('opens the form with the technique parameter and the noun of its kind', async () => {
  await renderApp('/challenges/new?technique=knee%20slice');

  await pressButton('Start challenge');

  expect(screen.getByText('10 passes in 30 days · last day Feb 7')).toBeOnTheScreen();
});

it('does not offer a position as a custom name', async () => {
  await renderApp('/challenges/new?technique=Armbar');
  await pressButton(/^Technique:/);

  await enterText('Search or type your own', 'Spider guard');

  expect(screen.getByText(/isn’t something you can land/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Use “)?Spider guard”?$/ })).toBeNull();
});

it('rejects a target above the limit', async () => {
  await renderCustomForm();
  await enterText('Target', '1001');

  await pressButton('Start challenge');

  expect(screen.getByText('The target must be 1–1,000')).toBeOnTheScreen();
});

it('creates one challenge on a double tap of Start', async () => {
  const { database } = await renderCustomForm();

  const startButton = screen.getByRole('button', { name: 'Start challenge' });
  fireEvent.press(startButton);
  fireEvent.press(startButton);
  await flushAsyncWork();

  expect(await database.select().from(challenges)).toHaveLength(1);
});

it('stays on the form when saving fails', async () => {
  const { connection } = await renderCustomForm();
  connection.failurePattern = /insert into "challenge"/;

  await pressButton('Start challenge');

  expect(screen.getByText(/^Not saved yet/)).toBeOnTheScreen();
});
