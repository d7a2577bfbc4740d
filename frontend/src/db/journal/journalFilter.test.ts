import { buildEntry, buildEntryOnDay, buildRound, buildTechnique } from '@test/builders/journal';
import { createTestDatabase } from '@test/testDatabase';

import { getJournalPage, getJournalTotal } from './journalQueries';

const CAUGHT = buildTechnique('Triangle', { concededCount: 1 });
const YEAR = { startDay: '2026-01-09', endDay: '2027-01-08' };
const RECORDS = {
  technique_note: [{ id: 'houdini', name: 'Houdini', kind: 'escape', notes: '', isFocus: false }],
  journal_entry: [
    buildEntry({ id: 'marcus', rounds: [buildRound('Marcus', [CAUGHT])] }),
    buildEntry({ id: 'priya', rounds: [buildRound('Marcus'), buildRound('Priya', [CAUGHT])] }),
    buildEntryOnDay('2025-01-01', { id: 'old', partner: 'Marcus', techniques: [CAUGHT] }),
    buildEntry({ id: 'mention', category: 'nogi', notes: 'Triangles' }),
    buildEntry({
      id: 'event',
      sessionType: 'competition',
      rounds: [buildRound('Marcus', [CAUGHT])],
    }),
    buildEntry({ id: 'escape', techniques: [buildTechnique('houdini', { landedCount: 1 })] }),
    buildEntry({ id: 'custom', techniques: [buildTechnique('Mystery', { landedCount: 1 })] }),
  ],
};

it.each([
  [{ techniqueName: 'Triangle' }, ['event', 'marcus', 'mention', 'old', 'priya']],
  [{ techniqueName: 'Triangle', outcome: 'either' }, ['event', 'marcus', 'old', 'priya']],
  [{ techniqueName: 'Triangle', outcome: 'landed' }, []],
  [{ techniqueName: 'Triangle', category: 'nogi' }, ['mention']],
  [
    { techniqueName: 'Triangle', outcome: 'conceded', partnerName: 'Marcus', range: YEAR },
    ['marcus'],
  ],
  [{ partnerName: 'Marcus' }, ['marcus', 'old', 'priya']],
  [{ partnerName: 'Marcus', hasRounds: true }, ['marcus', 'priya']],
  [{ kind: 'escape' }, ['escape']],
  [{ kind: 'submission', outcome: 'landed' }, ['custom']],
  [{ sessionType: 'competition' }, ['event']],
])('lists the entries of %j', async (filter, expectedIds) => {
  const page = await getJournalPage(await createTestDatabase(RECORDS), filter);

  expect(page.map(({ id }) => id).sort()).toEqual(expectedIds);
});

it('totals an entry once when several of its rows match', async () => {
  const rounds = [buildRound('Marcus', [CAUGHT]), buildRound('Priya', [CAUGHT])];
  const database = await createTestDatabase({ journal_entry: [buildEntry({ rounds })] });

  expect(await getJournalTotal(database, { techniqueName: 'Triangle' })).toEqual({
    sessionCount: 1,
    totalMinutes: 60,
  });
});
