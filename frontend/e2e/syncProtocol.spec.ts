import { expect, test } from '@playwright/test';
import { omit } from 'es-toolkit/object/omit';
import { pick } from 'es-toolkit/object/pick';

import { syncRecords } from '@/services/sync/syncRecords';
import {
  buildRecordsOfEveryEntity,
  buildSyncRecord,
  FIELDS_ADDED_IN_1_1,
} from '@test/builders/sync';
import { listRows, listRowsOfEveryEntity } from '@test/storedRecords';

import { generateEmail } from './support/account';
import { createHeadlessDevice, createSyncedDevices } from './support/headlessDevice';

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

test.describe('a request of release 1.0.0', () => {
  const legacyRecords = Object.entries(FIELDS_ADDED_IN_1_1).map(([entity, addedFields]) => ({
    entity,
    addedFields,
    record: omit({ ...buildRecordsOfEveryEntity('Legacy')[entity][0], id: entity }, addedFields),
  }));

  function sendLegacyRequest({ api, session }) {
    const updatedAt = new Date(Date.now() + 1000).toISOString();
    const records = legacyRecords.map(({ entity, record }) =>
      buildSyncRecord(record, { entity, updatedAt }),
    );
    return api.sync.exchangeRecords({ cursor: 0, records }, session);
  }

  test('creates records that this release receives', async () => {
    const [device] = await createSyncedDevices(1);

    await sendLegacyRequest(device);
    await syncRecords(device);

    for (const { entity, record } of legacyRecords) {
      expect(await listRows(device.database, entity)).toMatchObject([record]);
    }
  });

  test('erases no newer field', async () => {
    const records = Object.fromEntries(
      legacyRecords.map(({ entity }) => [
        entity,
        [{ ...buildRecordsOfEveryEntity()[entity][0], id: entity }],
      ]),
    );
    const [device] = await createSyncedDevices(1, records);

    await sendLegacyRequest(device);
    await syncRecords(device);

    for (const { entity, record, addedFields } of legacyRecords) {
      expect(await listRows(device.database, entity)).toMatchObject([
        { ...record, ...pick(records[entity][0], addedFields) },
      ]);
    }
  });
});
