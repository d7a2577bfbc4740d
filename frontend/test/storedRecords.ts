import { ENTITIES, ENTITY_NAMES } from '@/db/entities';

/** Returns complete rows, soft-deleted ones included. */
export function listRows(database, entity = 'journal_entry') {
  const { table } = ENTITIES[entity];
  return database.select().from(table).orderBy(table.id);
}

export async function listRowsOfEveryEntity(database) {
  const rows = [];
  for (const entity of ENTITY_NAMES) {
    rows.push(...(await listRows(database, entity)).map((row) => ({ entity, ...row })));
  }
  return rows;
}
