import type { Transaction } from '@/db/database';
import { ENTITIES } from '@/db/entities';
import { saveRecords } from '@/db/syncedRecords';
import { randomUUID } from 'expo-crypto';

import type { SampleContext } from './sampleContext';

const SAMPLE_PRESETS = [
  { name: 'Shark tank', rounds: 8, workSec: 120, restSec: 0, warnSec: 10 },
  { name: 'Open mat', rounds: 10, workSec: 420, restSec: 90, warnSec: 30 },
];

/** `?presetCopies=50` adds that many numbered copies of each preset, for the benchmark. */
export async function insertTimerSample(
  transaction: Transaction,
  { searchParams }: SampleContext,
): Promise<void> {
  const copies = Array.from({ length: Number(searchParams.get('presetCopies')) }, (_, index) =>
    SAMPLE_PRESETS.map((preset) => ({ ...preset, name: `${preset.name} ${index + 2}` })),
  );
  await saveRecords(
    transaction,
    ENTITIES.timer_preset,
    [SAMPLE_PRESETS, ...copies].flat().map((preset) => ({ ...preset, id: randomUUID() })),
  );
}
