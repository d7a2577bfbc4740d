import { eq } from 'drizzle-orm';

import type { TrainingBreak } from '@/utils/belt/breaks';
import type { Promotion } from '@/utils/belt/ranks';
import { applyChanges } from '@/utils/objects';

import type { Transaction } from '../database';
import { ENTITIES } from '../entities';
import { getRecordColumns } from '../recordColumns';
import { promotions, trainingBreaks } from '../schema/belt';
import { saveRecords } from '../syncedRecords';

// Both write only the fields that differ, to keep what sync has changed since `before`.

export async function savePromotion(
  transaction: Transaction,
  edit: { before: Promotion; after: Promotion },
): Promise<void> {
  const [current = edit.before] = await transaction
    .select(getRecordColumns(promotions))
    .from(promotions)
    .where(eq(promotions.id, edit.before.id));
  await saveRecords(transaction, ENTITIES.promotion, [applyChanges(current, edit)]);
}

export async function saveBreak(
  transaction: Transaction,
  edit: { before: TrainingBreak; after: TrainingBreak },
): Promise<void> {
  const [current = edit.before] = await transaction
    .select(getRecordColumns(trainingBreaks))
    .from(trainingBreaks)
    .where(eq(trainingBreaks.id, edit.before.id));
  await saveRecords(transaction, ENTITIES.training_break, [applyChanges(current, edit)]);
}
