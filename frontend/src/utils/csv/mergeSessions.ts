import { sum } from 'es-toolkit/math/sum';

import type { SessionPart } from './convertRow';
import { CsvRowError } from './csvErrors';
import { DEFAULT_CATEGORY, DEFAULT_SESSION_TYPE, type RowContext } from './csvOptions';
import { mergeRepeatedTechniques } from './techniquesCell';
import {
  convertFormValuesToEntry,
  entryFormSchema,
  type EntryFormValues,
  type ValidEntryFormValues,
} from '../journal/entryForm';
import type { JournalEntry } from '../journal/journalEntry';
import { splitPartnerNames } from '../journal/partners';

/** An entry, with the values that the file states. A null one came from a default or an answer. */
export interface CsvSession extends Pick<
  SessionPart,
  'statedTimes' | 'durationMin' | 'category' | 'sessionType'
> {
  entry: JournalEntry;
}

/** The parts of one session, in file order. */
export type PartGroup = [SessionPart, ...SessionPart[]];

const MAX_ROUND_MINUTES = 15;

// The form shows these fields' messages beside the field, so they do not name it.
const MESSAGE_PREFIXES: Record<string, string> = {
  partner: 'Partner: ',
  notes: 'Notes: ',
  techniques: 'Techniques: ',
  rounds: 'Rounds: ',
  eventName: 'Competition name: ',
};

/** Collects parts into `groups`: those of one start time, and the numbered rounds of one day. */
export function createPartGrouper(): { groups: PartGroup[]; addPart(part: SessionPart): void } {
  const groups: PartGroup[] = [];
  const groupByStart = new Map<string, PartGroup>();
  const latestGroupByDay = new Map<string, PartGroup>();

  /** A round with a time of its own joins only other rounds, and not if it repeats a number. */
  function findRoundGroup({ day, roundNumber, statedTimes }: SessionPart): PartGroup | undefined {
    if (roundNumber === null) return undefined;
    const group = latestGroupByDay.get(day);
    const startsSession =
      statedTimes.length > 0 &&
      group?.some((part) => part.roundNumber === null || part.roundNumber === roundNumber);
    return startsSession ? undefined : group;
  }

  function addPart(part: SessionPart): void {
    const hasTime = part.statedTimes.length > 0;
    const startKey = `${part.day} ${part.time} ${part.durationHeader}`;
    const existingGroup = (hasTime && groupByStart.get(startKey)) || findRoundGroup(part);
    const group = existingGroup ?? [part];
    if (existingGroup) existingGroup.push(part);
    else groups.push(group);
    if (hasTime) groupByStart.set(startKey, group);
    latestGroupByDay.set(part.day, group);
  }

  return { groups, addPart };
}

/** Rows repeat the duration of their session, unless each gives the length of its round. */
function mergeDurations(parts: SessionPart[]): number | null {
  const durationsMin = parts.flatMap(({ durationMin }) => durationMin ?? []);
  if (durationsMin.length === 0) return null;
  const longestMin = durationsMin.reduce((first, second) => Math.max(first, second));
  const areRounds = parts.every(({ roundNumber }) => roundNumber !== null);
  return areRounds && longestMin <= MAX_ROUND_MINUTES ? sum(durationsMin) : longestMin;
}

function resolveDefaultDuration(context: RowContext): number {
  context.onQuestion({ option: 'defaultDurationMin' });
  const { defaultDurationMin = null } = context.options;
  if (defaultDurationMin === null) throw new CsvRowError('The duration is missing');
  return defaultDurationMin;
}

function resolveDefaultCategory(context: RowContext): JournalEntry['category'] {
  context.onQuestion({ option: 'defaultCategory' });
  return context.options.defaultCategory ?? DEFAULT_CATEGORY;
}

function validateFormValues(values: EntryFormValues): ValidEntryFormValues {
  const result = entryFormSchema.safeParse(values);
  if (result.success) return result.data;
  const messages = result.error.issues.map(
    ({ path, message }) => (MESSAGE_PREFIXES[String(path[0])] ?? '') + message,
  );
  throw new CsvRowError([...new Set(messages)].join('. '));
}

/** Merges `parts` into one entry under the rules of the entry form, or throws a `CsvRowError`. */
export function mergeParts(parts: PartGroup, context: RowContext): CsvSession {
  const findValue = <Key extends keyof SessionPart>(key: Key): SessionPart[Key] =>
    (parts.find((part) => part[key] !== null) ?? parts[0])[key];
  const { row, durationHeader, day, time, utcOffset, statedTimes } =
    parts.find((part) => part.statedTimes.length > 0) ?? parts[0];
  const durationMin = mergeDurations(parts);
  const category = findValue('category');
  const sessionType = findValue('sessionType');
  const partner = parts.flatMap(({ partners }) => partners).join(', ');
  const techniques = parts.flatMap((part) => part.techniques);

  const values = validateFormValues({
    day,
    time,
    durationMin: String(durationMin ?? resolveDefaultDuration(context)),
    sessionType: sessionType ?? DEFAULT_SESSION_TYPE,
    category: category ?? resolveDefaultCategory(context),
    partner: context.isExport ? partner : splitPartnerNames(partner).join(', '),
    notes: [...new Set(parts.flatMap(({ noteLines }) => noteLines))].join('\n'),
    imageKey: null,
    techniques: context.isExport ? techniques : mergeRepeatedTechniques(techniques),
    rounds: parts.flatMap(({ rounds }) => rounds),
    eventName: findValue('eventName') ?? '',
    medal: findValue('medal'),
  });
  const id = `row-${row.rowNumber}-${durationHeader ?? ''}`;
  const writtenStartedAt = utcOffset ? `${day}T${time}:00${utcOffset}` : undefined;
  const entry = convertFormValuesToEntry(id, values, writtenStartedAt);
  return { entry, statedTimes, durationMin, category, sessionType };
}
