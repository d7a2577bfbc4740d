import { expect, test } from '@playwright/test';
import { eq } from 'drizzle-orm';
import { groupBy } from 'es-toolkit/array/groupBy';
import * as fc from 'fast-check';

import { ENTITIES } from '@/db/entities';
import { deleteRecords, saveRecords } from '@/db/syncedRecords';
import { ApiError } from '@/services/api/apiError';
import { syncRecords } from '@/services/sync/syncRecords';
import { getRecordKey } from '@/utils/account/recordKey';
import { buildRecordsOfEveryEntity } from '@test/builders/sync';
import { listRows, listRowsOfEveryEntity } from '@test/storedRecords';

import { generateEmail } from './support/account';
import { createHeadlessDevice } from './support/headlessDevice';

const SEED = Number(process.env.SYNC_TEST_SEED ?? 20270108);
const HISTORY_COUNT = Number(process.env.SYNC_TEST_HISTORY_COUNT ?? 40);
const TIMEOUT_PER_HISTORY_MS = 10_000;
const START_MS = Date.parse('2027-01-08T12:00:00Z');
const DAY_MS = 86_400_000;

const deviceIndexArbitrary = fc.nat(2);
// Few records and small clock steps make conflicts and ties frequent.
const editArbitrary = fc.record({
  entity: fc.constantFrom('journal_entry', 'taught_class'),
  id: fc.constantFrom('a', 'b', 'c'),
  isDeletion: fc.constantFrom(false, false, true),
  elapsedMs: fc.constantFrom(0, 0, 1, 1000),
});
const syncArbitrary = fc.record({
  fault: fc.constantFrom('none', 'none', 'offline', 'lost_response'),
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

async function runAtTime(timeMs, task) {
  const getSystemTime = Date.now;
  Date.now = () => timeMs;
  try {
    await task();
  } finally {
    Date.now = getSystemTime;
  }
}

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

/** Runs the steps, and returns every row version that a device wrote. */
async function runHistory(devices, { clockSkewsMs, steps }) {
  const writtenRows = [];
  let nowMs = START_MS;

  async function applyEdit(deviceIndex, { entity, id, isDeletion, elapsedMs }) {
    const { database } = devices[deviceIndex];
    const record = { ...buildRecordsOfEveryEntity(`Edit ${writtenRows.length}`)[entity][0], id };
    nowMs += elapsedMs;
    await runAtTime(nowMs + clockSkewsMs[deviceIndex], () =>
      database.runTransaction((transaction) =>
        isDeletion
          ? deleteRecords(transaction, ENTITIES[entity], eq(ENTITIES[entity].table.id, id))
          : saveRecords(transaction, ENTITIES[entity], [record]),
      ),
    );
    const row = (await listRows(database, entity)).find((candidate) => candidate.id === id);
    if (row) writtenRows.push({ entity, ...row });
  }

  for (const { deviceIndex, edit, sync } of steps) {
    if (edit) {
      await applyEdit(deviceIndex, edit);
    } else {
      await syncWithFault(devices[deviceIndex], sync.fault, async () => {
        for (const concurrentEdit of sync.concurrentEdits)
          await applyEdit(deviceIndex, concurrentEdit);
      });
    }
  }
  return writtenRows;
}

/** Returns the states that a record may end in: a tie allows several, and a deletion is no row. */
function listExpectedRows(versions) {
  const maxUpdatedAt = versions
    .map(({ updatedAt }) => updatedAt)
    .sort()
    .at(-1);
  return versions
    .filter(({ updatedAt }) => updatedAt === maxUpdatedAt)
    .map((row) => (row.deleted ? undefined : { ...row, dirty: false }));
}

async function checkConvergence(history) {
  const email = generateEmail();
  const devices = [];
  while (devices.length < history.clockSkewsMs.length)
    devices.push(await createHeadlessDevice(email));
  const writtenRows = await runHistory(devices, history);

  // The first round uploads every change, and the second delivers it to every device.
  for (const device of [...devices, ...devices]) await syncRecords(device);

  const [rows, ...rowsOfOtherDevices] = await Promise.all(
    devices.map(({ database }) => listRowsOfEveryEntity(database)),
  );
  expect(rowsOfOtherDevices).toEqual([rows, rows]);
  for (const [key, versions] of Object.entries(groupBy(writtenRows, getRecordKey))) {
    expect(listExpectedRows(versions)).toContainEqual(
      rows.find((row) => getRecordKey(row) === key),
    );
  }
}

test('three devices converge on the version with the greatest updatedAt', async () => {
  test.setTimeout(HISTORY_COUNT * TIMEOUT_PER_HISTORY_MS);

  await fc.assert(fc.asyncProperty(historyArbitrary, checkConvergence), {
    seed: SEED,
    numRuns: HISTORY_COUNT,
    // Shrinking against a server would outlast the timeout, which hides the failing history.
    endOnFailure: true,
  });
});

test('every entity reaches another device unchanged, whatever its text', async () => {
  const email = generateEmail();
  const records = buildRecordsOfEveryEntity('João 🥋 \u0000 \ud83e "\\u0000\'); <b>\n%');
  const [sender, receiver] = [
    await createHeadlessDevice(email, records),
    await createHeadlessDevice(email),
  ];
  const savedRows = await listRowsOfEveryEntity(sender.database);

  await syncRecords(sender);
  await syncRecords(receiver);

  expect(await listRowsOfEveryEntity(receiver.database)).toEqual(
    savedRows.map((row) => ({ ...row, dirty: false })),
  );
});

test('a record that the server refuses does not block the others', async () => {
  const email = generateEmail();
  const [entry] = buildRecordsOfEveryEntity().journal_entry;
  const entries = [
    { ...entry, id: 'invalid', durationMin: 0 },
    { ...entry, id: 'valid' },
  ];
  const [sender, receiver] = [
    await createHeadlessDevice(email, { journal_entry: entries }),
    await createHeadlessDevice(email),
  ];

  await syncRecords(sender);
  await syncRecords(receiver);

  expect(await listRows(sender.database)).toMatchObject([
    { id: 'invalid', dirty: true },
    { id: 'valid', dirty: false },
  ]);
  expect(await listRows(receiver.database)).toMatchObject([{ id: 'valid' }]);
});
