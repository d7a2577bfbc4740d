/** An id is unique only within its entity: a class override and a taught class can share one. */
export function getRecordKey({ entity, id }: { entity: string; id: string }): string {
  return `${entity}/${id}`;
}
