import { screen, within } from '@testing-library/react-native';

import {
  ANA,
  buildOverride,
  buildSlot,
  buildTaughtClass,
  buildWrestlingSlot,
  MARCUS,
} from '@test/builders/coach';
import { chooseMenuAction, renderSchedule } from '@test/coachDevice';
import { pressButton, pressTab, selectOption } from '@test/interactions';

const TODAY = '2027-01-08';
const FUNDAMENTALS = buildSlot({ weekday: 5 });
const WRESTLING = buildWrestlingSlot({ weekday: 5 });

const getCard = (title) => within(screen.getByLabelText(new RegExp(`^${title} at`)));

async function substituteMarcus() {
  await chooseMenuAction('Choose substitute');
  await selectOption('Marcus');
}

it('shows a substitute on the card', async () => {
  await renderSchedule({ class_slot: [FUNDAMENTALS] });

  await substituteMarcus();

  expect(screen.getByText(/^Marcus \(substitute\)/)).toBeOnTheScreen();
});

describe('removing a substitute', () => {
  beforeEach(() =>
    renderSchedule({
      class_slot: [FUNDAMENTALS],
      class_override: [buildOverride('fundamentals', TODAY, { trainerId: MARCUS.id })],
    }),
  );

  it('from a class says who gets it', async () => {
    await chooseMenuAction('Change substitute');

    expect(screen.getByRole('radio', { name: 'No substitute, Ana teaches' })).toBeOnTheScreen();
  });

  it('from the trainers says who gets each class', async () => {
    await pressTab('Trainers');
    await pressButton(/^Marcus/);

    await pressButton('Delete trainer');

    expect(screen.getByText(/Fundamentals on Fri, Jan 8 goes back to Ana\.$/)).toBeOnTheScreen();
  });
});

it('warns when "Taught by" names a trainer with a simultaneous class', async () => {
  await renderSchedule({ class_slot: [FUNDAMENTALS, WRESTLING] });
  await pressButton(/^Mark taught: Fundamentals/);

  await pressButton('Taught by: Ana');
  await selectOption('Marcus');

  expect(screen.getByText('Marcus also has Wrestling at this time')).toBeOnTheScreen();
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
