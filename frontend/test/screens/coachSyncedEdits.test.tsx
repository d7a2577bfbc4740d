import {
  listLessonPlans,
  listSlots,
  listTaughtClasses,
  listTrainers,
} from '@/db/coach/liveRecords';
import { ANA, buildLessonPlan, buildSlot, buildTaughtClass } from '@test/builders/coach';
import { enterText, pressButton } from '@test/interactions';
import { saveTestRecords } from '@test/testDatabase';
import { renderApp } from '@test/testDevice';

describe('a change that arrives while a form is open', () => {
  it('is kept when a lesson plan is saved', async () => {
    const { database } = await renderApp('/coach/plan/underhook', {
      records: { lesson_plan: [buildLessonPlan()] },
    });
    await saveTestRecords(database, { lesson_plan: [buildLessonPlan({ body: 'Synced' })] });

    await enterText('Title', 'Edited');
    await pressButton('Save lesson plan');

    expect(await listLessonPlans(database)).toMatchObject([{ title: 'Edited', body: 'Synced' }]);
  });

  it('is kept when a trainer is saved', async () => {
    const { database } = await renderApp('/coach/trainer/ana', { records: { trainer: [ANA] } });
    await saveTestRecords(database, { trainer: [{ ...ANA, notes: 'Synced' }] });

    await enterText('Name', 'Edited');
    await pressButton('Save trainer');

    expect(await listTrainers(database)).toMatchObject([{ name: 'Edited', notes: 'Synced' }]);
  });

  it('is kept when a slot is saved', async () => {
    const { database } = await renderApp('/coach/class/fundamentals', {
      records: { class_slot: [buildSlot()] },
    });
    await saveTestRecords(database, { class_slot: [buildSlot({ weekday: 3 })] });

    await enterText('Title', 'Edited');
    await pressButton('Save class');

    expect(await listSlots(database)).toMatchObject([
      { title: 'Fundamentals', endDate: '2027-01-07' },
      { title: 'Edited', weekday: 3 },
    ]);
  });

  it('is kept when the same class is marked taught', async () => {
    const syncedRecord = buildTaughtClass('2027-01-04', { lessonTitle: 'Synced' });
    const { database } = await renderApp(`/coach/taught/${syncedRecord.id}`, {
      records: { class_slot: [buildSlot()] },
    });
    await saveTestRecords(database, { taught_class: [syncedRecord] });

    await enterText('Notes', 'Edited');
    await pressButton('Save to History');

    expect(await listTaughtClasses(database)).toMatchObject([
      { notes: 'Edited', lessonTitle: 'Synced' },
    ]);
  });
});
