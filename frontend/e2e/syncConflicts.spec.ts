import './support/registerNativeStubs';

import { expect, test } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { saveTaughtClass } from '@/db/coach/historyQueries';
import { deleteLessonPlan } from '@/db/coach/lessonPlanQueries';
import { assignLesson, changeClass } from '@/db/coach/scheduleQueries';
import { deleteSlot } from '@/db/coach/slotQueries';
import { deleteTrainer } from '@/db/coach/trainerQueries';
import { deleteEntry, saveEntries } from '@/db/journal/journalQueries';
import { annotatePlaylistItem, movePlaylistItem } from '@/db/playlists/playlistItemQueries';
import { deletePlaylist, setPlaylistPinned } from '@/db/playlists/playlistQueries';
import { syncRecords } from '@/services/sync/syncRecords';
import { buildRecordsOfEveryEntity } from '@test/builders/sync';
import { listRows } from '@test/storedRecords';

import { createSyncedDevices, writeAtTime } from './support/headlessDevice';

const DAY_MS = 86_400_000;
const CLASS_ID = 'slot:2027-01-11';
const IMAGE_KEY = randomUUID();

const records = buildRecordsOfEveryEntity();
const [entry] = records.journal_entry;
const [item] = records.playlist_item;
const taughtClass = { ...records.taught_class[0], lessonPlanId: 'plan' };
const initialRecords = {
  ...records,
  playlist: [{ ...records.playlist[0], pinned: false }],
  playlist_item: [{ ...item, id: 'playlist:first', videoId: 'first', sortIndex: 0 }, item],
  class_slot: [{ ...records.class_slot[0], trainerId: 'trainer' }],
  lesson_plan: [{ ...records.lesson_plan[0], plannedFor: '2027-01-11' }],
  class_override: [],
  taught_class: [taughtClass],
  curriculum: [],
};

const editEntry = (changes) => (transaction) =>
  saveEntries(transaction, [{ ...entry, ...changes }]);

const planLesson = (lessonPlanId) => (transaction) =>
  assignLesson(transaction, [CLASS_ID], { lessonPlanId, hasNoLesson: false });

let deviceA;
let deviceB;
let nowMs;

function writeOffline(device, write) {
  nowMs += 1000;
  return writeAtTime(device, nowMs, write);
}

async function writeAndSync(device, write) {
  await writeOffline(device, write);
  await syncRecords(device);
}

/** Syncs both devices, checks that they agree, and returns the live rows of `entity`. */
async function listConvergedRows(entity) {
  for (const device of [deviceB, deviceA, deviceB]) await syncRecords(device);
  const [rowsA, rowsB] = await Promise.all(
    [deviceA, deviceB].map(async ({ database }) =>
      (await listRows(database, entity)).filter(({ deleted }) => !deleted),
    ),
  );
  expect(rowsB).toEqual(rowsA);
  return rowsA;
}

test.beforeEach(async () => {
  [deviceA, deviceB] = await createSyncedDevices(2, initialRecords);
  nowMs = Date.now();
});

test('a session keeps its notes and photo when another device changes its duration', async () => {
  await writeAndSync(deviceA, editEntry({ notes: 'From A', imageKey: IMAGE_KEY }));
  await writeOffline(deviceB, editEntry({ durationMin: 45 }));

  expect(await listConvergedRows('journal_entry')).toMatchObject([
    { notes: 'From A', imageKey: IMAGE_KEY, durationMin: 45 },
  ]);
});

test('a taught class keeps its notes when another device deletes its lesson plan', async () => {
  await writeAndSync(deviceA, (transaction) =>
    saveTaughtClass(transaction, { ...taughtClass, notes: 'From A' }),
  );
  await writeOffline(deviceB, (transaction) => deleteLessonPlan(transaction, 'plan'));

  expect(await listConvergedRows('taught_class')).toMatchObject([{ notes: 'From A' }]);
  expect(await listConvergedRows('lesson_plan')).toEqual([]);
});

test('a weekly class stays deleted when another device deletes its trainer', async () => {
  await writeAndSync(deviceA, (transaction) => deleteSlot(transaction, 'slot'));
  await writeOffline(deviceB, (transaction) => deleteTrainer(transaction, 'trainer'));

  expect(await listConvergedRows('class_slot')).toEqual([]);
  expect(await listConvergedRows('trainer')).toEqual([]);
});

test('a saved video keeps its note when another device moves it up', async () => {
  await writeAndSync(deviceA, (transaction) =>
    annotatePlaylistItem(transaction, { id: item.id, note: 'From A' }),
  );
  await writeOffline(deviceB, (transaction) =>
    movePlaylistItem(transaction, { id: item.id, previousId: null }),
  );

  const [firstItem, movedItem] = await listConvergedRows('playlist_item');
  expect(movedItem.note).toBe('From A');
  expect(movedItem.sortIndex).toBeLessThan(firstItem.sortIndex);
});

test('a playlist stays deleted when another device pins it', async () => {
  await writeAndSync(deviceA, (transaction) => deletePlaylist(transaction, 'playlist'));
  await writeOffline(deviceB, (transaction) =>
    setPlaylistPinned(transaction, { id: 'playlist', pinned: true }),
  );

  expect(await listConvergedRows('playlist')).toEqual([]);
});

test('a class stays cancelled when another device plans its lesson', async () => {
  await writeAndSync(deviceA, (transaction) =>
    changeClass(transaction, CLASS_ID, { cancelled: true }),
  );
  await writeOffline(deviceB, planLesson('plan'));

  expect(await listConvergedRows('class_override')).toMatchObject([
    { cancelled: true, lessonPlanId: 'plan' },
  ]);
});

test('a lesson plan stays deleted when another device removes it from a class', async () => {
  await writeAndSync(deviceB, planLesson('plan'));
  await writeAndSync(deviceA, (transaction) => deleteLessonPlan(transaction, 'plan'));
  await writeOffline(deviceB, planLesson(null));

  expect(await listConvergedRows('lesson_plan')).toEqual([]);
});

test('a class keeps its lesson when another device cancels and reinstates it', async () => {
  await writeOffline(deviceB, planLesson('plan'));
  for (const cancelled of [true, false]) {
    await writeAndSync(deviceA, (transaction) => changeClass(transaction, CLASS_ID, { cancelled }));
  }

  expect(await listConvergedRows('class_override')).toMatchObject([
    { cancelled: false, lessonPlanId: 'plan' },
  ]);
});

test('a session keeps its notes when another device undoes a synced deletion', async () => {
  await writeOffline(deviceB, editEntry({ notes: 'From B' }));
  await writeAndSync(deviceA, (transaction) => deleteEntry(transaction, entry.id));
  await writeAndSync(deviceA, editEntry({}));

  expect(await listConvergedRows('journal_entry')).toMatchObject([{ notes: 'From B' }]);
});

test('the later edit wins after another record was saved with a clock a day ahead', async () => {
  await writeAtTime(deviceA, nowMs + DAY_MS, (transaction) =>
    annotatePlaylistItem(transaction, { id: item.id, note: 'Tomorrow' }),
  );
  await writeOffline(deviceA, editEntry({ notes: 'Earlier' }));
  await writeOffline(deviceB, editEntry({ notes: 'Later' }));

  expect(await listConvergedRows('journal_entry')).toMatchObject([{ notes: 'Later' }]);
});
