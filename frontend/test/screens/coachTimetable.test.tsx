import { screen } from '@testing-library/react-native';

import { listSlots, listTaughtClasses } from '@/db/coach/liveRecords';
import { listScheduledClasses } from '@/db/coach/scheduleQueries';
import { listDays, listWeekDays } from '@/utils/dates';
import { buildSlot, buildWrestlingSlot } from '@test/builders/coach';
import { chooseMenuAction, countTaps, renderSchedule } from '@test/coachDevice';
import {
  enterText,
  pickDateTime,
  pressButton,
  selectOption,
  toggleCheckbox,
} from '@test/interactions';

const MONDAY_AND_FRIDAY = [buildSlot(), buildSlot({ id: 'friday', weekday: 5 })];

const getCard = (title) => screen.getByLabelText(new RegExp(`^${title} at`));
const listNextWeek = (database) => listScheduledClasses(database, listWeekDays('2027-01-11'));

it('opens on the class that is on now', async () => {
  await renderSchedule({ class_slot: MONDAY_AND_FRIDAY });

  expect(getCard('Fundamentals')).toHaveTextContent(/On now/);
});

it('opens on the next class once today’s are over', async () => {
  await renderSchedule({
    class_slot: [buildSlot({ weekday: 5, startTime: '07:00' }), buildWrestlingSlot()],
  });

  expect(getCard('Wrestling')).toHaveTextContent(/Next/);
});

describe('a new class', () => {
  async function startClass() {
    const device = await renderSchedule();
    await pressButton('Add class');
    await enterText('Title', 'Kids');
    return device;
  }

  it('starts this week', async () => {
    const { database } = await startClass();

    await pressButton('Save class');

    expect(await listSlots(database)).toMatchObject([{ startDate: '2027-01-04' }]);
  });

  it('is shown on its first date when it starts later', async () => {
    await startClass();

    await pickDateTime('Date', new Date(2027, 1, 1));
    await pressButton('Save class');

    expect(screen.getByRole('radio', { name: /^Friday, February 5: 1 class/ })).toBeChecked();
  });

  it('can need no lesson', async () => {
    await startClass();

    await toggleCheckbox(/^Needs a lesson/);
    await pressButton('Save class');

    expect(getCard('Kids')).not.toHaveTextContent(/No lesson planned/);
  });

  it('keeps its weekday when its draft is restored from another day', async () => {
    const device = await startClass();

    await device.launchApp('/coach/class/new?weekday=6');

    expect(screen.getByRole('checkbox', { name: /day$/, checked: true })).toHaveAccessibleName(
      'Friday',
    );
  });
});

describe('an edit of a weekly class', () => {
  async function editFridayClass() {
    const device = await renderSchedule({ class_slot: MONDAY_AND_FRIDAY });
    await chooseMenuAction('Edit weekly class');
    return device;
  }

  it('moves it to another weekday', async () => {
    const { database } = await editFridayClass();

    await selectOption('Saturday');
    await pressButton('Save class');

    expect(await listNextWeek(database)).toMatchObject([{ weekday: 1 }, { weekday: 6 }]);
  });

  it('changes only its own weekday', async () => {
    const { database } = await editFridayClass();

    await selectOption('Marcus');
    await pressButton('Save class');

    expect(await listNextWeek(database)).toMatchObject([
      { trainerName: 'Ana' },
      { trainerName: 'Marcus' },
    ]);
  });

  it('can include the same class on its other weekdays', async () => {
    const { database } = await editFridayClass();

    await selectOption('Marcus');
    await toggleCheckbox(/^Also change Mon/);
    await pressButton('Save class');

    expect(await listNextWeek(database)).toMatchObject([
      { trainerName: 'Marcus' },
      { trainerName: 'Marcus' },
    ]);
  });
});

describe('a weekly class opened on next week', () => {
  const listTwoWeeks = (database) => listScheduledClasses(database, listDays('2027-01-04', 14));

  async function editNextFridayClass() {
    const device = await renderSchedule({ class_slot: [buildSlot({ weekday: 5 })] });
    await pressButton('Next week');
    await chooseMenuAction('Edit weekly class');
    return device;
  }

  it('moves to an earlier weekday of that week', async () => {
    const { database } = await editNextFridayClass();

    await selectOption('Thursday');
    await pressButton('Save class');

    expect(await listTwoWeeks(database)).toMatchObject([{ weekday: 5 }, { weekday: 4 }]);
  });

  it('is deleted from that week on', async () => {
    const { database } = await editNextFridayClass();

    await pressButton('Delete class');
    expect(screen.getByText('Delete this class from Jan 11 on?')).toBeOnTheScreen();
    await pressButton('Delete');

    expect(await listTwoWeeks(database)).toMatchObject([{ date: '2027-01-08' }]);
  });
});

describe('unmarked classes', () => {
  const renderUnmarkedClasses = () => renderSchedule({ class_slot: MONDAY_AND_FRIDAY });

  it('are counted for this week and last week', async () => {
    await renderUnmarkedClasses();

    expect(screen.getByText('3 classes not marked')).toBeOnTheScreen();
  });

  it('of one week are marked taught in three taps', async () => {
    const { database } = await renderUnmarkedClasses();

    const tapCount = await countTaps(async () => {
      await pressButton('Catch up');
      await pressButton('Leave out this week');
      await pressButton('Mark 2 taught');
    });

    expect(await listTaughtClasses(database)).toMatchObject([
      { date: '2026-12-28' },
      { date: '2027-01-01' },
    ]);
    expect(tapCount).toBe(3);
  });

  it('are unmarked again by Undo', async () => {
    await renderUnmarkedClasses();
    await pressButton('Catch up');
    await pressButton('Mark 3 taught');
    expect(screen.getByText('Marked 3 classes taught')).toBeOnTheScreen();

    await pressButton(/^Undo/);

    expect(screen.getByText('3 classes not marked')).toBeOnTheScreen();
  });
});
