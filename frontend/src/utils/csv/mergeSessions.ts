import { sum } from 'es-toolkit/math/sum';

import type { SessionDraft } from './convertRow';
import { CsvRowError } from './csvErrors';
import { DEFAULT_CATEGORY, DEFAULT_SESSION_TYPE, type RowContext } from './csvOptions';
import { mergeRepeatedTechniques } from './techniquesCell';
import { convertFormValuesToEntry, entryFormSchema } from '../journal/entryForm';
import type { JournalEntry } from '../journal/journalEntry';
import { splitPartnerNames } from '../journal/partners';

/** `entry` with the values that the file states. For a null value, `entry` holds a default. */
export interface CsvSession extends Pick<SessionDraft, 'statedTimes' | 'category' | 'sessionType'> {
  durationMin: number | null;
  entry: JournalEntry;
}

const MAX_ROUND_MINUTES = 15;

// The messages of `entryFormSchema` for these fields do not name the field.
const MESSAGE_PREFIXES: Record<string, string> = {
  partner: 'Partner: ',
  notes: 'Notes: ',
  techniques: 'Techniques: ',
  rounds: 'Rounds: ',
  eventName: 'Competition name: ',
};

/** A round with its own time joins `target` only if that consists of rounds with other keys. */
function isRoundOf(target: SessionDraft, { rows, statedTimes }: SessionDraft): boolean {
  const roundKey = rows[0]?.roundKey;
  if (!roundKey) return false;
  if (statedTimes.length === 0) return true;
  return target.rows.every((row) => row.roundKey && row.roundKey !== roundKey);
}

function mergeDraft(target: SessionDraft, draft: SessionDraft): void {
  if (target.statedTimes.length === 0) {
    target.start = draft.start;
    target.statedTimes = draft.statedTimes;
  }
  target.category ??= draft.category;
  target.sessionType ??= draft.sessionType;
  target.eventName ??= draft.eventName;
  target.medal ??= draft.medal;
  target.rows.push(...draft.rows);
  target.partners.push(...draft.partners);
  target.techniques.push(...draft.techniques);
  target.rounds.push(...draft.rounds);
  target.noteLines.push(...draft.noteLines);
}

/** Collects one draft per session: rows with equal starts merge, as do the rounds of one day. */
export class DraftMerger {
  readonly drafts: SessionDraft[] = [];
  private readonly draftByStart = new Map<string, SessionDraft>();
  private readonly latestDraftByDay = new Map<string, SessionDraft>();

  addDraft(draft: SessionDraft): void {
    const { day, time } = draft.start;
    const startKey = draft.statedTimes.length > 0 ? `${day} ${time} ${draft.durationHeader}` : '';
    const latest = this.latestDraftByDay.get(day);
    const target =
      this.draftByStart.get(startKey) ?? (latest && isRoundOf(latest, draft) ? latest : draft);
    if (target === draft) this.drafts.push(draft);
    else mergeDraft(target, draft);
    if (startKey) this.draftByStart.set(startKey, target);
    this.latestDraftByDay.set(day, target);
  }

  /** Yields `drafts` in file order and drops each reference, so that its memory can be freed. */
  *drainDrafts(): Generator<SessionDraft> {
    this.draftByStart.clear();
    this.latestDraftByDay.clear();
    this.drafts.reverse();
    for (let draft = this.drafts.pop(); draft; draft = this.drafts.pop()) yield draft;
  }
}

/** Returns the longest duration of `rows`, or the sum if each is the length of one round. */
function mergeDurations({ rows }: SessionDraft): number | null {
  const durationsMin = rows.flatMap(({ durationMin }) => durationMin ?? []);
  if (durationsMin.length === 0) return null;
  const longestMinutes = durationsMin.reduce((first, second) => Math.max(first, second));
  const areRounds = rows.every(({ roundKey }) => roundKey);
  return areRounds && longestMinutes <= MAX_ROUND_MINUTES ? sum(durationsMin) : longestMinutes;
}

/** Applies the defaults and `entryFormSchema` to `draft`, or throws a `CsvRowError`. */
export function buildSession(draft: SessionDraft, context: RowContext): CsvSession {
  const { options, isExport } = context;
  const { start, statedTimes, category, sessionType } = draft;
  const durationMin = mergeDurations(draft);
  if (durationMin === null) {
    context.onQuestion({ option: 'defaultDurationMin' });
    if (!options.defaultDurationMin) throw new CsvRowError('The duration is missing');
  }
  if (category === null) context.onQuestion({ option: 'defaultCategory' });

  const partner = draft.partners.join(', ');
  const { data: values, error } = entryFormSchema.safeParse({
    day: start.day,
    time: start.time,
    durationMin: String(durationMin ?? options.defaultDurationMin),
    sessionType: sessionType ?? DEFAULT_SESSION_TYPE,
    category: category ?? options.defaultCategory ?? DEFAULT_CATEGORY,
    partner: isExport ? partner : splitPartnerNames(partner).join(', '),
    notes: [...new Set(draft.noteLines)].join('\n'),
    imageKey: null,
    techniques: isExport ? draft.techniques : mergeRepeatedTechniques(draft.techniques),
    rounds: draft.rounds,
    eventName: draft.eventName ?? '',
    medal: draft.medal,
  });
  if (error) {
    const messages = error.issues.map(
      ({ path, message }) => (MESSAGE_PREFIXES[String(path[0])] ?? '') + message,
    );
    throw new CsvRowError([...new Set(messages)].join('. '));
  }
  const id = `row-${draft.rows[0]?.row.rowNumber}-${draft.durationHeader}`;
  const startedAt = start.utcOffset ? `${start.day}T${start.time}:00${start.utcOffset}` : undefined;
  const entry = convertFormValuesToEntry(id, values, startedAt);
  return { entry, statedTimes, durationMin, category, sessionType };
}
