import type { Transaction } from '@/db/database';
import { saveEntries } from '@/db/journal/journalQueries';
import { buildOffsetTimestamp, type Day, getLocalDay, addDaysToDay } from '@/utils/dates';
import type { EntryTechnique, JournalEntry } from '@/utils/journal/journalEntry';
import { parseISO } from 'date-fns/parseISO';

import type { SampleContext } from './sampleContext';
import { storeSamplePhoto } from './samplePhoto';
import { createSeededRandom, type SeededRandom } from './seededRandom';

const DEFAULT_SESSION_COUNT = 340;
// A larger sample has several sessions a day, so that it spans about ten years.
const MAX_TRAINING_DAY_COUNT = 2000;

// `weekday` 0 is Sunday. `attendance` is the probability of going.
const WEEKLY_CLASSES = [
  {
    weekday: 0,
    time: '10:00',
    sessionType: 'private',
    category: 'judo',
    durationMin: 45,
    attendance: 0.12,
  },
  {
    weekday: 1,
    time: '18:30',
    sessionType: 'class',
    category: 'gi',
    durationMin: 60,
    attendance: 0.85,
  },
  {
    weekday: 2,
    time: '19:30',
    sessionType: 'class',
    category: 'wrestling',
    durationMin: 60,
    attendance: 0.35,
  },
  {
    weekday: 3,
    time: '19:00',
    sessionType: 'roll',
    category: 'gi',
    durationMin: 90,
    attendance: 0.7,
  },
  {
    weekday: 4,
    time: '18:30',
    sessionType: 'class',
    category: 'nogi',
    durationMin: 90,
    attendance: 0.85,
  },
  {
    weekday: 6,
    time: '11:00',
    sessionType: 'open_mat',
    category: 'nogi',
    durationMin: 120,
    attendance: 0.55,
  },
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

const LESSONS = [
  ['Knee cut', 'Knee cut: win the underhook first, then slide the knee to the mat.'],
  ['Snap down', 'Snap down to front headlock. Keep the elbows tight.'],
  ['Half guard', 'Flattened in half guard again. Frame before the crossface lands.'],
  ['Hip bump sweep', 'Hip bump when they posture, kimura when they post.'],
  ['Back control', 'Chest-to-back connection matters more than the hooks.'],
  ['Single leg', 'Head inside, run the pipe. Finish before they sprawl.'],
  ['Butterfly sweep', 'Fall to the shoulder, not the back. Trap the posting arm.'],
  ['Side control', 'Flow rounds from bad positions. Breathing was much better.'],
  ['Leg drag', 'Leg drag off the toreando. Staple the bottom leg.'],
] as const;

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

function drawEntry(
  random: SeededRandom,
  day: Day,
  weeklyClass: (typeof WEEKLY_CLASSES)[number],
): JournalEntry {
  const [drilledName, notes] = random.drawItem(LESSONS);
  const partnerNames = new Set([random.drawItem(PARTNERS)]);
  if (random.drawBoolean(0.3)) partnerNames.add(random.drawItem(PARTNERS));
  return {
    id: crypto.randomUUID(),
    startedAt: buildOffsetTimestamp(day, weeklyClass.time),
    sessionType: weeklyClass.sessionType,
    category: weeklyClass.category,
    durationMin: weeklyClass.durationMin,
    partner: [...partnerNames].join(', '),
    notes,
    imageKey: null,
    techniques: [
      { name: drilledName, landedCount: 0, concededCount: 0 },
      ...drawSubmissions(random),
    ],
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
    const weekday = parseISO(day).getDay();
    const weeklyClass = WEEKLY_CLASSES.find((candidate) => candidate.weekday === weekday);
    if (!weeklyClass || !random.drawBoolean(weeklyClass.attendance)) continue;
    for (let index = 0; index < sessionsPerDay; index += 1) {
      entries.push(drawEntry(random, day, weeklyClass));
    }
  }
  return entries.slice(0, sessionCount);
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
