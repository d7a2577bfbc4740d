import type { UseQueryResult } from '@tanstack/react-query';

import { listTrainers } from '@/db/coach/liveRecords';
import { listTrainerSummaries } from '@/db/coach/trainerQueries';
import { classSlots, taughtClasses, trainers } from '@/db/schema/coach';
import type { Trainer } from '@/utils/coach/records';
import type { TrainerSummary } from '@/utils/coach/trainerSummary';
import type { Option } from '@/utils/options';

import { useDatabaseQuery } from '../useDatabase';

export function useTrainers(): UseQueryResult<Trainer[]> {
  return useDatabaseQuery({ queryKey: ['trainers'], tables: [trainers], queryFn: listTrainers });
}

export function useTrainerOptions(): Option<string>[] {
  return useTrainers().data?.map(({ id, name }) => ({ value: id, label: name })) ?? [];
}

export function useTrainerSummaries(): UseQueryResult<TrainerSummary[]> {
  return useDatabaseQuery({
    queryKey: ['trainerSummaries'],
    tables: [trainers, classSlots, taughtClasses],
    queryFn: listTrainerSummaries,
  });
}
