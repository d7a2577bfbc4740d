import { expect, test } from '@playwright/test';
import { eq } from 'drizzle-orm';
import { groupBy } from 'es-toolkit/array/groupBy';
import * as fc from 'fast-check';

import { ENTITIES } from '@/db/entities';
import { purgeSyncedDeletions } from '@/db/sync/syncStateQueries';
import { deleteRecords, saveRecords } from '@/db/syncedRecords';
import { ApiError } from '@/services/api/apiError';
import { syncRecords } from '@/services/sync/syncRecords';
import { getRecordKey } from '@/utils/account/recordKey';
import { buildEntry } from '@test/builders/journal';
import { buildRecordsOfEveryEntity } from '@test/builders/sync';
import { listRows, listRowsOfEveryEntity } from '@test/storedRecords';

import { createSyncedDevices, writeAtTime } from './support/headlessDevice';

const SEED = Number(process.env.SYNC_TEST_SEED ?? 20270108);
const HISTORY_COUNT = Number(process.env.SYNC_TEST_HISTORY_COUNT ?? 40);
const TIMEOUT_PER_HISTORY_MS = 10_000;
const DAY_MS = 86_400_000;

const DELETABLE_ID = 'a';
const RECORD_IDS = [DELETABLE_ID, 'b', 'c'];
const EDITED_FIELDS = {
  journal_entry: ['notes', 'partner', 'eventName'],
  taught_class: ['notes', 'lessonTitle', 'lessonFocus'],
};
const EMPTY_RECORDS = {
  journal_entry: buildEntry(),
  taught_class: {
    ...buildRecordsOfEveryEntity().taught_class[0],
    notes: '',
    lessonTitle: null,
    lessonFocus: null,
  },
};

const deviceIndexArbitrary = fc.nat(2);
// Few records and small clock steps make conflicts and ties frequent.
const editArbitrary = fc.record({
  entity: fc.constantFrom(...Object.keys(EDITED_FIELDS)),
  id: fc.constantFrom(...RECORD_IDS),
  fieldIndex: fc.nat(2),
  isDeletion: fc.boolean(),
  elapsedMs: fc.constantFrom(0, 0, 1, 1000),
});
const syncArbitrary = fc.record({
  fault: fc.constantFrom('none', 'none', 'offline', 'lost_response'),
  purgesDeletions: fc.boolean(),
  concurrentEdits: fc.array(editArbitrary, { maxLength: 3 }),
});
const historyArbitrary = fc.record({
  clockSkewsMs: fc.array(fc.constantFrom(0, 0, 1, -DAY_MS, 400 * DAY_MS), {
    minLength: 3,
    maxLength: 3,
  }),
  steps: fc.array(
    fc.oneof(
      fc.record({ deviceIndex: deviceIndexArbitrary, edit: editArbitrary }),
      fc.record({ deviceIndex: deviceIndexArbitrary, sync: syncArbitrary }),
    ),
    { maxLength: 50, size: 'max' },
  ),
});

/** Syncs `device` with a fault in its first request, and runs `editDevice` during that request. */
async function syncWithFault(device, fault, editDevice) {
  const injectedError = new ApiError('unreachable');
  let requestCount = 0;

  async function exchangeRecords(request, session) {
    if (fault === 'offline') throw injectedError;
    const response = await device.api.sync.exchangeRecords(request, session);
    requestCount += 1;
    if (requestCount === 1) await editDevice();
    if (fault === 'lost_response') throw injectedError;
    return response;
  }

  await syncRecords({ ...device, api: { sync: { exchangeRecords } } }).catch((error) => {
    if (error !== injectedError) throw error;
  });
}

async function findRow(database, entity, id) {
  return (await listRows(database, entity)).find((row) => row.id === id);
}

