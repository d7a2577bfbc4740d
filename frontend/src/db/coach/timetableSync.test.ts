import { listDays } from '@/utils/dates';
import { ANA, buildSlot, buildWrestlingSlot, MARCUS } from '@test/builders/coach';
import { createTestDatabase } from '@test/testDatabase';

import { listScheduledClasses } from './scheduleQueries';
import { addSlots, changeWeeklyClass, endWeeklyClass } from './slotQueries';
import { mergeRecords } from '../sync/mergeRecords';
import { acknowledgeRecords, getOutgoingBatch } from '../sync/outgoingRecords';

const TODAY = '2027-01-12';
const NEXT_MONDAY = '2027-01-18';
const CALENDAR = { today: TODAY, weekStartsOn: 1 };

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));

function buildEdit(changes, fromDate = TODAY) {
  return (transaction) =>
    changeWeeklyClass(transaction, { seriesId: 'fundamentals', changes, fromDate }, CALENDAR);
}

function deleteClass(transaction) {
  return endWeeklyClass(transaction, 'fundamentals', { fromDate: TODAY, weekStartsOn: 1 });
}

/** Runs each write on its own device, a second apart, and then merges both devices. */
async function mergeOfflineWrites(writes, slot = buildSlot()) {
  const devices = [await createTestDatabase({ trainer: [ANA, MARCUS], class_slot: [slot] })];
  devices.push(await createTestDatabase());

  async function exchangeRecords() {
    const batches = await Promise.all(devices.map(getOutgoingBatch));
    for (const [index, device] of devices.entries()) {
      await device.runTransaction(async (transaction) => {
        await mergeRecords(transaction, batches[1 - index], { dirty: false });
        await acknowledgeRecords(transaction, batches[index], []);
      });
    }
  }

  await exchangeRecords();
  for (const [index, write] of writes.entries()) {
    jest.advanceTimersByTime(1000);
    await devices[index].runTransaction(write);
  }
  await exchangeRecords();
  return devices;
}

async function listConvergedWeek(devices, weekStart = NEXT_MONDAY) {
  const [firstClasses, secondClasses] = await Promise.all(
    devices.map((device) => listScheduledClasses(device, listDays(weekStart, 7))),
  );
  expect(secondClasses).toEqual(firstClasses);
  return firstClasses;
}

describe.each([TODAY, NEXT_MONDAY])('a new time, and another device’s trainer from %s', (date) => {
  const mergeEdits = () =>
    mergeOfflineWrites([
      buildEdit({ startTime: '07:00' }),
      buildEdit({ trainerId: MARCUS.id }, date),
    ]);

  it('both apply', async () => {
    expect(await listConvergedWeek(await mergeEdits())).toMatchObject([
      { startTime: '07:00', trainerName: 'Marcus' },
    ]);
  });

  it('do not modify the earlier class', async () => {
    expect(await listConvergedWeek(await mergeEdits(), '2027-01-11')).toMatchObject([
      { startTime: '18:00', trainerName: 'Ana' },
    ]);
  });

  it('free the previous trainer at the new time', async () => {
    const devices = await mergeEdits();
    const slot = buildWrestlingSlot({ trainerId: ANA.id, startTime: '07:00' });

    await devices[0].runTransaction((transaction) => addSlots(transaction, [slot], TODAY));

    expect(await listScheduledClasses(devices[0], [NEXT_MONDAY])).toHaveLength(2);
  });
});

it('takes the later of two devices’ start times', async () => {
  const devices = await mergeOfflineWrites([
    buildEdit({ startTime: '20:00' }, '2027-01-14'),
    buildEdit({ startTime: '19:00' }),
  ]);

  expect(await listConvergedWeek(devices)).toMatchObject([{ startTime: '19:00' }]);
});

it.each([
  ['before', [buildEdit({ title: 'Basics' }), deleteClass]],
  ['after', [deleteClass, buildEdit({ title: 'Basics' }, NEXT_MONDAY)]],
])('keeps a class deleted that another device edits %s the deletion', async (_order, writes) => {
  expect(await listConvergedWeek(await mergeOfflineWrites(writes))).toEqual([]);
});

it('keeps a new class deleted that another device edits before the deletion', async () => {
  const devices = await mergeOfflineWrites(
    [buildEdit({ title: 'Basics' }, '2027-02-01'), deleteClass],
    buildSlot({ startDate: '2027-01-11' }),
  );

  expect(await listConvergedWeek(devices)).toEqual([]);
  expect(await listConvergedWeek(devices, '2027-02-01')).toEqual([]);
});
