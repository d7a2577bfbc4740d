import { GENERAL_TECHNIQUE_NAMES } from '@/constants/techniques';
import type { Transaction } from '@/db/database';
import { saveEntries } from '@/db/journal/journalQueries';
import { buildOffsetTimestamp, type Day, getLocalDay, addDaysToDay } from '@/utils/dates';
import type { EntryRound, EntryTechnique, JournalEntry } from '@/utils/journal/journalEntry';
import { splitPartnerNames } from '@/utils/journal/partners';
import { addTechnique, hasCounts } from '@/utils/journal/techniqueCounts';
import { parseISO } from 'date-fns/parseISO';
import { partition } from 'es-toolkit/array/partition';

import {
  COMPETITIONS,
  CONCEDED_REMARKS,
  LANDED_REMARKS,
  LESSONS_BY_CATEGORY,
} from './journalNotes';
import type { SampleContext } from './sampleContext';
import { storeSamplePhoto } from './samplePhoto';
import { createSeededRandom, type SeededRandom } from './seededRandom';

const DEFAULT_SESSION_COUNT = 340;
// A larger sample has several sessions a day, so that it spans about ten years.
const MAX_TRAINING_DAY_COUNT = 2000;
// Only the newest sessions have rounds, as in a journal that began with plain notes.
const ROUND_SESSION_COUNT = 130;

// By weekday, where 0 is Sunday. `attendance` is the probability of a session.
const WEEKLY_CLASSES = [
  { time: '10:00', sessionType: 'private', category: 'judo', durationMin: 45, attendance: 0.12 },
  { time: '18:30', sessionType: 'class', category: 'gi', durationMin: 60, attendance: 0.85 },
  { time: '19:30', sessionType: 'class', category: 'wrestling', durationMin: 60, attendance: 0.35 },
  { time: '19:00', sessionType: 'roll', category: 'gi', durationMin: 90, attendance: 0.7 },
  { time: '18:30', sessionType: 'class', category: 'nogi', durationMin: 90, attendance: 0.85 },
  null,
  { time: '11:00', sessionType: 'open_mat', category: 'nogi', durationMin: 120, attendance: 0.55 },
] as const;

const PARTNERS = ['Sam', 'Sam', 'Sam', 'Priya', 'Priya', 'João', 'João', 'Marcus', 'Aiko', 'Zoë'];
const LANDED_SUBMISSIONS = [
  'Armbar',
  'Armbar',
  'Kimura',
  'Rear naked choke',
  'Guillotine',
  'Triangle',
];
const CONCEDED_SUBMISSIONS = [
  'Triangle',
  'Triangle',
  'Guillotine',
  'Heel hook',
  'Armbar',
  'Ezekiel choke',
];

function drawSubmissions(random: SeededRandom): EntryTechnique[] {
  const landedName = random.drawBoolean(0.55) ? random.drawItem(LANDED_SUBMISSIONS) : null;
  const concededName = random.drawBoolean(0.45) ? random.drawItem(CONCEDED_SUBMISSIONS) : null;
  return [...new Set([landedName, concededName])]
    .filter((name) => name !== null)
    .map((name) => ({
      name,
      landedCount: name === landedName ? random.drawItem([1, 1, 2]) : 0,
      concededCount: name === concededName ? random.drawItem([1, 1, 2]) : 0,
    }));
}

function buildOutcome(name: string, isLanded: boolean): EntryTechnique {
  return { name, landedCount: isLanded ? 1 : 0, concededCount: isLanded ? 0 : 1 };
}

/** `landedShare` is the probability that an outcome is landed rather than conceded. */
function drawRound(random: SeededRandom, landedShare: number): EntryRound {
  const techniques = GENERAL_TECHNIQUE_NAMES.filter(() => random.drawBoolean(0.25)).map((name) =>
    buildOutcome(name, random.drawBoolean(landedShare)),
  );
  return { partner: random.drawItem(PARTNERS), techniques, result: null };
}

