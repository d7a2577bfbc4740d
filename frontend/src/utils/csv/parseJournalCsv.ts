import { minutesInHour } from 'date-fns/constants';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import { inferColumnFormats, resolveColumns } from './columnFormats';
import type { Column } from './columns';
import { type ConvertedTable, convertTable } from './convertTable';
import { CsvFileError } from './csvErrors';
import type { CsvOptions, CsvQuestion } from './csvOptions';
import { readCsvTable } from './csvTable';
import { hasExportColumns } from './formatJournalCsv';
import type { JournalEntry } from '../journal/journalEntry';

// The order in which a row raises them, so that an answer adds questions only below itself.
const QUESTION_ORDER = [
  'missingDate',
  'dateOrder',
  'meridiems',
  'durationUnit',
  'techniqueCounts',
  'defaultDurationMin',
  'defaultCategory',
] as const;

/** A question as the first row raised it, with the number of rows that depend on the answer. */
export type CountedQuestion = CsvQuestion & { rowCount: number };

export interface ParsedJournalCsv extends ConvertedTable {
  /** Those of `sessions`. An id is unique within the file only; saving assigns the final one. */
  entries: JournalEntry[];
  questions: CountedQuestion[];
  /** The questions on which only promotions depend. Sessions import without their answers. */
  promotionQuestions: CountedQuestion[];
  columns: Column[];
  /** Why the whole file is refused. The lists are then empty. */
  fileError: string | null;
}

/** Returns the first ambiguous time of each hour, in ascending order. */
function listAmbiguousMins(questions: CsvQuestion[]): number[] {
  const writtenMins = questions.flatMap((question) =>
    question.option === 'meridiems' ? question.writtenMins : [],
  );
  return uniqBy(writtenMins, (writtenMin) => Math.floor(writtenMin / minutesInHour)).sort(
    (first, second) => first - second,
  );
}

function countQuestions(rowQuestions: CsvQuestion[]): CountedQuestion[] {
  return QUESTION_ORDER.flatMap((option) => {
    const questions = rowQuestions.filter((question) => question.option === option);
    if (!questions[0]) return [];
    const question =
      option === 'meridiems' ? { option, writtenMins: listAmbiguousMins(questions) } : questions[0];
    return { ...question, rowCount: questions.length };
  });
}

function* convertText(text: string, options: CsvOptions): Generator<number, ParsedJournalCsv> {
  const table = readCsvTable(text);
  table.columns = resolveColumns(table, options);
  yield 0;

  const rowQuestions: CsvQuestion[] = [];
  const promotionQuestions: CsvQuestion[] = [];
  const convertedTable = yield* convertTable(table, {
    ...(yield* inferColumnFormats(table)),
    options,
    isExport: hasExportColumns(table.columns),
    onQuestion: (question) => rowQuestions.push(question),
    onPromotionQuestion: (question) => promotionQuestions.push(question),
  });
  const questions = countQuestions(rowQuestions);
  return {
    ...convertedTable,
    entries: convertedTable.sessions.map(({ entry }) => entry),
    questions,
    promotionQuestions: countQuestions(promotionQuestions).filter(({ option }) =>
      questions.every((question) => question.option !== option),
    ),
    columns: table.columns,
    fileError: null,
  };
}

/** `parseJournalCsv` in short steps, between which a screen can draw. Yields progress, 0 to 1. */
export function* parseJournalCsvInSteps(
  text: string,
  options: CsvOptions,
): Generator<number, ParsedJournalCsv> {
  try {
    return yield* convertText(text, options);
  } catch (error) {
    if (!(error instanceof CsvFileError)) throw error;
    return {
      entries: [],
      sessions: [],
      promotions: [],
      sports: [],
      skippedRows: [],
      questions: [],
      promotionQuestions: [],
      columns: [],
      fileError: error.message,
    };
  }
}

/** Reads a training log. Every row becomes part of an entry, a promotion or a skipped row. */
export function parseJournalCsv(text: string, options: CsvOptions = {}): ParsedJournalCsv {
  const steps = parseJournalCsvInSteps(text, options);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
