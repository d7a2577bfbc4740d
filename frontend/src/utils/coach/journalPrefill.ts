import type { TaughtClass } from './records';
import { findTitleCategory } from '../csv/sessionLabels';
import type { EntryPrefill } from '../journal/entryDefaults';
import { getClassEntryId } from '../timer/timerRun';

/** Returns the journal entry for a taught class. The category is set if the title names one. */
export function buildJournalPrefill(taughtClass: TaughtClass): EntryPrefill {
  const { id, date, startTime, durationMin, classTitle, lessonTitle, notes } = taughtClass;
  const category = findTitleCategory(classTitle);
  const summary = lessonTitle ? `${classTitle}: ${lessonTitle}` : classTitle;
  return {
    entryId: getClassEntryId(id),
    day: date,
    time: startTime,
    sessionType: /\bopen mat\b/i.test(classTitle) ? 'open_mat' : 'class',
    durationMin: String(durationMin),
    notes: `Taught ${summary}\n${notes}`.trim(),
    ...(category && { category }),
  };
}
