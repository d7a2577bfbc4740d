import {
  ANA,
  buildLessonPlan,
  buildOverride,
  buildSlot,
  buildTaughtClass,
} from '@test/builders/coach';
import { listRowsOfEveryEntity } from '@test/storedRecords';
import { createTestDatabase } from '@test/testDatabase';

import { listHistoryTrainers } from './historyQueries';
import { deleteLessonPlan } from './lessonPlanQueries';
import { listScheduledClasses } from './scheduleQueries';
import { deleteSlot, resolveSlotLinks } from './slotQueries';
import { deleteTrainer } from './trainerQueries';

const LINKS = { trainerId: ANA.id, lessonPlanId: 'underhook' };
const TAUGHT_CLASS = buildTaughtClass('2027-01-04');
const DELETE_FUNCTIONS = {
  trainerId: deleteTrainer,
  lessonPlanId: deleteLessonPlan,
  slotId: deleteSlot,
};

function createDatabase() {
  return createTestDatabase({
    trainer: [ANA],
    lesson_plan: [buildLessonPlan()],
    class_slot: [buildSlot(LINKS)],
    class_override: [buildOverride('fundamentals', '2027-01-11', LINKS)],
    taught_class: [TAUGHT_CLASS],
  });
}

async function deleteLinkedRecord(database, linkName) {
  await database.runTransaction((transaction) =>
    DELETE_FUNCTIONS[linkName](transaction, TAUGHT_CLASS[linkName]),
  );
  return database;
}

describe.each(['trainerId', 'lessonPlanId', 'slotId'])('deleting the target of %s', (linkName) => {
  it('rewrites no other record', async () => {
    const database = await createDatabase();
    const listOtherRows = async () =>
      (await listRowsOfEveryEntity(database)).filter(({ id }) => id !== TAUGHT_CLASS[linkName]);
    const expectedRows = await listOtherRows();

    await deleteLinkedRecord(database, linkName);

    expect(await listOtherRows()).toEqual(expectedRows);
  });

  it('leaves a taught class with its text and without the link', async () => {
    const database = await deleteLinkedRecord(await createDatabase(), linkName);

    expect(await listScheduledClasses(database, [TAUGHT_CLASS.date])).toMatchObject([
      { ...TAUGHT_CLASS, [linkName]: null },
    ]);
  });
});

describe.each(['trainerId', 'lessonPlanId'])('a dangling %s', (linkName) => {
  it('is null in an upcoming class', async () => {
    const database = await deleteLinkedRecord(await createDatabase(), linkName);

    expect(await listScheduledClasses(database, ['2027-01-11'])).toMatchObject([
      { ...LINKS, [linkName]: null },
    ]);
  });

  it('is null in the slot that a form edits', async () => {
    const database = await deleteLinkedRecord(await createDatabase(), linkName);

    expect(await resolveSlotLinks(database, buildSlot(LINKS))).toMatchObject({
      ...LINKS,
      [linkName]: null,
    });
  });
});

it('lists a deleted trainer in History by name', async () => {
  const database = await deleteLinkedRecord(await createDatabase(), 'trainerId');

  expect(await listHistoryTrainers(database)).toEqual([
    { id: null, name: 'Ana', label: 'Ana (former)' },
  ]);
});
