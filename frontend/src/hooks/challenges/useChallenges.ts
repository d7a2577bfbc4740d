import type { UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';

import { CELEBRATION_WINDOW_DAYS } from '@/constants/challenges';
import {
  CHALLENGE_PAGE_SIZE,
  findChallengeProgress,
  getChallengeOverview,
  listClosedChallenges,
  listOpenChallenges,
} from '@/db/challenges/challengeQueries';
import { JOURNAL_TABLES } from '@/db/journal/journalFilter';
import { challengeLogs, challenges } from '@/db/schema/challenges';
import {
  buildChallengeListItems,
  type ChallengeListItem,
  type ChallengeOverview,
} from '@/utils/challenges/challengeList';
import type { ChallengeProgress } from '@/utils/challenges/progress';
import { type Day, addDaysToDay } from '@/utils/dates';

import { useDatabaseQuery } from '../useDatabase';
import { type PagedRows, usePagedRows } from '../usePagedRows';
import { useToday } from '../useToday';

const PROGRESS_TABLES = [challenges, challengeLogs, ...JOURNAL_TABLES];

interface ChallengeListQuery {
  data: ChallengeListItem[] | undefined;
  isError: boolean;
  refetch(): void;
  listProps: PagedRows<ChallengeProgress>['listProps'];
}

/** Null means that there is no such challenge. */
export function useChallengeProgress(id: string): UseQueryResult<ChallengeProgress | null> {
  return useDatabaseQuery({
    queryKey: ['challengeProgress', id],
    tables: PROGRESS_TABLES,
    queryFn: (reader) => findChallengeProgress(reader, id),
  });
}

export function useChallengeOverview(): UseQueryResult<ChallengeOverview> {
  const today = useToday();
  return useDatabaseQuery({
    queryKey: ['challengeOverview', today],
    tables: PROGRESS_TABLES,
    queryFn: (reader) => getChallengeOverview(reader, today),
    keepsPreviousData: true,
    // A covered screen refetches when it regains focus, not after every +1 or saved session.
    enabled: useIsFocused(),
  });
}

/** The open challenges and those that ended within `CELEBRATION_WINDOW_DAYS` of `today`. */
export function useRecentChallenges(today: Day): UseQueryResult<ChallengeProgress[]> {
  return useDatabaseQuery({
    queryKey: ['recentChallenges', today],
    tables: PROGRESS_TABLES,
    queryFn: (reader) => listOpenChallenges(reader, addDaysToDay(today, -CELEBRATION_WINDOW_DAYS)),
  });
}

/** Loads the open challenges at once and the closed ones a page at a time. */
export function useChallengeList(): ChallengeListQuery {
  const today = useToday();
  const overviewQuery = useChallengeOverview();
  const closedQuery = usePagedRows({
    queryKey: ['closedChallenges', today],
    tables: PROGRESS_TABLES,
    pageSize: CHALLENGE_PAGE_SIZE,
    async getPage(reader, offset) {
      const page = await listClosedChallenges(reader, today, offset);
      return page.map((progress) => ({ ...progress, id: progress.challenge.id }));
    },
    enabled: useIsFocused(),
  });
  const overview = overviewQuery.data;
  const closedChallenges = closedQuery.data;

  const items = useMemo(() => {
    if (!overview) return undefined;
    // The open challenges show without waiting for the first page of closed ones.
    if (!closedChallenges && overview.openChallenges.length === 0) return undefined;
    return buildChallengeListItems(overview, closedChallenges ?? [], today);
  }, [overview, closedChallenges, today]);

  return {
    data: items,
    isError: overviewQuery.isError || closedQuery.isError,
    refetch() {
      overviewQuery.refetch();
      closedQuery.refetch();
    },
    listProps: closedQuery.listProps,
  };
}
