import { screen } from 'expo-router/testing-library';

import { listTaughtClasses } from '@/db/coach/liveRecords';
import { listEntries } from '@/db/journal/journalQueries';
import { ANA, buildLessonPlan, buildSlot, buildTaughtClass, MARCUS } from '@test/builders/coach';
import { buildEntry } from '@test/builders/journal';
import { chooseMenuAction, renderSchedule } from '@test/coachDevice';
import { enterText, pressButton, pressElement, pressTab, selectOption } from '@test/interactions';

const TODAY = '2027-01-08';

function renderCoach(records = {}) {
  return renderSchedule({
    lesson_plan: [buildLessonPlan()],
    class_slot: [buildSlot({ weekday: 5, lessonPlanId: 'underhook' })],
    ...records,
  });
}

describe('Mark taught', () => {
  it('records the class with its notes', async () => {
    const { database } = await renderCoach();

    await pressButton(/^Mark taught/);
    await enterText('Notes', 'Full mat');
    await pressButton('Save to History');

    expect(await listTaughtClasses(database)).toMatchObject([
      buildTaughtClass(TODAY, { notes: 'Full mat' }),
    ]);
  });

  it('is not offered for a future class', async () => {
    await renderCoach();

    await pressButton('Next week');

    expect(screen.getByRole('button', { name: /^Change lesson/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Mark taught/ })).toBeNull();
  });

  it('offers to log the class in the journal', async () => {
    const { database } = await renderCoach();
    await pressButton(/^Mark taught/);
    await pressButton('Save to History');

    await pressButton('Log in my journal');
    await selectOption('Gi');
    await pressButton('Save session');

    expect(await listEntries(database)).toMatchObject([
      {
        startedAt: expect.stringContaining(`${TODAY}T18:00`),
        notes: 'Taught Fundamentals: Winning the underhook',
      },
    ]);
  });

  it('records another trainer than the scheduled one', async () => {
    const { database } = await renderCoach();
    await pressButton(/^Mark taught/);

    await pressButton('Taught by: Ana');
    await selectOption('Marcus');
    await pressButton('Save to History');

    expect(await listTaughtClasses(database)).toMatchObject([
      { trainerId: MARCUS.id, trainerName: 'Marcus' },
    ]);
  });

  it('restores notes that were not saved', async () => {
    await renderCoach();
    await pressButton(/^Mark taught/);
    await enterText('Notes', 'Full mat');
    await pressButton('Close');

    await pressButton(/^Mark taught/);

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Full mat');
  });
});

it('opens the session that a class already has instead of logging it twice', async () => {
  await renderCoach({
    taught_class: [buildTaughtClass(TODAY)],
    journal_entry: [buildEntry({ id: 'entry', startedAt: `${TODAY}T18:15:00+00:00` })],
  });
  await pressButton('Today');

  await chooseMenuAction('Log in my journal');

  expect(screen).toHavePathname('/session/entry');
});

describe('a record whose trainer, plan and slot were edited', () => {
  async function openRecord() {
    const device = await renderCoach({
      trainer: [{ ...ANA, name: 'Ana Souza' }],
      lesson_plan: [buildLessonPlan({ title: 'Rewritten', focus: 'Mount', body: '' })],
      class_slot: [buildSlot({ weekday: 5, title: 'Basics', startTime: '07:00' })],
      taught_class: [buildTaughtClass(TODAY)],
    });
    await pressButton('Today');
    await pressButton(/^Edit record/);
    return device;
  }

  it('keeps its text when its notes are edited', async () => {
    const { database } = await openRecord();

    await enterText('Notes', 'Revisit the frames');
    await pressButton('Save to History');

    expect(await listTaughtClasses(database)).toMatchObject([
      buildTaughtClass(TODAY, { notes: 'Revisit the frames' }),
    ]);
  });

  it('keeps its text when the same plan is chosen again', async () => {
    const { database } = await openRecord();

    await pressButton(/^Lesson:/);
    await selectOption(/^Rewritten/);
    await pressButton('Save to History');

    expect(await listTaughtClasses(database)).toMatchObject([buildTaughtClass(TODAY)]);
  });

  it('is replaced by the current slot when it is deleted', async () => {
    await openRecord();

    await pressButton('Delete record');
    await pressButton('Delete');

    expect(screen.getByRole('button', { name: /^Mark taught: Basics/ })).toBeOnTheScreen();
  });
});

describe('History', () => {
  const getRecordCard = () => screen.getByRole('button', { name: /^Fundamentals, / });

  beforeEach(async () => {
    await renderCoach({
      taught_class: [
        buildTaughtClass(TODAY, { lessonFocus: 'Mount' }),
        buildTaughtClass('2027-01-01', { trainerId: MARCUS.id, trainerName: 'Marcus' }),
        buildTaughtClass('2026-12-25', { trainerId: null, trainerName: 'Yuki', lessonFocus: '' }),
      ],
    });
    await pressTab('History');
  });

  it('answers when half guard was last taught, and by whom', async () => {
    await enterText('Search history', 'half guard');

    expect(screen.getAllByRole('button', { name: /Last taught/ })[0]).toHaveAccessibleName(
      'Half guard, taught 1 time. Last taught Jan 1 by Marcus',
    );
  });

  it('lists the positions that have gone longest untaught', async () => {
    await pressButton('All positions');

    expect(screen.getByText('Not since Jan 1')).toBeOnTheScreen();
  });

  it('opens an untaught position', async () => {
    await pressElement(screen.getByRole('link', { name: /^Open guard/ }));

    expect(screen).toHavePathname('/technique');
  });

  it('filters by trainer', async () => {
    await selectOption('Marcus');

    expect(getRecordCard()).toHaveAccessibleName(/January 1,/);
  });

  it('filters by a deleted trainer', async () => {
    await selectOption('Yuki (former)');

    expect(getRecordCard()).toHaveAccessibleName(/December 25,/);
  });

  it('filters by a focus of the coverage summary', async () => {
    await pressButton(/^Mount, taught/);

    expect(getRecordCard()).toHaveAccessibleName(/January 8,/);
  });
});