/** Runs the steps, and returns each write with the row that it produced. */
async function runHistory(devices, { clockSkewsMs, steps }) {
  const writes = [];
  let nowMs = Date.now();

  async function applyEdit(deviceIndex, { entity, id, fieldIndex, isDeletion, elapsedMs }) {
    const { database } = devices[deviceIndex];
    const field = isDeletion && id === DELETABLE_ID ? 'deleted' : EDITED_FIELDS[entity][fieldIndex];
    const storedRow = await findRow(database, entity, id);
    if (field === 'deleted' && storedRow?.deleted !== false) return;
    const record = {
      ...(storedRow ?? EMPTY_RECORDS[entity]),
      id,
      [field]: `Edit ${writes.length}`,
    };
    nowMs += elapsedMs;
    await writeAtTime({ database }, nowMs + clockSkewsMs[deviceIndex], (transaction) =>
      field === 'deleted'
        ? deleteRecords(transaction, ENTITIES[entity], eq(ENTITIES[entity].table.id, id))
        : saveRecords(transaction, ENTITIES[entity], [record]),
    );
    writes.push({ entity, id, field, deviceIndex, row: await findRow(database, entity, id) });
  }

  for (const { deviceIndex, edit, sync } of steps) {
    if (edit) {
      await applyEdit(deviceIndex, edit);
    } else {
      const device = devices[deviceIndex];
      if (sync.purgesDeletions) await device.database.runTransaction(purgeSyncedDeletions);
      await syncWithFault(device, sync.fault, async () => {
        for (const concurrentEdit of sync.concurrentEdits)
          await applyEdit(deviceIndex, concurrentEdit);
      });
    }
  }
  return writes;
}

/** A tie returns several writes. */
function listLatestWrites(writes) {
  const maxUpdatedAt = writes
    .map(({ row }) => row.updatedAt)
    .sort()
    .at(-1);
  return writes.filter(({ row }) => row.updatedAt === maxUpdatedAt);
}

function checkRecord(finalRow, writes) {
  const expectedDeletionStates = listLatestWrites(writes).map(({ row }) => row.deleted);
  expect(expectedDeletionStates).toContain(finalRow === undefined);
  // A deletion conflicts with an edit of any field.
  if (writes.some(({ field }) => field === 'deleted')) return;

  for (const [field, edits] of Object.entries(groupBy(writes, (write) => write.field))) {
    const hasConflict = new Set(edits.map(({ deviceIndex }) => deviceIndex)).size > 1;
    const expectedEdits = hasConflict ? listLatestWrites(edits) : edits.slice(-1);
    expect(expectedEdits.map(({ row }) => row[field])).toContain(finalRow[field]);
  }
}

async function checkConvergence(history) {
  // Every device starts with the entries, and creates a taught class when it first edits that id.
  const devices = await createSyncedDevices(history.clockSkewsMs.length, {
    journal_entry: RECORD_IDS.map((id) => ({ ...EMPTY_RECORDS.journal_entry, id })),
  });
  const writes = await runHistory(devices, history);

  // The first round uploads every change, and the second delivers it to every device.
  for (const device of [...devices, ...devices]) await syncRecords(device);
  for (const { database } of devices) await database.runTransaction(purgeSyncedDeletions);

  const [rows, ...rowsOfOtherDevices] = await Promise.all(
    devices.map(({ database }) => listRowsOfEveryEntity(database)),
  );
  expect(rowsOfOtherDevices).toEqual([rows, rows]);
  for (const [key, recordWrites] of Object.entries(groupBy(writes, getRecordKey))) {
    checkRecord(
      rows.find((row) => getRecordKey(row) === key),
      recordWrites,
    );
  }
}

test('three devices converge and keep every edit to a field that no other device changed', async () => {
  test.setTimeout(HISTORY_COUNT * TIMEOUT_PER_HISTORY_MS);

  await fc.assert(fc.asyncProperty(historyArbitrary, checkConvergence), {
    seed: SEED,
    numRuns: HISTORY_COUNT,
    // Shrinking against a server would exceed the timeout, which hides the failing history.
    endOnFailure: true,
  });
});
