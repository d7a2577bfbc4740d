import { keepPreviousData, useInfiniteQuery, type UseQueryResult } from '@tanstack/react-query';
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
import { challengeLogs, challenges } from '@/db/schema/challenges';
import { journalEntries } from '@/db/schema/journal';
import {
  buildChallengeListItems,
  type ChallengeListItem,
  type ChallengeOverview,
} from '@/utils/challenges/challengeList';
import type { ChallengeProgress } from '@/utils/challenges/progress';
import { type Day, addDaysToDay } from '@/utils/dates';

import { getDatabaseQueryDefaults, useDatabase, useDatabaseQuery } from '../useDatabase';
import { useToday } from '../useToday';

const PROGRESS_TABLES = [challenges, challengeLogs, journalEntries];

interface ChallengeListQuery {
  data: ChallengeListItem[] | undefined;
  isError: boolean;
  refetch(): void;
  fetchNextPage(): void;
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
  const database = useDatabase();
  const today = useToday();
  const overviewQuery = useChallengeOverview();
  const closedQuery = useInfiniteQuery({
    ...getDatabaseQueryDefaults(PROGRESS_TABLES),
    queryKey: ['closedChallenges', today],
    queryFn: ({ pageParam }) => listClosedChallenges(database, today, pageParam),
    initialPageParam: 0,
    getNextPageParam: (page, pages) => (page.length === CHALLENGE_PAGE_SIZE ? pages.length : null),
    placeholderData: keepPreviousData,
    enabled: useIsFocused(),
  });
  const overview = overviewQuery.data;
  const closedPages = closedQuery.data?.pages;

  const items = useMemo(() => {
    if (!overview) return undefined;
    // The open challenges show without waiting for the first page of closed ones.
    if (!closedPages && overview.openChallenges.length === 0) return undefined;
    return buildChallengeListItems(overview, closedPages?.flat() ?? [], today);
  }, [overview, closedPages, today]);

  return {
    data: items,
    isError: overviewQuery.isError || closedQuery.isError,
    refetch() {
      overviewQuery.refetch();
      closedQuery.refetch();
    },
    fetchNextPage() {
      if (closedQuery.hasNextPage) closedQuery.fetchNextPage({ cancelRefetch: false });
    },
  };
}
