import type { Transaction } from '@/db/database';
import { ENTITIES } from '@/db/entities';
import { saveRecords } from '@/db/syncedRecords';
import { randomUUID } from 'expo-crypto';

import type { SampleContext } from './sampleContext';

const SAMPLE_PRESETS = [
  { name: 'Shark tank', rounds: 8, workSec: 120, restSec: 0, warnSec: 10 },
  { name: 'Open mat', rounds: 10, workSec: 420, restSec: 90, warnSec: 30 },
];

/** `?presets=100` adds numbered presets up to that total. */
export async function insertTimerSample(
  transaction: Transaction,
  { searchParams }: SampleContext,
): Promise<void> {
  const numberedCount = Math.max(0, Number(searchParams.get('presets')) - SAMPLE_PRESETS.length);
  const numberedPresets = Array.from({ length: numberedCount }, (_, index) => ({
    name: `Class ${index + 1}`,
    rounds: 6,
    workSec: 180,
    restSec: 30,
    warnSec: 10,
  }));
  await saveRecords(
    transaction,
    ENTITIES.timer_preset,
    [...SAMPLE_PRESETS, ...numberedPresets].map((preset) => ({ ...preset, id: randomUUID() })),
  );
}