/** Adds rounds to `entry`. Its submissions move to the last round, with its first partner. */
function addRounds(random: SeededRandom, entry: JournalEntry, landedShare: number): JournalEntry {
  const [submissions, drilledTechniques] = partition(entry.techniques, hasCounts);
  const [partner = null] = splitPartnerNames(entry.partner);
  const rounds = Array.from({ length: random.drawItem([2, 3, 4, 5]) }, () =>
    drawRound(random, landedShare),
  );
  return {
    ...entry,
    techniques: drilledTechniques,
    rounds: [...rounds, { partner, techniques: submissions, result: null }],
  };
}

function convertToCompetition(
  entry: JournalEntry,
  { eventName, medal, notes, matches }: (typeof COMPETITIONS)[number],
): JournalEntry {
  const rounds = matches.map(([partner, result, name]) => ({
    partner,
    result,
    techniques: [buildOutcome(name, result === 'win')],
  }));
  const fields = { eventName, medal, notes, rounds, partner: null, techniques: [] };
  return { ...entry, ...fields, sessionType: 'competition' };
}

function describeSubmission(submission: EntryTechnique, partnerName: string, day: Day): string {
  const remarks = submission.landedCount > 0 ? LANDED_REMARKS : CONCEDED_REMARKS;
  return (remarks[parseISO(day).getDate() % remarks.length] ?? '')
    .replace('{partner}', partnerName)
    .replace('{technique}', submission.name.toLowerCase());
}

function drawEntry(
  random: SeededRandom,
  day: Day,
  weeklyClass: NonNullable<(typeof WEEKLY_CLASSES)[number]>,
  adjacentEntry: JournalEntry | undefined,
): JournalEntry {
  const lessons = LESSONS_BY_CATEGORY[weeklyClass.category].filter(
    ([, notes]) => !adjacentEntry?.notes?.startsWith(notes),
  );
  const [drilledName, lessonNotes] = random.drawItem(lessons);
  const partnerName = random.drawItem(PARTNERS);
  const partnerNames = new Set([partnerName]);
  if (random.drawBoolean(0.3)) partnerNames.add(random.drawItem(PARTNERS));
  const submissions = drawSubmissions(random);
  const remarks = submissions.map((submission) => describeSubmission(submission, partnerName, day));
  return {
    id: crypto.randomUUID(),
    startedAt: buildOffsetTimestamp(day, weeklyClass.time),
    sessionType: weeklyClass.sessionType,
    category: weeklyClass.category,
    durationMin: weeklyClass.durationMin,
    partner: [...partnerNames].join(', '),
    notes: `${lessonNotes}\n\n${remarks.join(' ')}`.trim(),
    imageKey: null,
    techniques: addTechnique(submissions, drilledName),
    rounds: [],
    eventName: null,
    medal: null,
  };
}

/** Returns `sessionCount` entries that end yesterday, newest first. */
function buildSampleEntries(sessionCount: number): JournalEntry[] {
  const random = createSeededRandom(11);
  const sessionsPerDay = Math.ceil(sessionCount / MAX_TRAINING_DAY_COUNT);
  const entries: JournalEntry[] = [];
  let day = getLocalDay(new Date());

  while (entries.length < sessionCount) {
    day = addDaysToDay(day, -1);
    const weeklyClass = WEEKLY_CLASSES[parseISO(day).getDay()];
    if (!weeklyClass || !random.drawBoolean(weeklyClass.attendance)) continue;
    for (let index = 0; index < sessionsPerDay; index += 1) {
      entries.push(drawEntry(random, day, weeklyClass, entries.at(-1)));
    }
  }
  return entries.slice(0, sessionCount).map((entry, index) => {
    const competition = COMPETITIONS.find(({ entryIndex }) => entryIndex === index);
    if (competition) return convertToCompetition(entry, competition);
    if (index >= ROUND_SESSION_COUNT) return entry;
    // The share rises from 0.3 to 0.65 towards the newest session.
    return addRounds(random, entry, 0.65 - (0.35 * index) / ROUND_SESSION_COUNT);
  });
}

/** `?sample=2000` sets the number of sessions. */
export async function insertJournalSample(
  transaction: Transaction,
  { searchParams }: SampleContext,
): Promise<void> {
  const entries = buildSampleEntries(Number(searchParams.get('sample')) || DEFAULT_SESSION_COUNT);
  if (entries[1]) entries[1].imageKey = await storeSamplePhoto();
  await saveEntries(transaction, entries);
}
