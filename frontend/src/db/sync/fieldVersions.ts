import { isEqual } from 'es-toolkit/predicate/isEqual';

import { EPOCH } from '../schema/syncColumns';

/** A change to these fields alone does not restore a record that another device deleted. */
const NON_RESTORING_FIELDS = ['pinned', 'sortIndex', 'plannedFor'];

interface Timestamps {
  updatedAt: string;
  /** Lists only the fields that are older than `updatedAt`. */
  fieldUpdatedAt: Record<string, string>;
}

export interface RecordVersion extends Timestamps {
  id: string;
  deleted: boolean;
  /** Has every field of the entity. */
  data: Record<string, unknown>;
}

interface WriteTime {
  nowMs: number;
  /** The time of the record's last tombstone on the server. */
  deletedAt?: string;
}

export function getFieldUpdatedAt(version: Timestamps, field: string): string {
  return version.fieldUpdatedAt[field] ?? version.updatedAt;
}

function getLaterTimestamp(first: string, second: string): string {
  return first > second ? first : second;
}

/** Returns `nowMs`, or 1 ms after `previousUpdatedAt` if the clock is behind that. */
function generateUpdatedAt(previousUpdatedAt: string, nowMs: number): string {
  return new Date(Math.max(nowMs, Date.parse(previousUpdatedAt) + 1)).toISOString();
}

function buildTimestamps(
  data: RecordVersion['data'],
  updatedAt: string,
  getTimestamp: (field: string) => string,
): Timestamps {
  const fieldUpdatedAt: Record<string, string> = {};
  for (const field of [...Object.keys(data), 'deleted']) {
    const timestamp = getTimestamp(field);
    if (timestamp < updatedAt) fieldUpdatedAt[field] = timestamp;
  }
  return { updatedAt, fieldUpdatedAt };
}

function isEmptyValue(value: unknown): boolean {
  return value === null || value === '' || value === false || isEqual(value, []);
}

/**
 * Returns the version of a record that has no row.
 * With `hasDerivedId`, an empty field loses to the value of another device that creates the same id.
 */
export function createVersion(
  { id, data }: Pick<RecordVersion, 'id' | 'data'>,
  { hasDerivedId, nowMs, deletedAt = EPOCH }: WriteTime & { hasDerivedId: boolean },
): RecordVersion {
  const updatedAt = generateUpdatedAt(deletedAt, nowMs);
  const timestamps = buildTimestamps(data, updatedAt, (field) =>
    hasDerivedId && isEmptyValue(data[field]) ? deletedAt : updatedAt,
  );
  return { id, deleted: false, data, ...timestamps };
}

/** Returns the live version that follows `stored` and holds `data`, or null if nothing changes. */
export function editVersion(
  stored: RecordVersion,
  data: RecordVersion['data'],
  { nowMs, deletedAt = EPOCH, cachedFields = [] }: WriteTime & { cachedFields?: string[] },
): RecordVersion | null {
  const nonRestoringFields = [...NON_RESTORING_FIELDS, ...cachedFields];
  const changedFields = Object.keys(data).filter(
    (field) => !isEqual(data[field], stored.data[field]),
  );
  if (stored.deleted || changedFields.some((field) => !nonRestoringFields.includes(field))) {
    changedFields.push('deleted');
  }
  if (changedFields.length === 0) return null;

  const updatedAt = generateUpdatedAt(getLaterTimestamp(stored.updatedAt, deletedAt), nowMs);
  const timestamps = buildTimestamps(data, updatedAt, (field) =>
    changedFields.includes(field) ? updatedAt : getFieldUpdatedAt(stored, field),
  );
  return { id: stored.id, deleted: false, data, ...timestamps };
}

/**
 * Fits `received` to the fields of `defaults`. A field that `received` lacks gets its default at
 * the epoch, and a field that only a later version of the app knows is dropped.
 */
export function normalizeVersion(
  received: RecordVersion,
  defaults: RecordVersion['data'],
): RecordVersion {
  const isMissing = (field: string): boolean => field !== 'deleted' && !(field in received.data);
  const data = { ...defaults };
  for (const field of Object.keys(defaults)) {
    if (!isMissing(field)) data[field] = received.data[field];
  }
  const timestamps = buildTimestamps(data, received.updatedAt, (field) =>
    isMissing(field) ? EPOCH : getFieldUpdatedAt(received, field),
  );
  return { id: received.id, deleted: received.deleted, data, ...timestamps };
}

/** Takes each field from the later version, and from `remote` on a tie. Null means all of `remote`. */
export function mergeVersions(local: RecordVersion, remote: RecordVersion): RecordVersion | null {
  const selectVersion = (field: string): RecordVersion =>
    getFieldUpdatedAt(local, field) > getFieldUpdatedAt(remote, field) ? local : remote;

  // A deleted row keeps its own data, so that Undo finds no changed field to stamp.
  if (remote.deleted || selectVersion('deleted').deleted) {
    return selectVersion('deleted') === local ? local : null;
  }
  const fields = Object.keys(remote.data);
  if ([...fields, 'deleted'].every((field) => selectVersion(field) === remote)) return null;

  const data = Object.fromEntries(fields.map((field) => [field, selectVersion(field).data[field]]));
  const updatedAt = getLaterTimestamp(local.updatedAt, remote.updatedAt);
  const timestamps = buildTimestamps(data, updatedAt, (field) =>
    getFieldUpdatedAt(selectVersion(field), field),
  );
  return { id: local.id, deleted: false, data, ...timestamps };
}
