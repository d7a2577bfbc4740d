import { max } from 'date-fns/max';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { startOfDay } from 'date-fns/startOfDay';
import { subMinutes } from 'date-fns/subMinutes';
import * as z from 'zod/mini';

import { MAX_ROUNDS_PER_ENTRY } from '@/constants/limits';

import { type ClockTime, getLocalDay, getLocalTime, getTimestampTime } from '../dates';
import { entryFormSchema, type EntryFormValues } from './entryForm';
import type { JournalEntry } from './journalEntry';

const DEFAULT_DURATION_MINUTES = 60;

const { day, time, sessionType, category } = entryFormSchema.shape;
const entryPrefillSchema = z.partial(
  z.object({
    day,
    time,
    sessionType,
    category,
    durationMin: z.string(),
    notes: z.string(),
    /** The id of the new entry, with which the caller can later find it. */
    entryId: z.string().check(z.regex(/^[\w.:-]{1,200}$/)),
    roundCount: z.pipe(z.coerce.number(), z.int().check(z.gte(0), z.lte(MAX_ROUNDS_PER_ENTRY))),
  }),
);

/** The route parameters of `/entry/new`, with which another feature starts an entry. */
export type EntryPrefill = z.output<typeof entryPrefillSchema>;

/** Returns no prefill for invalid `parameters`, which only a hand-written link can contain. */
export function parseEntryPrefill(parameters: unknown): EntryPrefill {
  return entryPrefillSchema.safeParse(parameters).data ?? {};
}

/** Returns the start of a session that has just ended, rounded down and not before midnight. */
function estimateStartTime(now: Date, durationMin: number): ClockTime {
  const start = max([subMinutes(now, durationMin), startOfDay(now)]);
  return getLocalTime(roundToNearestMinutes(start, { nearestTo: 5, roundingMethod: 'floor' }));
}

/** Returns the values of a new entry for today, which repeats `template` if there is one. */
export function buildNewEntryValues(template: JournalEntry | null, now: Date): EntryFormValues {
  const durationMin = template?.durationMin ?? DEFAULT_DURATION_MINUTES;
  const templateTime = template && getTimestampTime(template.startedAt);
  const hasTemplateTimePassed = templateTime !== null && templateTime <= getLocalTime(now);
  return {
    day: getLocalDay(now),
    time: hasTemplateTimePassed ? templateTime : estimateStartTime(now, durationMin),
    sessionType: template?.sessionType ?? 'class',
    category: template?.category ?? null,
    durationMin: String(durationMin),
    partner: '',
    notes: '',
    imageKey: null,
    techniques: [],
    rounds: [],
    eventName: '',
    medal: null,
  };
}
