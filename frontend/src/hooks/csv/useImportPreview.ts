import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { type ImportMatches, matchSavedRecords } from '@/db/csv/importQueries';
import type { CsvOptions } from '@/utils/csv/csvOptions';
import { type ParsedJournalCsv, parseJournalCsvInSteps } from '@/utils/csv/parseJournalCsv';

import type { PickedCsvFile } from './usePickCsvFile';
import { getDatabaseQueryDefaults, useDatabase } from '../useDatabase';

const MAX_BLOCKING_MS = 80;

export interface ImportPreview extends ParsedJournalCsv, ImportMatches {
  hasOpenQuestion: boolean;
}

/** Runs `steps` to completion, and yields to the event loop every `MAX_BLOCKING_MS`. */
async function runSteps<Result>(
  steps: Generator<number, Result>,
  signal: AbortSignal,
  onProgress: (progress: number) => void,
): Promise<Result> {
  let resumedAtMs = performance.now();
  let step = steps.next();
  while (!step.done) {
    if (performance.now() - resumedAtMs > MAX_BLOCKING_MS) {
      onProgress(step.value);
      await new Promise((resolve) => setTimeout(resolve));
      if (signal.aborted) throw new Error('runSteps was aborted through signal');
      resumedAtMs = performance.now();
    }
    step = steps.next();
  }
  return step.value;
}

/** Parses `file` and compares it with the journal. `progress` runs from 0 to 1. */
export function useImportPreview(
  file: PickedCsvFile,
  options: CsvOptions,
): { query: UseQueryResult<ImportPreview>; progress: number } {
  const database = useDatabase();
  const [progress, setProgress] = useState(0);
  const query = useQuery({
    // No table invalidates this query, because `importRecords` matches again when it saves.
    ...getDatabaseQueryDefaults([]),
    queryKey: ['importPreview', file.id, options],
    async queryFn({ signal }) {
      const parsed = await runSteps(
        parseJournalCsvInSteps(file.text, options),
        signal,
        setProgress,
      );
      return {
        ...parsed,
        ...(await matchSavedRecords(database, parsed)),
        hasOpenQuestion: parsed.questions.some(({ option }) => options[option] === undefined),
      };
    },
    placeholderData: keepPreviousData,
    // A result can hold 50,000 entries: neither compare it with the previous one nor keep it.
    structuralSharing: false,
    gcTime: 0,
  });
  return { query, progress };
}
