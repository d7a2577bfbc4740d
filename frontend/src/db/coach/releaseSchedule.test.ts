import { readFileSync } from 'node:fs';

import { createTestConnection } from '@test/testDatabase';

import { openDatabase } from '../database';
import { getLessonPlanPage } from './lessonPlanPage';
import { listScheduledClasses } from './scheduleQueries';

const SYNC_VALUES = `'2027-01-08T09:00:00.000Z', 0, 0`;
// Rows in the columns of release 1.0.0, which add planned lessons to its dump.
const PLANNED_LESSONS = `
  insert into lesson_plan values
    ('ten', ${SYNC_VALUES}, 'Week 10', '', '2027-01-18', '', 'week 10'),
    ('two', ${SYNC_VALUES}, 'Week 2', '', '2027-01-18', '', 'week 2');
  insert into class_slot values ('kids', ${SYNC_VALUES}, 1, '16:00', 45, 'Kids', null, 'underhook');
  insert into class_override values
    ('kids:2027-01-18', ${SYNC_VALUES}, 'kids', '2027-01-18', null, 'ten', 0),
    ('fundamentals:2027-01-18', ${SYNC_VALUES}, 'fundamentals', '2027-01-18', null, 'two', 0);`;

async function openReleaseDatabase() {
  const connection = await createTestConnection();
  await connection.executeStatement(
    readFileSync(require.resolve('@test/dumps/1.0.0/database.sql'), 'utf8'),
  );
  await connection.executeStatement(PLANNED_LESSONS);
  return openDatabase(connection);
}

it('shows the lessons that release 1.0.0 stored on the same dates', async () => {
  const classes = await listScheduledClasses(await openReleaseDatabase(), [
    '2027-01-04',
    '2027-01-11',
    '2027-01-18',
  ]);

  expect(classes.map(({ id, lessonTitle }) => [id, lessonTitle])).toEqual([
    ['kids:2027-01-04', 'Winning the underhook'],
    ['fundamentals:2027-01-04', 'Winning the underhook'],
    ['kids:2027-01-11', 'Winning the underhook'],
    ['fundamentals:2027-01-11', null],
    ['kids:2027-01-18', 'Week 10'],
    ['fundamentals:2027-01-18', 'Week 2'],
  ]);
});

it('sorts the plans that release 1.0.0 stored naturally', async () => {
  const plans = await getLessonPlanPage(await openReleaseDatabase(), {
    searchQuery: 'week',
    today: '2027-01-08',
  });

  expect(plans.map(({ title }) => title)).toEqual(['Week 2', 'Week 10']);
});
