import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';

import { CATEGORIES, MATCH_RESULTS, MEDALS, SESSION_TYPES } from '@/constants/journal';
import { buildEntry, buildTechnique } from '@test/builders/journal';
import expectedImport from '@test/dumps/1.0.0/expectedImport.json';

import { formatJournalCsv } from './formatJournalCsv';
import { parseJournalCsv } from './parseJournalCsv';
import { convertFormValuesToEntry, entryFormSchema } from '../journal/entryForm';
import { getTechniqueKey } from '../techniques/names';

const PROPERTY_OPTIONS = { seed: 20_270_108, numRuns: 500 };
const SPECIAL_TEXTS = [
  ...'=+-@\'",;|\t\r\n \ufeff',
  '\r\n',
  'Date',
  'n/a',
  ' & ',
  ' x2',
  ' (win)',
  ': ',
  '\n#2',
  'RNC',
  ' (landed 1, caught 2)',
];

const textArbitrary = fc.string({
  unit: fc.oneof(fc.constantFrom(...SPECIAL_TEXTS), fc.string({ unit: 'grapheme', maxLength: 2 })),
  maxLength: 8,
});
const countArbitrary = fc.oneof(fc.constant(0), fc.nat(99));
const techniqueArbitrary = fc.record({
  name: textArbitrary.filter((name) => name.trim() !== ''),
  landedCount: countArbitrary,
  concededCount: countArbitrary,
});
const techniquesArbitrary = fc.uniqueArray(techniqueArbitrary, {
  selector: ({ name }) => getTechniqueKey(name),
  maxLength: 4,
});
const roundArbitrary = fc.record({
  partner: fc.option(textArbitrary),
  techniques: techniquesArbitrary,
  result: fc.constantFrom(null, ...MATCH_RESULTS),
});

/** Any entry that the form can save. */
const entryArbitrary = fc
  .record({
    start: fc.date({
      min: new Date('1950-01-01'),
      max: new Date('2025-12-31'),
      noInvalidDate: true,
    }),
    utcOffset: fc.constantFrom('+00:00', '-03:30', '+05:45', '-10:00', '+14:00'),
    sessionType: fc.constantFrom(...SESSION_TYPES),
    category: fc.constantFrom(...CATEGORIES),
    durationMin: fc.integer({ min: 1, max: 600 }).map(String),
    partner: textArbitrary,
    notes: textArbitrary,
    imageKey: fc.option(fc.uuid()),
    techniques: techniquesArbitrary,
    rounds: fc.array(roundArbitrary, { maxLength: 3 }),
    eventName: textArbitrary,
    medal: fc.constantFrom(null, ...MEDALS),
  })
  .map(({ start, utcOffset, ...fields }) => {
    const [day, time] = start.toISOString().slice(0, 16).split('T');
    const values = entryFormSchema.parse({ ...fields, day, time });
    return convertFormValuesToEntry('id', values, `${day}T${time}:00${utcOffset}`);
  });
const journalArbitrary = fc.array(entryArbitrary, { minLength: 1, maxLength: 5 });

it('writes a file that a spreadsheet opens: byte order mark, labels and CRLF', () => {
  const entry = buildEntry({
    startedAt: '2025-09-23T07:00:00+09:00',
    sessionType: 'open_mat',
    category: 'nogi',
    partner: 'Inês, Bo',
    notes: 'Frames',
    techniques: [buildTechnique('Armbar', { landedCount: 2 }), buildTechnique('Knee cut')],
  });

  expect(formatJournalCsv([entry]).split('\r\n')).toEqual([
    '\ufeffDate,Time,Type,Category,Duration (min),Partner,Techniques,Notes,UTC offset,Round details,Competition name,Medal',
    '2025-09-23,07:00,Open mat,No-Gi,60,"Inês, Bo","Armbar (landed 2, caught 0); Knee cut",Frames,UTC+09:00,,,',
    '',
  ]);
});

it('writes one readable line for each match of a competition', () => {
  const rounds = [
    { partner: 'Kim', techniques: [buildTechnique('Armbar', { landedCount: 1 })], result: 'win' },
    { partner: null, techniques: [], result: 'loss' },
  ];

  const text = formatJournalCsv([buildEntry({ rounds, eventName: 'City Open', medal: 'silver' })]);

  expect(text).toContain('"#1 Kim (win): Armbar (landed 1, caught 0)\n#2 (loss)",City Open,Silver');
});

it('imports an export of release 1.0.0 as that release did', () => {
  const text = readFileSync(path.join(__dirname, '../../../test/dumps/1.0.0/export.csv'), 'utf8');

  expect(parseJournalCsv(text)).toMatchObject({
    entries: expectedImport,
    promotions: [],
    questions: [],
  });
});

it('restores every field except the photo on import, in another time zone', () => {
  setTimeZone('Pacific/Auckland');

  fc.assert(
    fc.property(journalArbitrary, (entries) => {
      expect(parseJournalCsv(formatJournalCsv(entries))).toMatchObject({
        entries: entries.map((entry) => ({ ...entry, id: expect.any(String), imageKey: null })),
        questions: [],
      });
    }),
    PROPERTY_OPTIONS,
  );
});

it('writes no cell that a spreadsheet would run as a formula', () => {
  fc.assert(
    fc.property(journalArbitrary, (entries) => {
      const cells = Papa.parse(formatJournalCsv(entries), { delimiter: ',' }).data.flat();

      expect(cells.filter((cell) => /^[=+\-@\t\r]/.test(cell))).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

it('keeps a formula-like note as text through import, export and a second import', () => {
  const { entries } = parseJournalCsv('Date,Minutes,Notes\n2025-09-23,60,"=A1*2\nsecond line"');

  const exportedText = formatJournalCsv(entries);

  expect(exportedText).toContain('"\'=A1*2\nsecond line"');
  expect(parseJournalCsv(exportedText).entries[0].notes).toBe('=A1*2\nsecond line');
});
