import { buildChallenge } from '@test/builders/challenges';
import { buildEntry, buildRound, buildTechnique } from '@test/builders/journal';
import { buildTechniqueNote } from '@test/builders/techniques';
import { listRows, listRowsOfEveryEntity } from '@test/storedRecords';
import { createTestDatabase } from '@test/testDatabase';

import { listTechniqueNotes } from './noteQueries';
import { renameTechnique } from './renameTechnique';
import { getTechniqueSummary } from './techniqueQueries';
import { listCustomTechniqueNames, rebuildOutdatedIndex } from '../journal/journalIndex';
import { listEntries } from '../journal/journalQueries';
import { entryTechniques, journalIndexState } from '../schema/journalIndex';

const HOUDINI = buildTechnique('Houdini', { landedCount: 2, concededCount: 1 });
const HOUDINI_NOTE = buildTechniqueNote('Houdini', {
  kind: 'escape',
  notes: 'Shoulder first',
  isFocus: true,
});

async function renameHoudini(newName, records) {
  const database = await createTestDatabase(records);
  await renameTechnique(database, { oldName: 'Houdini', newName });
  await rebuildOutdatedIndex(database);
  return database;
}

async function getRenamedEntry(newName, overrides) {
  const records = { technique_note: [HOUDINI_NOTE], journal_entry: [buildEntry(overrides)] };
  const [entry] = await listEntries(await renameHoudini(newName, records));
  return entry;
}

describe('entries', () => {
  it('renames any spelling in a session and in its rounds', async () => {
    const entry = await getRenamedEntry('Vanish', {
      techniques: [HOUDINI, buildTechnique('Mount')],
      rounds: [buildRound('Sam', [{ ...HOUDINI, name: 'hou-dini' }])],
    });

    expect(entry).toMatchObject({
      techniques: [{ ...HOUDINI, name: 'Vanish' }, buildTechnique('Mount')],
      rounds: [buildRound('Sam', [{ ...HOUDINI, name: 'Vanish' }])],
    });
  });

  it('sums the counts of a session that logs both, under the catalogue name', async () => {
    const entry = await getRenamedEntry('knee slice', {
      techniques: [buildTechnique('Knee cut', { landedCount: 3 }), HOUDINI],
    });

    expect(entry.techniques).toEqual([{ name: 'Knee cut', landedCount: 5, concededCount: 1 }]);
  });

  it('logs the new name in a session that only mentions the old one', async () => {
    expect(await getRenamedEntry('Vanish', { notes: 'Tried the houdini' })).toMatchObject({
      notes: 'Tried the houdini',
      techniques: [buildTechnique('Vanish')],
    });
  });

  it('logs nothing in a session that also mentions the new name', async () => {
    const entry = await getRenamedEntry('Ghost escape', { notes: 'Houdini, the ghost escape' });

    expect(entry.techniques).toEqual([]);
  });

  it('reaches the sessions that a rebuild has not indexed yet', async () => {
    const database = await createTestDatabase({
      journal_entry: [buildEntry({ techniques: [HOUDINI] })],
    });
    await database.runSilentTransaction(async (transaction) => {
      await transaction.delete(entryTechniques);
      await transaction.update(journalIndexState).set({ catalogueVersion: 0 });
    });

    await renameTechnique(database, { oldName: 'Houdini', newName: 'Vanish' });

    expect(await listEntries(database)).toMatchObject([{ techniques: [{ name: 'Vanish' }] }]);
  });
});

describe('a merge', () => {
  const RECORDS = {
    technique_note: [HOUDINI_NOTE],
    challenge: [buildChallenge({ id: 'a', technique: 'houdini' }), buildChallenge({ id: 'b' })],
    journal_entry: [
      buildEntry({ techniques: [HOUDINI], rounds: [buildRound('Sam', [HOUDINI])] }),
      buildEntry({ notes: 'Two houdinis' }),
      buildEntry({ techniques: [buildTechnique('Ghost escape', { landedCount: 1 })] }),
    ],
  };

  it('keeps every count and session', async () => {
    const database = await renameHoudini('Ghost escape', RECORDS);

    expect(await getTechniqueSummary(database, 'Ghost escape', '2027-01-08')).toMatchObject({
      landedCount: 5,
      concededCount: 2,
      sessionCount: 3,
    });
  });

  it('removes the old name from the vocabulary', async () => {
    const database = await renameHoudini('Ghost escape', RECORDS);

    expect(await listCustomTechniqueNames(database)).toEqual([]);
  });

  it('renames only the challenges of that technique', async () => {
    const database = await renameHoudini('Ghost escape', RECORDS);

    expect(await listRows(database, 'challenge')).toMatchObject([
      { technique: 'Ghost escape' },
      { technique: 'Armbar' },
    ]);
  });
});

describe('notes', () => {
  async function listRenamedNotes(newName, otherNotes = []) {
    const records = { technique_note: [HOUDINI_NOTE, ...otherNotes] };
    return listTechniqueNotes(await renameHoudini(newName, records));
  }

  it('moves the kind, key details and focus to a new name', async () => {
    expect(await listRenamedNotes('Vanish')).toEqual([
      { ...HOUDINI_NOTE, id: 'vanish', name: 'Vanish' },
    ]);
  });

  it('keeps the note when only the spelling changes', async () => {
    expect(await listRenamedNotes('HOUDINI')).toEqual([{ ...HOUDINI_NOTE, name: 'HOUDINI' }]);
  });

  it.each([
    ['custom', buildTechniqueNote('Vanish', { kind: 'sweep', notes: 'Hips out' })],
    ['catalogue', buildTechniqueNote('Ghost escape', { notes: 'Hips out' })],
  ])('adds the key details and focus to those of a %s technique', async (_type, target) => {
    expect(await listRenamedNotes(target.name.toLowerCase(), [target])).toEqual([
      { ...target, notes: 'Hips out\n\nShoulder first', isFocus: true },
    ]);
  });
});

it.each([
  [
    'key details over 5,000 characters',
    'notes_too_long',
    { technique_note: [HOUDINI_NOTE, buildTechniqueNote('Kimura', { notes: 'a'.repeat(4990) })] },
  ],
  [
    'a count over 99',
    'entry_over_limit',
    {
      journal_entry: [
        buildEntry({ techniques: [HOUDINI, buildTechnique('Kimura', { landedCount: 98 })] }),
      ],
    },
  ],
])('changes nothing if a merge would give %s', async (_description, refusal, records) => {
  const database = await createTestDatabase(records);
  const expectedRows = await listRowsOfEveryEntity(database);

  const result = await renameTechnique(database, { oldName: 'Houdini', newName: 'Kimura' });

  expect(result).toEqual({ refusal });
  expect(await listRowsOfEveryEntity(database)).toEqual(expectedRows);
});

it.each([
  ['journal_entry', buildEntry({ techniques: [HOUDINI] })],
  ['challenge', buildChallenge({ technique: 'Houdini' })],
])('does not stamp deleted on a %s, so that a remote deletion wins', async (entity, record) => {
  const database = await createTestDatabase({ [entity]: [record] });
  const [{ updatedAt }] = await listRows(database, entity);

  await renameTechnique(database, { oldName: 'Houdini', newName: 'Vanish' });

  expect(await listRows(database, entity)).toMatchObject([
    { fieldUpdatedAt: { deleted: updatedAt } },
  ]);
});
