import { screen } from '@testing-library/react-native';

import { MAX_CURRICULUM_LESSONS } from '@/constants/coach';
import { listCurricula } from '@/db/coach/liveRecords';
import { listScheduledClasses } from '@/db/coach/scheduleQueries';
import { listDays } from '@/utils/dates';
import {
  buildClosure,
  buildCurriculum,
  buildCurriculumRecords,
  buildSlot,
  buildTaughtClass,
} from '@test/builders/coach';
import { countTaps, renderSchedule } from '@test/coachDevice';
import { enterText, pickDateTime, pressButton, pressTab, toggleCheckbox } from '@test/interactions';
import { renderApp } from '@test/testDevice';

const renderCurriculum = (path, records = {}) =>
  renderApp(`/coach/curriculum/${path}`, { records: buildCurriculumRecords(records) });
const getButton = (name) => screen.getByRole('button', { name });

it('sets up a repeating twelve-week curriculum in seven taps besides typing', async () => {
  const titles = Array.from({ length: 12 }, (_, index) => `Lesson ${index + 1}`);
  const { database } = await renderApp('/more', {
    records: { class_slot: [buildSlot(), buildSlot({ id: 'midweek', weekday: 3 })] },
  });

  const tapCount = await countTaps(async () => {
    await pressButton(/^Coach/);
    await pressTab('Lesson Plans');
    await pressButton('New curriculum');
    await enterText('Name', 'Basics');
    await enterText('New lessons, one title a line', titles.join('\n'));
    await toggleCheckbox(/^Fundamentals/);
    await pressButton('Save curriculum');
  });

  const classes = await listScheduledClasses(database, listDays('2027-01-04', 13 * 7));
  expect(classes.map(({ lessonTitle }) => lessonTitle)).toEqual(
    [...titles, titles[0]].flatMap((title) => [title, title]),
  );
  expect(tapCount).toBe(7);
});

it('continues a curriculum that began before its classes were added', async () => {
  await renderCurriculum('basics', { class_slot: [buildSlot({ startDate: '2027-01-04' })] });
  await pressButton('Edit curriculum');

  await pickDateTime('Date', new Date(2026, 11, 21));
  await pressButton('Save curriculum');

  expect(screen.getByText('Week 3 of 3')).toBeOnTheScreen();
});

describe('a curriculum in its second pass', () => {
  async function editInSecondWeek() {
    await renderCurriculum('basics', {
      curriculum: [buildCurriculum({ startDate: '2026-12-07' })],
    });
    await pressButton('Edit curriculum');
  }

  it('keeps its week when a lesson is added', async () => {
    await editInSecondWeek();

    await enterText('New lessons, one title a line', 'Knee cut');
    await pressButton('Save curriculum');

    expect(screen.getByText('Week 2 of 4')).toBeOnTheScreen();
  });

  it('finishes that pass when Repeat is turned off', async () => {
    await editInSecondWeek();

    await toggleCheckbox(/^Repeat/);
    await pressButton('Save curriculum');

    expect(screen.getByText('Week 2 of 3')).toBeOnTheScreen();
  });
});

it('moves a lesson back when its week is closed', async () => {
  await renderSchedule(buildCurriculumRecords());
  await pressButton('Close the gym');
  await pressButton('The whole week');
  await pressButton('Save closure');

  await pressButton('Next week');

  expect(getButton('Open lesson: Week 2')).toBeOnTheScreen();
});

it('returns a lesson to its week when the closure is deleted', async () => {
  await renderSchedule(
    buildCurriculumRecords({
      gym_closure: [buildClosure()],
      class_slot: [buildSlot({ weekday: 5 })],
    }),
  );
  await pressButton('Next week');
  await pressButton(/^Edit closure/);

  await pressButton('Delete closure');
  await pressButton('Delete');

  expect(getButton('Open lesson: Week 2')).toBeOnTheScreen();
});

it('says how many of this week’s classes were taught', async () => {
  await renderCurriculum('basics', {
    taught_class: [buildTaughtClass('2027-01-04', { lessonPlanId: 'week-1' })],
  });

  expect(getButton('Jan 4, Week 1, This week · 1 of 1 taught')).toBeOnTheScreen();
});

it('shows a closed week among the lessons', async () => {
  await renderCurriculum('basics', { gym_closure: [buildClosure()] });

  expect(screen.getByText('Gym closed')).toBeOnTheScreen();
});

it('shares a curriculum as text', async () => {
  const { services } = await renderCurriculum('basics');

  await pressButton('Share curriculum');

  expect(services.documentAccess.shareText).toHaveBeenCalledWith(
    expect.stringContaining('Week 3 (Jan 18)'),
  );
});

it('returns to Lesson Plans when a curriculum is deleted', async () => {
  await renderSchedule(buildCurriculumRecords());
  await pressTab('Lesson Plans');
  await pressButton(/^Basics curriculum/);
  await pressButton('Edit curriculum');

  await pressButton('Delete curriculum');
  await pressButton('Delete');

  expect(getButton('New curriculum')).toBeOnTheScreen();
});

describe('choosing a saved plan', () => {
  async function addSavedPlan(lessonPlanIds) {
    const { database } = await renderCurriculum('basics/edit', {
      curriculum: [buildCurriculum({ lessonPlanIds })],
    });
    await pressButton(/^From your plans/);
    await toggleCheckbox(/^Winning the underhook/);
    return database;
  }

  it('appends it to the curriculum', async () => {
    const database = await addSavedPlan(['week-1']);

    await pressButton('Done');
    await pressButton('Save curriculum');

    expect(await listCurricula(database)).toMatchObject([
      { lessonPlanIds: ['week-1', 'underhook'] },
    ]);
  });

  it('is refused at the lesson limit', async () => {
    await addSavedPlan(
      Array.from({ length: MAX_CURRICULUM_LESSONS }, (_, index) => `plan-${index}`),
    );

    expect(screen.getByText('A curriculum takes at most 104 lessons')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: /^Winning the underhook/ })).not.toBeChecked();
  });
});

it('restores a removed lesson to its week with Undo', async () => {
  await renderCurriculum('basics/order');
  await pressButton('Options for Week 2');
  await pressButton('Remove');
  expect(screen.getByText('Removed “Week 2”')).toBeOnTheScreen();

  await pressButton(/^Undo/);

  expect(getButton('Week 2, Week 2')).toBeOnTheScreen();
});
