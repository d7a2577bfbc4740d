import { MAX_CURRICULUM_LESSONS } from '@/constants/coach';
import { buildClosure, buildCurriculum } from '@test/builders/coach';

import { closureFormSchema, curriculumFormSchema, parseLessonTitles } from './formSchemas';

const listMessages = (result) => result.error?.issues.map(({ message }) => message) ?? [];
const parseTitles = (newTitles) =>
  curriculumFormSchema.safeParse(buildCurriculum({ lessonPlanIds: [], newTitles }));

it('reads one title from each line of a pasted list', () => {
  expect(parseLessonTitles('1. Mount\r\n\n - Guard \n50/50\n2 on 1')).toEqual([
    'Mount',
    'Guard',
    '50/50',
    '2 on 1',
  ]);
});

it('accepts a curriculum at its lesson limit', () => {
  expect(listMessages(parseTitles('Mount\n'.repeat(MAX_CURRICULUM_LESSONS)))).toEqual([]);
});

it.each([
  ['Add at least one lesson', ' \n'],
  ['A curriculum takes at most 104 lessons', 'Mount\n'.repeat(MAX_CURRICULUM_LESSONS + 1)],
  ['Use at most 200 characters for each title', 'a'.repeat(201)],
])('rejects a curriculum with "%s"', (expectedMessage, newTitles) => {
  expect(listMessages(parseTitles(newTitles))).toEqual([expectedMessage]);
});

it('rejects a closure that ends before it starts', () => {
  expect(
    listMessages(closureFormSchema.safeParse(buildClosure({ endDate: '2027-01-10' }))),
  ).toEqual(['The last day can’t be before the first']);
});
