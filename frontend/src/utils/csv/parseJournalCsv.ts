import { minutesInHour } from 'date-fns/constants';
import { differenceBy } from 'es-toolkit/array/differenceBy';
import { sortBy } from 'es-toolkit/array/sortBy';
import { unionBy } from 'es-toolkit/array/unionBy';

import { inferClockFormats, listColumnTexts, resolveColumns } from './columnFormats';
import { type Column, findColumnIndex } from './columns';
import { type ConvertedTable, convertTable } from './convertTable';
import { CsvFileError } from './csvErrors';
import type { CsvOptions, CsvQuestion, RowContext } from './csvOptions';
import { getDateText, readCsvTable } from './csvTable';
import { inferDateOrders } from './dateCell';
import { hasExportColumns } from './formatJournalCsv';
import type { JournalEntry } from '../journal/journalEntry';

// The order of evaluation in a row, so that an answer adds questions only after its own.
const QUESTION_ORDER = [
  'missingDate',
  'dateOrder',
  'meridiems',
  'durationUnit',
  'techniqueCounts',
  'defaultDurationMin',
  'defaultCategory',
] as const;

/** The first occurrence of a question. `rowCount` is the number of occurrences. */
export type CountedQuestion = CsvQuestion & { rowCount: number };

export interface ParsedJournalCsv extends ConvertedTable {
  /** The entries of `sessions`. Each `id` is unique within the file, and replaced on save. */
  entries: JournalEntry[];
  questions: CountedQuestion[];
  /** The questions that affect `promotions` and not `sessions`. */
  promotionQuestions: CountedQuestion[];
  columns: Column[];
  /** The message of the `CsvFileError` that refused the file. Every list is then empty. */
  fileError: string | null;
}

function addQuestion(questions: CountedQuestion[], question: CsvQuestion): void {
  const existing = questions.find(({ option }) => option === question.option);
  if (existing) existing.rowCount += 1;
  else questions.push({ ...question, rowCount: 1 });
  if (existing?.option === 'meridiems' && question.option === 'meridiems') {
    const getHour = (writtenMinute: number): number => Math.floor(writtenMinute / minutesInHour);
    existing.writtenMinutes = unionBy(existing.writtenMinutes, question.writtenMinutes, getHour);
    existing.writtenMinutes.sort((first, second) => first - second);
  }
}

function* convertText(text: string, options: CsvOptions): Generator<number, ParsedJournalCsv> {
  const table = readCsvTable(text);
  table.columns = resolveColumns(table, options);
  yield 0;

  const { columns, rows } = table;
  const dateTexts = rows.map(({ cellTexts }) => getDateText(cellTexts, columns));
  const promotionDateTexts = listColumnTexts(table, findColumnIndex(columns, 'promotionDate'));
  const questions: CountedQuestion[] = [];
  const promotionQuestions: CountedQuestion[] = [];
  const context: RowContext = {
    ...inferClockFormats(table),
    options,
    dateOrders: inferDateOrders(dateTexts),
    isExport: hasExportColumns(columns),
    onQuestion: (question) => addQuestion(questions, question),
  };
  const convertedTable = yield* convertTable(table, context, {
    ...context,
    dateOrders:
      promotionDateTexts.length > 0
        ? inferDateOrders([...dateTexts, ...promotionDateTexts])
        : context.dateOrders,
    onQuestion: (question) => addQuestion(promotionQuestions, question),
  });
  return {
    ...convertedTable,
    entries: convertedTable.sessions.map(({ entry }) => entry),
    questions: sortBy(questions, [({ option }) => QUESTION_ORDER.indexOf(option)]),
    promotionQuestions: differenceBy(promotionQuestions, questions, ({ option }) => option),
    columns,
    fileError: null,
  };
}

/** The generator form of `parseJournalCsv`, which the caller can pause. Yields progress, 0 to 1. */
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

/** Parses `text`. Every row contributes to `entries`, `promotions` or `skippedRows`. */
export function parseJournalCsv(text: string, options: CsvOptions = {}): ParsedJournalCsv {
  const steps = parseJournalCsvInSteps(text, options);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
