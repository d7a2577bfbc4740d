import { JOURNAL_TABLES } from '@/db/journal/journalFilter';
import { listOutcomeTotals } from '@/db/stats/rankingQueries';
import type { Section } from '@/types/api';
import { addDaysToDay } from '@/utils/dates';
import { listSearchSuggestions, type SearchSuggestion } from '@/utils/feed/searchSuggestions';

import { useDatabaseQuery } from '../useDatabase';
import { useToday } from '../useToday';

const RECENT_DAY_COUNT = 30;

export function useSearchSuggestions(section: Section): SearchSuggestion[] {
  const today = useToday();
  // An entry may be dated tomorrow.
  const range = {
    startDay: addDaysToDay(today, -RECENT_DAY_COUNT),
    endDay: addDaysToDay(today, 1),
  };
  const { data: submissionTotals = [] } = useDatabaseQuery({
    queryKey: ['recentSubmissionTotals', range],
    tables: JOURNAL_TABLES,
    queryFn: (reader) => listOutcomeTotals(reader, { range, kind: 'submission' }),
  });
  return listSearchSuggestions(section, submissionTotals);
}
