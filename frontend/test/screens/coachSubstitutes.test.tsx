import { screen, within } from '@testing-library/react-native';

import { ANA, buildSlot, buildTaughtClass, buildWrestlingSlot, MARCUS } from '@test/builders/coach';
import { pressButton, selectOption } from '@test/interactions';
import { renderApp } from '@test/testDevice';

const TODAY = '2027-01-08';
const FUNDAMENTALS = buildSlot({ weekday: 5 });
const WRESTLING = buildWrestlingSlot({ weekday: 5 });

const renderSchedule = (records) =>
  renderApp('/coach', { records: { trainer: [ANA, MARCUS], ...records } });
const getCard = (title) => within(screen.getByLabelText(new RegExp(`^${title} at`)));

async function substituteMarcus() {
  await pressButton(/^More for Fundamentals/);
  await pressButton('Choose substitute');
  await selectOption('Marcus');
}

it('shows a substitute on the card', async () => {
  await renderSchedule({ class_slot: [FUNDAMENTALS] });

  await substituteMarcus();

  expect(screen.getByText(/^Marcus \(substitute\)/)).toBeOnTheScreen();
});

describe('a substitute with a simultaneous class', () => {
  it('is rejected with the name of that class', async () => {
    await renderSchedule({ class_slot: [FUNDAMENTALS, WRESTLING] });

    await substituteMarcus();

    expect(
      screen.getByText('Overlaps Wrestling, which Marcus teaches on Fri, Jan 8, 6:00–7:00 PM'),
    ).toBeOnTheScreen();
  });

  it('can swap classes with the trainer', async () => {
    await renderSchedule({ class_slot: [FUNDAMENTALS, WRESTLING] });
    await substituteMarcus();

    await pressButton('Swap');

    expect(getCard('Fundamentals').getByText(/^Marcus \(substitute\)/)).toBeOnTheScreen();
    expect(getCard('Wrestling').getByText(/^Ana \(substitute\)/)).toBeOnTheScreen();
  });

  it.each([
    [
      'this class has no trainer',
      { class_slot: [{ ...FUNDAMENTALS, trainerId: null }, WRESTLING] },
    ],
    [
      'the other class was taught',
      {
        class_slot: [FUNDAMENTALS],
        taught_class: [
          buildTaughtClass(TODAY, {
            id: `wrestling:${TODAY}`,
            slotId: 'wrestling',
            classTitle: 'Wrestling',
            trainerId: MARCUS.id,
          }),
        ],
      },
    ],
  ])('is offered no swap when %s', async (_description, records) => {
    await renderSchedule(records);

    await substituteMarcus();

    expect(screen.getByText(/^Overlaps Wrestling/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Swap' })).toBeNull();
  });
});

describe('an overlap that sync produced', () => {
  it('shows on the card', async () => {
    await renderSchedule({ class_slot: [FUNDAMENTALS, { ...WRESTLING, trainerId: ANA.id }] });

    expect(screen.getByText('Ana also has Wrestling at this time')).toBeOnTheScreen();
  });

  describe('across two weeks', () => {
    beforeEach(() =>
      renderSchedule({
        class_slot: [
          buildSlot({ weekday: 7, startTime: '23:30' }),
          buildWrestlingSlot({ startTime: '00:15', trainerId: ANA.id }),
        ],
      }),
    );

    it('shows on Sunday’s card', async () => {
      await selectOption(/^Sunday/);

      expect(screen.getByText('Ana also has Wrestling at this time')).toBeOnTheScreen();
    });

    it('shows on the next Monday’s card', async () => {
      await pressButton('Next week');
      await selectOption(/^Monday/);

      expect(screen.getByText('Ana also has Fundamentals at this time')).toBeOnTheScreen();
    });
  });
});
