import { and, between, eq } from 'drizzle-orm';

import { getEpochMinute } from '@/utils/coach/classTimes';
import type { TaughtClass } from '@/utils/coach/records';
import { addDaysToDay, getTimestampDay, getTimestampTime } from '@/utils/dates';
import { getClassEntryId } from '@/utils/timer/timerRun';

import { isLive } from '../conditions';
import type { Reader } from '../database';
import { journalEntries } from '../schema/journal';

/** Returns the id of the journal entry that was logged for the class, or else of one that overlaps it. */
export async function findClassSessionId(
  reader: Reader,
  taughtClass: TaughtClass,
): Promise<string | null> {
  const { id, startedAt, durationMin } = journalEntries;
  const [loggedEntry] = await reader
    .select({ id })
    .from(journalEntries)
    .where(and(isLive(journalEntries), eq(id, getClassEntryId(taughtClass.id))));
  if (loggedEntry) return loggedEntry.id;

  const { date, startTime } = taughtClass;
  const nearbyEntries = await reader
    .select({ id, startedAt, durationMin })
    .from(journalEntries)
    .where(
      and(
        isLive(journalEntries),
        between(startedAt, addDaysToDay(date, -1), addDaysToDay(date, 2)),
      ),
    );
  const overlappingEntry = nearbyEntries.find((entry) => {
    const offsetMinutes =
      getEpochMinute(getTimestampDay(entry.startedAt), getTimestampTime(entry.startedAt)) -
      getEpochMinute(date, startTime);
    return -entry.durationMin < offsetMinutes && offsetMinutes < taughtClass.durationMin;
  });
  return overlappingEntry?.id ?? null;
}
