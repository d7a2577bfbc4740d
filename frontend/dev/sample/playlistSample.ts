import type { Transaction } from '@/db/database';

import type { SampleContext } from './sampleContext';

export async function insertPlaylistSample(
  _transaction: Transaction,
  _context: SampleContext,
): Promise<void> {}
