import { eq } from 'drizzle-orm';

import type { Transaction } from '../database';
import { ENTITIES } from '../entities';
import { classOverrides, classSlots, taughtClasses } from '../schema/coach';
import { saveRecords } from '../syncedRecords';
import { listOverrides, listSlots, listTaughtClasses } from './liveRecords';

type LinkName = 'trainerId' | 'lessonPlanId';

function clearProperty<Row>(rows: Row[], property: keyof Row): Row[] {
  return rows.map((row) => ({ ...row, [property]: null }));
}

/** Sets `linkName` to null in the taught classes that link to `id`. Their text stays. */
export async function clearHistoryLinks(
  transaction: Transaction,
  linkName: LinkName | 'slotId',
  id: string,
): Promise<void> {
  const records = await listTaughtClasses(transaction, eq(taughtClasses[linkName], id));
  await saveRecords(transaction, ENTITIES.taught_class, clearProperty(records, linkName));
}

/** Sets `linkName` to null in every slot, override and taught class that links to `id`. */
export async function clearLinks(
  transaction: Transaction,
  linkName: LinkName,
  id: string,
): Promise<void> {
  const slots = await listSlots(transaction, eq(classSlots[linkName], id));
  const overrides = await listOverrides(transaction, eq(classOverrides[linkName], id));
  await saveRecords(transaction, ENTITIES.class_slot, clearProperty(slots, linkName));
  await saveRecords(transaction, ENTITIES.class_override, clearProperty(overrides, linkName));
  await clearHistoryLinks(transaction, linkName, id);
}
