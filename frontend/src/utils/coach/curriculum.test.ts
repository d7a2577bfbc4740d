import { buildCurriculum, buildSlot } from '@test/builders/coach';

import { findCurriculumLessonId, listBackdatedSeriesIds } from './curriculum';
import { buildCurriculumCycle, formatCycleProgress } from './curriculumCycle';

describe('findCurriculumLessonId', () => {
  it.each([
    ['2027-01-03', null],
    ['2027-01-04', 'week-1'],
    ['2027-01-10', 'week-1'],
    ['2027-01-11', 'week-2'],
    ['2027-01-25', 'week-1'],
    ['2027-04-05', 'week-2'],
  ])('gives %s the lesson %s', (date, expectedId) => {
    expect(findCurriculumLessonId(buildCurriculum(), date, [])).toBe(expectedId);
  });

  it('counts weeks from the weekday of startDate', () => {
    expect(
      findCurriculumLessonId(buildCurriculum({ startDate: '2027-01-07' }), '2027-01-13', []),
    ).toBe('week-1');
  });

  it('has no lesson after the last week unless it repeats', () => {
    expect(
      findCurriculumLessonId(buildCurriculum({ repeats: false }), '2027-01-25', []),
    ).toBeNull();
  });

  it('has no lesson without plans', () => {
    expect(
      findCurriculumLessonId(buildCurriculum({ lessonPlanIds: [] }), '2027-01-04', []),
    ).toBeNull();
  });

  it('has no lesson in a skipped week', () => {
    expect(findCurriculumLessonId(buildCurriculum(), '2027-01-13', ['2027-01-11'])).toBeNull();
  });

  it('moves back only for the skipped weeks between startDate and the date', () => {
    expect(
      findCurriculumLessonId(buildCurriculum(), '2027-01-18', [
        '2026-12-28',
        '2027-01-11',
        '2027-01-25',
      ]),
    ).toBe('week-2');
  });
});

describe('buildCurriculumCycle', () => {
  const buildCycle = (today, overrides = {}) =>
    buildCurriculumCycle(
      buildCurriculum({ skippedWeekStarts: ['2027-01-11'], ...overrides }),
      today,
      '2027-04-01',
    );

  it('dates the lessons around a skipped week', () => {
    expect(buildCycle('2027-01-24')).toMatchObject({
      weeks: [
        { weekStart: '2027-01-04', status: 'past', skippedWeekStarts: [] },
        { weekStart: '2027-01-18', status: 'current', skippedWeekStarts: ['2027-01-11'] },
        { weekStart: '2027-01-25', status: 'upcoming', skippedWeekStarts: [] },
      ],
      restartDate: '2027-02-01',
    });
  });

  it.each([
    ['2027-01-01', {}, 'Starts Jan 4'],
    ['2027-01-12', {}, 'Resumes Jan 18'],
    ['2027-01-31', {}, 'Week 3 of 3'],
    ['2027-02-01', {}, 'Week 1 of 3'],
    ['2027-02-01', { repeats: false }, 'Finished'],
    ['2027-02-01', { lessonPlanIds: [] }, 'No lessons'],
  ])('describes %s with %j as "%s"', (today, overrides, expectedText) => {
    expect(formatCycleProgress(buildCycle(today, overrides), today)).toBe(expectedText);
  });
});

describe('listBackdatedSeriesIds', () => {
  const curriculum = buildCurriculum({ startDate: '2026-12-07' });

  it.each([
    [
      'returns a class that started after the new startDate',
      '2027-01-04',
      '2027-01-04',
      ['fundamentals'],
    ],
    ['omits a class that had already started', null, '2027-01-04', []],
    ['omits a class that starts after today', '2027-02-01', '2027-01-04', []],
    ['omits a class if startDate is unchanged', '2027-01-04', curriculum.startDate, []],
  ])('%s', (_description, startDate, previousStartDate, expectedIds) => {
    expect(
      listBackdatedSeriesIds(
        curriculum,
        previousStartDate,
        [buildSlot({ startDate })],
        '2027-01-08',
      ),
    ).toEqual(expectedIds);
  });
});
