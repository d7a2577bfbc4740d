import { buildTaughtClass } from '@test/builders/coach';

import { buildJournalPrefill } from './journalPrefill';
import { parseEntryPrefill } from '../journal/entryDefaults';

const buildPrefill = (overrides) => buildJournalPrefill(buildTaughtClass('2027-01-04', overrides));

it('builds parameters that the entry form accepts', () => {
  expect(parseEntryPrefill(buildPrefill({ notes: 'Full mat' }))).toEqual({
    entryId: 'class:fundamentals:2027-01-04',
    day: '2027-01-04',
    time: '18:00',
    sessionType: 'class',
    durationMin: '60',
    notes: 'Taught Fundamentals: Winning the underhook\nFull mat',
  });
});

it.each([
  ['Nogi advanced', 'nogi'],
  ['No Gi', 'nogi'],
  ['No–Gi', 'nogi'],
  ['Non-gi', 'nogi'],
  ['Gi basics', 'gi'],
  ['Beginners', undefined],
])('takes the category from the title %s', (classTitle, expectedCategory) => {
  expect(buildPrefill({ classTitle }).category).toBe(expectedCategory);
});
