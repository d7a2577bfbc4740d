import { buildLessonPlan, buildTaughtClass } from '@test/builders/coach';
import { buildEntry, buildEntryOnDay, buildTechnique } from '@test/builders/journal';
import { buildFocusNotes, buildTechniqueNote } from '@test/builders/techniques';
import { createTestDatabase } from '@test/testDatabase';

import { listTaughtLessons } from './lessonQueries';
import { addFocus, listFocusNotes, listTechniqueNotes, updateTechniqueNote } from './noteQueries';
import { getTechniqueSummary, listFocusTechniques } from './techniqueQueries';

const TODAY = '2027-01-08';

describe('getTechniqueSummary', () => {
  async function getSummary(name, records = {}) {
    return getTechniqueSummary(await createTestDatabase(records), name, TODAY);
  }
  const HOUDINI_LOGGED = {
    journal_entry: [buildEntry({ techniques: [buildTechnique('Houdini')] })],
  };

  it('describes a catalogue technique that was never trained', async () => {
    expect(await getSummary('knee slice')).toMatchObject({
      note: { name: 'Knee cut' },
      kind: 'pass',
      sessionCount: 0,
      span: null,
    });
  });

  it('treats a custom name without a kind as a submission', async () => {
    expect((await getSummary('Houdini', HOUDINI_LOGGED)).kind).toBe('submission');
  });

  it('uses the stored spelling of a custom name', async () => {
    expect((await getSummary('HOUDINI', HOUDINI_LOGGED)).note.name).toBe('Houdini');
  });

  it.each([
    [true, 'an unlogged custom technique', 'Vanish'],
    [false, 'a logged custom technique', 'Houdini'],
    [false, 'a catalogue technique', 'Kimura'],
  ])('sets isDeletable to %s for %s', async (expected, _description, name) => {
    expect((await getSummary(name, HOUDINI_LOGGED)).isDeletable).toBe(expected);
  });
});

it('keeps a note whose last value is cleared', async () => {
  const database = await createTestDatabase({ technique_note: buildFocusNotes(['Kimura']) });

  await database.runTransaction((transaction) =>
    updateTechniqueNote(transaction, { name: 'Kimura', isFocus: false }),
  );

  expect(await listTechniqueNotes(database)).toEqual([buildTechniqueNote('Kimura')]);
});

it.each([
  ['refuses a fourth focus', undefined, ['Armbar', 'Kimura', 'Mount']],
  ['replaces one of three focuses', 'Kimura', ['Armbar', 'Mount', 'Triangle']],
])('%s', async (_title, replacedName, expectedNames) => {
  const database = await createTestDatabase({
    technique_note: buildFocusNotes(['Armbar', 'Kimura', 'Mount']),
  });

  await database.runTransaction((transaction) =>
    addFocus(transaction, { name: 'Triangle', replacedName }),
  );

  expect(await listFocusNotes(database)).toEqual(buildFocusNotes(expectedNames));
});

it('takes the excerpt of a focus from the latest session that mentions it', async () => {
  const database = await createTestDatabase({
    technique_note: buildFocusNotes(['Kimura']),
    journal_entry: [
      buildEntryOnDay('2027-01-04', { notes: 'First kimura' }),
      buildEntryOnDay('2027-01-05', { notes: 'Second kimura' }),
      buildEntryOnDay('2027-01-06', { notes: 'Tired', techniques: [buildTechnique('Kimura')] }),
    ],
  });

  const [{ excerpt }] = await listFocusTechniques(database, TODAY);

  expect(excerpt.text).toBe('Second kimura');
});

describe('listTaughtLessons', () => {
  const TAUGHT_CLASSES = [
    buildTaughtClass('2026-12-28'),
    buildTaughtClass('2027-01-04'),
    buildTaughtClass('2027-01-05', { lessonTitle: 'Kimura', lessonFocus: 'Mount' }),
  ];

  it('lists a repeated lesson once, with its last date', async () => {
    const plan = buildLessonPlan();
    const database = await createTestDatabase({
      lesson_plan: [plan],
      taught_class: TAUGHT_CLASSES,
    });

    expect(await listTaughtLessons(database, 'Underhook')).toMatchObject([
      { title: plan.title, lessonPlanId: plan.id, lastDate: '2027-01-04' },
    ]);
  });

  it('links the last class of a lesson whose plan is deleted', async () => {
    const database = await createTestDatabase({ taught_class: TAUGHT_CLASSES });

    expect(await listTaughtLessons(database, 'Underhook')).toMatchObject([
      { lessonPlanId: null, lastClassId: TAUGHT_CLASSES[1].id },
    ]);
  });
});
