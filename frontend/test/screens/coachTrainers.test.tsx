import { screen } from '@testing-library/react-native';

import { listTrainers } from '@/db/coach/liveRecords';
import { ANA, buildSlot, buildTaughtClass, buildWrestlingSlot, MARCUS } from '@test/builders/coach';
import { enterText, pressButton, pressTab, selectOption } from '@test/interactions';
import { renderApp } from '@test/testDevice';

async function renderTrainers(records = {}) {
  const device = await renderApp('/coach', { records });
  await pressTab('Trainers');
  return device;
}

it('adds a trainer', async () => {
  const { database } = await renderTrainers();

  await pressButton('Add a trainer');
  await enterText('Name', ' Yuki ');
  await selectOption('Purple');
  await enterText('Notes', 'Mornings only');
  await pressButton('Save trainer');

  expect(await listTrainers(database)).toMatchObject([
    { name: 'Yuki', belt: 'purple', notes: 'Mornings only' },
  ]);
});

it('shows an edited belt in the list', async () => {
  await renderTrainers({ trainer: [MARCUS] });

  await pressButton(/^Marcus, Brown belt/);
  await selectOption('Black');
  await pressButton('Save trainer');

  expect(screen.getByRole('button', { name: /^Marcus, Black belt/ })).toBeOnTheScreen();
});

it('shows a trainer’s weekly classes and classes taught', async () => {
  await renderTrainers({
    trainer: [ANA, MARCUS],
    class_slot: [buildSlot({ id: 'midweek', weekday: 3 }), buildSlot(), buildWrestlingSlot()],
    taught_class: [buildTaughtClass('2027-01-04')],
  });

  expect(screen.getByRole('button', { name: /^Ana/ })).toHaveAccessibleName(
    'Ana, Black belt, 2 classes a week, 1 class taught, Fundamentals · Mon, Wed 6:00 PM',
  );
});

it('sorts trainers naturally', async () => {
  await renderTrainers({
    trainer: [
      { ...ANA, name: 'Coach 10' },
      { ...MARCUS, name: 'Coach 2' },
    ],
  });

  expect(screen.getAllByText(/^Coach \d/)[0]).toHaveTextContent('Coach 2');
});

describe('adding a trainer from the class form', () => {
  beforeEach(async () => {
    await renderApp('/coach/class/new');
    await enterText('Title', 'Kids');
    await pressButton('Add a trainer');
    await enterText('Name', 'Yuki');
    await pressButton('Save trainer');
  });

  it('keeps the form', () => {
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Kids');
  });

  it('selects the trainer', () => {
    expect(screen.getByRole('radio', { name: 'Yuki' })).toBeChecked();
  });
});
