import type { Category } from '@/constants/journal';

import type { TaughtClass } from './records';
import type { EntryPrefill } from '../journal/entryDefaults';

// "No-Gi" contains "Gi", so it comes first.
const CATEGORY_PATTERNS: [Category, RegExp][] = [
  ['nogi', /\bno[\s-]?gi\b/i],
  ['gi', /\bgi\b/i],
  ['wrestling', /\bwrestling\b/i],
  ['mma', /\bmma\b/i],
  ['judo', /\bjudo\b/i],
];

/** Returns the journal entry for a taught class. The category is set if the title names one. */
export function buildJournalPrefill(taughtClass: TaughtClass): EntryPrefill {
  const { date, startTime, durationMin, classTitle, lessonTitle, notes } = taughtClass;
  const category = CATEGORY_PATTERNS.find(([, pattern]) => pattern.test(classTitle))?.[0];
  const summary = lessonTitle ? `${classTitle}: ${lessonTitle}` : classTitle;
  return {
    day: date,
    time: startTime,
    sessionType: /\bopen mat\b/i.test(classTitle) ? 'open_mat' : 'class',
    durationMin: String(durationMin),
    notes: `Taught ${summary}\n${notes}`.trim(),
    ...(category && { category }),
  };
}
