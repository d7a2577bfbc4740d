import {
  ANA,
  buildLessonPlan,
  buildOverride,
  buildSlot,
  buildTaughtClass,
} from '@test/builders/coach';
import { createTestDatabase } from '@test/testDatabase';

import { deleteLessonPlan } from './lessonPlanQueries';
import { listOverrides, listSlots, listTaughtClasses } from './liveRecords';
import { deleteSlot } from './slotQueries';
import { deleteTrainer } from './trainerQueries';

const LINKS = { trainerId: ANA.id, lessonPlanId: 'underhook' };
const taughtClass = buildTaughtClass('2027-01-04', { notes: 'Full mat' });

async function deleteLinkedRecord(deleteRecord, linkName) {
  const database = await createTestDatabase({
    trainer: [ANA],
    lesson_plan: [buildLessonPlan()],
    class_slot: [buildSlot(LINKS)],
    class_override: [buildOverride('fundamentals', '2027-01-11', LINKS)],
    taught_class: [taughtClass],
  });
  await database.runTransaction((transaction) => deleteRecord(transaction, taughtClass[linkName]));
  return database;
}

it.each([
  ['trainerId', deleteTrainer],
  ['lessonPlanId', deleteLessonPlan],
  ['slotId', deleteSlot],
])(
  'a deletion clears %s of a taught class and changes nothing else',
  async (linkName, deleteRecord) => {
    const database = await deleteLinkedRecord(deleteRecord, linkName);

    expect(await listTaughtClasses(database)).toMatchObject([{ ...taughtClass, [linkName]: null }]);
  },
);

it.each([
  ['trainerId', deleteTrainer],
  ['lessonPlanId', deleteLessonPlan],
])('a deletion clears %s of slots and overrides', async (linkName, deleteRecord) => {
  const database = await deleteLinkedRecord(deleteRecord, linkName);

  const expectedRows = [{ ...LINKS, [linkName]: null }];
  expect(await listSlots(database)).toMatchObject(expectedRows);
  expect(await listOverrides(database)).toMatchObject(expectedRows);
});
