import * as z from 'zod/mini';

import { CATEGORIES, MATCH_RESULTS, MEDALS, SESSION_TYPES } from '@/constants/journal';
import {
  MAX_DURATION_MINUTES,
  MAX_MULTILINE_LENGTH,
  MAX_ROUNDS_PER_ENTRY,
  MAX_SINGLE_LINE_LENGTH,
  MAX_SUBMISSION_COUNT,
  MAX_TECHNIQUES_PER_ENTRY,
  MIN_DURATION_MINUTES,
} from '@/constants/limits';

import {
  buildOffsetTimestamp,
  type Day,
  getLocalDay,
  getTimestampDay,
  getTimestampTime,
  addDaysToDay,
} from '../dates';
import {
  createIntegerTextSchema,
  createRequiredTextSchema,
  createTextSchema,
  daySchema,
} from '../fieldSchemas';
import type { JournalEntry } from './journalEntry';

/** An entry may be dated at most one day ahead. */
export function getLatestEntryDay(today: Day): Day {
  return addDaysToDay(today, 1);
}

const submissionCountSchema = z
  .int()
  .check(
    z.gte(0),
    z.lte(MAX_SUBMISSION_COUNT, `Count at most ${MAX_SUBMISSION_COUNT} submissions`),
  );

const techniqueSchema = z.object({
  name: createRequiredTextSchema(MAX_SINGLE_LINE_LENGTH, 'Name the technique'),
  landedCount: submissionCountSchema,
  concededCount: submissionCountSchema,
});

const techniquesSchema = z
  .array(techniqueSchema)
  .check(
    z.maxLength(MAX_TECHNIQUES_PER_ENTRY, `Add at most ${MAX_TECHNIQUES_PER_ENTRY} techniques`),
  );

const roundSchema = z.object({
  partner: z.nullable(createTextSchema(MAX_SINGLE_LINE_LENGTH)),
  techniques: techniquesSchema,
  result: z.nullable(z.enum(MATCH_RESULTS)),
});

export const entryFormSchema = z.object({
  day: daySchema.check(
    z.refine(
      (day) => day <= getLatestEntryDay(getLocalDay(new Date())),
      'The date can’t be later than tomorrow',
    ),
  ),
  time: z.iso.time({ precision: -1, error: 'Choose a time' }),
  sessionType: z.enum(SESSION_TYPES),
  category: z.pipe(z.nullable(z.enum(CATEGORIES)), z.enum(CATEGORIES, 'Choose a category')),
  durationMin: createIntegerTextSchema(
    MIN_DURATION_MINUTES,
    MAX_DURATION_MINUTES,
    `Duration must be ${MIN_DURATION_MINUTES}–${MAX_DURATION_MINUTES} minutes`,
  ),
  partner: createTextSchema(MAX_SINGLE_LINE_LENGTH),
  notes: createTextSchema(MAX_MULTILINE_LENGTH),
  imageKey: z.nullable(z.string()),
  techniques: techniquesSchema,
  rounds: z
    .array(roundSchema)
    .check(z.maxLength(MAX_ROUNDS_PER_ENTRY, `Add at most ${MAX_ROUNDS_PER_ENTRY} rounds`)),
  eventName: createTextSchema(MAX_SINGLE_LINE_LENGTH),
  medal: z.nullable(z.enum(MEDALS)),
});

/** The form's values before validation. */
export type EntryFormValues = z.input<typeof entryFormSchema>;
export type ValidEntryFormValues = z.output<typeof entryFormSchema>;

export function convertEntryToFormValues(entry: JournalEntry): EntryFormValues {
  return {
    day: getTimestampDay(entry.startedAt),
    time: getTimestampTime(entry.startedAt),
    sessionType: entry.sessionType,
    category: entry.category,
    durationMin: String(entry.durationMin),
    partner: entry.partner ?? '',
    notes: entry.notes,
    imageKey: entry.imageKey,
    techniques: entry.techniques,
    rounds: entry.rounds,
    eventName: entry.eventName ?? '',
    medal: entry.medal,
  };
}

/** The form keeps an event name, medal and results while it hides them for another session type. */
export function clearHiddenFields(values: ValidEntryFormValues): ValidEntryFormValues {
  if (values.sessionType === 'competition') return values;
  const rounds = values.rounds.map((round) => ({ ...round, result: null }));
  return { ...values, eventName: '', medal: null, rounds };
}

/** Keeps `savedStartedAt`, and so its UTC offset, unless the day or time was changed. */
export function convertFormValuesToEntry(
  id: string,
  { day, time, partner, eventName, ...fields }: ValidEntryFormValues,
  savedStartedAt?: string,
): JournalEntry {
  const startedAt = savedStartedAt?.startsWith(`${day}T${time}`)
    ? savedStartedAt
    : buildOffsetTimestamp(day, time);
  return {
    ...fields,
    id,
    startedAt,
    rounds: fields.rounds.map((round) => ({ ...round, partner: round.partner || null })),
    eventName: eventName || null,
    partner: partner.replace(/^[\s,]+|[\s,]+$/g, '') || null,
  };
}
