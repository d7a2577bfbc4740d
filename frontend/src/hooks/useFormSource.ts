import type { UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';

import type { Reader } from '@/db/database';

import { useDatabaseQuery } from './useDatabase';

export interface FormSource<Values> {
  /** Assigned before the first save, so that a repeated save writes the same row. */
  id: string;
  isNew: boolean;
  draftKey: string;
  initialValues: Values;
}

/** Loads once per mount, so that no later write resets the form. Null means no such record. */
export function useFormSource<Source>(
  loadSource: (reader: Reader) => Promise<Source | null>,
): UseQueryResult<Source | null> {
  return useDatabaseQuery({
    queryKey: ['formSource', useId()],
    tables: [],
    queryFn: loadSource,
  });
}
