import type { Transaction } from '@/db/database';
import { ENTITIES } from '@/db/entities';
import { savePreferences } from '@/db/preferenceQueries';
import { saveRecords } from '@/db/syncedRecords';
import type { Rank } from '@/utils/belt/ranks';
import { addDaysToDay, getLocalDay } from '@/utils/dates';
import { minutesInHour } from 'date-fns/constants';

const EARLIER_MAT_HOURS = 120;

/** `age` is in days before today. */
const PROMOTIONS: (Rank & { age: number; notes?: string })[] = [
  { belt: 'white', stripeCount: 0, age: 1150 },
  { belt: 'white', stripeCount: 1, age: 1020 },
  { belt: 'white', stripeCount: 2, age: 880 },
  { belt: 'white', stripeCount: 3, age: 745 },
  { belt: 'white', stripeCount: 4, age: 612 },
  { belt: 'blue', stripeCount: 0, age: 461, notes: 'From Ana, after a 30-minute shark tank.' },
  { belt: 'blue', stripeCount: 1, age: 290 },
  { belt: 'blue', stripeCount: 2, age: 94 },
];

export async function insertBeltSample(transaction: Transaction): Promise<void> {
  const today = getLocalDay(new Date());
  const promotions = PROMOTIONS.map(({ age, notes = '', ...rank }) => ({
    ...rank,
    id: crypto.randomUUID(),
    date: addDaysToDay(today, -age),
    notes,
  }));
  await saveRecords(transaction, ENTITIES.promotion, promotions);
  await saveRecords(transaction, ENTITIES.training_break, [
    {
      id: crypto.randomUUID(),
      startDate: addDaysToDay(today, -190),
      endDate: null,
      reason: 'Knee',
    },
  ]);
  await savePreferences(transaction, { earlierMatMinutes: EARLIER_MAT_HOURS * minutesInHour });
}
