import { lt } from 'drizzle-orm';

import type { Transaction } from './database';
import { syncClock } from './schema/syncClock';

const CLOCK_ROW_ID = 1;

/** Records `updatedAt` if it is the greatest value that this device has seen. */
export async function advanceSyncClock(transaction: Transaction, updatedAt: string): Promise<void> {
  await transaction
    .insert(syncClock)
    .values({ id: CLOCK_ROW_ID, maxUpdatedAt: updatedAt })
    .onConflictDoUpdate({
      target: syncClock.id,
      set: { maxUpdatedAt: updatedAt },
      setWhere: lt(syncClock.maxUpdatedAt, updatedAt),
    });
}

/** Returns an `updatedAt` later than every one seen, even when the device's clock is behind. */
export async function generateUpdatedAt(transaction: Transaction): Promise<string> {
  const [clock] = await transaction.select().from(syncClock);
  const earliestMs = clock ? Date.parse(clock.maxUpdatedAt) + 1 : 0;
  const updatedAt = new Date(Math.max(Date.now(), earliestMs)).toISOString();
  await advanceSyncClock(transaction, updatedAt);
  return updatedAt;
}
