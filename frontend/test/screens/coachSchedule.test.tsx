import { act, fireEvent, screen } from '@testing-library/react-native';

import { listOverrides, listSlots } from '@/db/coach/liveRecords';
import { usePreferencesStore } from '@/store/preferencesStore';
import {
  buildLessonPlan,
  buildOverride,
  buildSlot,
  buildWrestlingSlot,
} from '@test/builders/coach';
import { chooseMenuAction, renderSchedule } from '@test/coachDevice';
import {
  enterText,
  flushAsyncWork,
  pickDateTime,
  pressButton,
  pressElement,
  pressTab,
  selectOption,
  toggleCheckbox,
} from '@test/interactions';
import { renderApp } from '@test/testDevice';

// The test device's clock is on Friday 8 January 2027.
const FRIDAY = 5;

async function fillMondayClass(title) {
  await pressButton('Add class');
  await enterText('Title', title);
  await toggleCheckbox('Friday');
  await toggleCheckbox('Monday');
  await pickDateTime('Time', new Date(2027, 0, 8, 18, 0));
  await selectOption('Ana');
}

it('acceptance 10: rejects a second Monday 18:00 class for the same trainer', async () => {
  const { database } = await renderSchedule({});
  await fillMondayClass('Fundamentals');
  await pressButton('Save class');

  await selectOption(/^Friday/);
  await fillMondayClass('No-Gi');
  await pressButton('Save class');

  expect(
    screen.getByText('Overlaps Fundamentals, which Ana teaches on Monday, 6:00–7:00 PM'),
  ).toBeOnTheScreen();
  expect(await listSlots(database)).toMatchObject([{ title: 'Fundamentals', weekday: 1 }]);
});

it('adds one slot per weekday on a double tap of Save', async () => {
  const { database } = await renderSchedule({});
  await fillMondayClass('Fundamentals');
  await toggleCheckbox('Sunday');

  const saveButton = screen.getByRole('button', { name: 'Save class' });
  fireEvent.press(saveButton);
  await pressElement(saveButton);

  expect(await listSlots(database)).toMatchObject([{ weekday: 1 }, { weekday: 7 }]);
});

it('keeps the form when the write fails', async () => {
  const { connection } = await renderSchedule({});
  await fillMondayClass('Fundamentals');
  connection.failurePattern = /insert into "class_slot"/;

  await pressButton('Save class');

  expect(screen.getByText(/^Not saved yet/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Fundamentals');
});

it('starts the grid on the preferred first day of the week', async () => {
  await renderSchedule({ class_slot: [buildSlot()] });

  act(() => usePreferencesStore.setState({ weekStartsOn: 0 }));
  await flushAsyncWork();

  const [firstDay, secondDay] = screen.getAllByRole('radio');
  expect(firstDay).toHaveAccessibleName('Sunday, January 10: 0 classes');
  expect(secondDay).toHaveAccessibleName('Monday, January 11: 1 class, 1 with no lesson');
});

it('plans each further week of a programme in three taps', async () => {
  const { database } = await renderSchedule({
    class_slot: [buildSlot(), buildSlot({ id: 'friday', weekday: FRIDAY }), buildWrestlingSlot()],
    lesson_plan: [buildLessonPlan(), buildLessonPlan({ id: 'escapes', title: 'Escapes' })],
  });
  await pressButton('Next week');
  await pressButton(/^Plan lesson/);
  await toggleCheckbox('Also for 1 more Fundamentals class this week');
  await selectOption(/^Winning the underhook/);

  await pressButton('Next week');
  await pressButton(/^Plan lesson/);
  await selectOption(/^Escapes/);

  const overrides = await listOverrides(database);
  expect(overrides.map(({ date, lessonPlanId }) => `${date} ${lessonPlanId}`).sort()).toEqual([
    '2027-01-11 underhook',
    '2027-01-15 underhook',
    '2027-01-18 escapes',
    '2027-01-22 escapes',
  ]);
});

it('attaches a plan that is written from a class', async () => {
  await renderSchedule({ class_slot: [buildSlot({ weekday: FRIDAY })] });
  await chooseMenuAction('Plan lesson');
  await pressButton('New lesson plan');
  await enterText('Title', 'Escapes');

  await pressButton('Save lesson plan');

  expect(screen.getByRole('button', { name: 'Open lesson: Escapes' })).toBeOnTheScreen();
});

it('does not offer to mark a cancelled class taught', async () => {
  await renderSchedule({ class_slot: [buildSlot({ weekday: FRIDAY })] });

  await chooseMenuAction('Cancel on this date');

  expect(screen.getByText('Cancelled')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Mark taught/ })).toBeNull();
});

it('restores a cancelled class', async () => {
  await renderSchedule({
    class_slot: [buildSlot({ weekday: FRIDAY })],
    class_override: [buildOverride('fundamentals', '2027-01-08', { cancelled: true })],
  });
  await pressButton('Today');

  await pressButton(/^Restore class/);

  expect(screen.getByRole('button', { name: /^Mark taught/ })).toBeOnTheScreen();
});

it('shares the week on screen', async () => {
  const { services } = await renderSchedule({ class_slot: [buildSlot()] });

  await pressButton('Share week');
  await pressButton('All classes');

  expect(services.documentAccess.shareText).toHaveBeenCalledWith(
    expect.stringMatching(/Monday, January 11\n.*Fundamentals · Ana$/),
  );
});

it('shows the next class on the More screen', async () => {
  await renderApp('/more', {
    records: { class_slot: [buildSlot({ weekday: FRIDAY }), buildWrestlingSlot({ weekday: 6 })] },
  });

  expect(screen.getByText('Next: Wrestling, tomorrow 6:00 PM')).toBeOnTheScreen();
});

it.each([
  ['Schedule', 'No classes yet'],
  ['Lesson Plans', 'No lesson plans yet'],
  ['Trainers', 'No trainers yet'],
  ['History', 'Nothing taught yet'],
])('recovers from a failed load of %s with Retry', async (tabName, expectedText) => {
  const { connection } = await renderApp('/more');
  connection.failurePattern = /^select/;
  await pressButton(/^Coach/);
  await pressTab(tabName);
  connection.failurePattern = null;

  await pressButton('Retry');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('ignores a tap on the previous week’s class while the next week loads', async () => {
  const { connection } = await renderSchedule({ class_slot: [buildSlot({ weekday: FRIDAY })] });
  connection.executeStatement = () => new Promise(() => {});
  await pressButton('Next week');

  await pressButton(/^More for Fundamentals/);

  expect(screen.queryByText('Edit weekly class')).not.toBeOnTheScreen();
});
