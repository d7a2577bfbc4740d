import { PAGE_SIZE } from '@/constants/limits';
import { buildEntry, buildEntryOnDay, buildTechnique } from '@test/builders/journal';
import { createTestDatabase } from '@test/testDatabase';

import {
  deleteEntry,
  findSession,
  findTemplateEntry,
  getJournalPage,
  listUsedCategories,
} from './journalQueries';

const createJournal = (entries) => createTestDatabase({ journal_entry: entries });

async function listMatchingIds(entries, filter) {
  const page = await getJournalPage(await createJournal(entries), filter);
  return page.map(({ id }) => id);
}

describe('paging', () => {
  const entries = Array.from({ length: PAGE_SIZE + 5 }, () => buildEntry());

  it('neither repeats nor skips entries that share a start time', async () => {
    const database = await createJournal(entries);

    const firstPage = await getJournalPage(database, {});
    const secondPage = await getJournalPage(database, {}, PAGE_SIZE);

    const pagedIds = [...firstPage, ...secondPage].map(({ id }) => id);
    expect(pagedIds.sort()).toEqual(entries.map(({ id }) => id).sort());
  });

  it('totals a month beyond the end of the page', async () => {
    const [{ monthTotal }] = await getJournalPage(await createJournal(entries), {});

    expect(monthTotal).toEqual({
      month: '2027-01',
      sessionCount: entries.length,
      totalMinutes: entries.length * 60,
    });
  });

  it('sorts by local time, not by UTC', async () => {
    const travelEntries = [
      buildEntry({ id: 'sunday', startedAt: '2027-01-03T20:00:00-08:00' }),
      buildEntry({ id: 'monday', startedAt: '2027-01-04T07:00:00+09:00' }),
    ];

    expect(await listMatchingIds(travelEntries, {})).toEqual(['monday', 'sunday']);
  });

  it('omits a deleted entry', async () => {
    const database = await createJournal([buildEntry({ id: 'deleted' })]);

    await database.runTransaction((transaction) => deleteEntry(transaction, 'deleted'));

    expect(await getJournalPage(database, {})).toEqual([]);
  });
});

describe('filters', () => {
  const entries = [
    buildEntry({ id: 'notes', notes: 'Went 100% in half guard' }),
    buildEntry({ id: 'partners', partner: 'Sam, João' }),
    buildEntry({ id: 'technique', techniques: [buildTechnique('Rear naked choke')] }),
    buildEntry({ id: 'other', partner: 'Samantha', notes: '100 reps' }),
  ];

  it.each([
    ['GUARD half', ['notes']],
    ['joao', ['partners']],
    ['naked', ['technique']],
    ['mata leao', ['technique']],
    ['100%', ['notes']],
    ['_', []],
    ["'; drop table journal_entry; --", []],
  ])('searches for "%s"', async (searchQuery, expectedIds) => {
    expect(await listMatchingIds(entries, { searchQuery })).toEqual(expectedIds);
  });

  it('matches a partner by the whole name', async () => {
    expect(await listMatchingIds(entries, { partnerName: 'sam' })).toEqual(['partners']);
  });

  it('matches a technique by an alias', async () => {
    expect(await listMatchingIds(entries, { techniqueName: 'RNC' })).toEqual(['technique']);
  });
});

describe('findTemplateEntry', () => {
  const entries = [
    buildEntryOnDay('2026-12-25', { id: 'earlier friday' }),
    buildEntry({ id: 'latest friday', startedAt: '2027-01-01T07:00:00+09:00' }),
    buildEntryOnDay('2027-01-06', { id: 'latest' }),
  ];

  it('prefers the latest entry on the same weekday', async () => {
    const template = await findTemplateEntry(await createJournal(entries), '2027-01-08');

    expect(template.id).toBe('latest friday');
  });

  it.each(['2027-01-08', '2027-01-09'])('never repeats a competition on %s', async (day) => {
    const competition = buildEntryOnDay('2027-01-01', { sessionType: 'competition' });

    expect(await findTemplateEntry(await createJournal([competition]), day)).toBeNull();
  });

  it('falls back to the latest entry', async () => {
    const template = await findTemplateEntry(await createJournal(entries), '2027-01-09');

    expect(template.id).toBe('latest');
  });
});

describe('findSession', () => {
  const entries = ['a', 'b', 'c'].map((id) => buildEntry({ id }));

  it('orders entries that share a start time as the list does', async () => {
    const session = await findSession(await createJournal(entries), 'b');

    expect(session).toEqual({ entry: entries[1], previousId: 'a', nextId: 'c' });
  });

  it('skips a deleted entry', async () => {
    const database = await createJournal(entries);

    await database.runTransaction((transaction) => deleteEntry(transaction, 'b'));

    expect((await findSession(database, 'c')).previousId).toBe('a');
  });
});

it('lists the categories of live entries only', async () => {
  const database = await createJournal([buildEntry(), buildEntry({ id: 'mma', category: 'mma' })]);

  await database.runTransaction((transaction) => deleteEntry(transaction, 'mma'));

  expect(await listUsedCategories(database)).toEqual(['gi']);
});
