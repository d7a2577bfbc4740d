import type { UseQueryResult } from '@tanstack/react-query';

import { listTrainers } from '@/db/coach/liveRecords';
import { listSubstitutions, listTrainerSummaries } from '@/db/coach/trainerQueries';
import { classSlots, taughtClasses, trainers } from '@/db/schema/coach';
import type { Trainer } from '@/utils/coach/records';
import type { ScheduledClass } from '@/utils/coach/schedule';
import { formatTrainerLabel, type TrainerSummary } from '@/utils/coach/trainerSummary';
import type { Option } from '@/utils/options';

import { useDatabaseQuery } from '../useDatabase';
import { useToday } from '../useToday';
import { SCHEDULE_TABLES } from './useSchedule';

export function useTrainers(): UseQueryResult<Trainer[]> {
  return useDatabaseQuery({ queryKey: ['trainers'], tables: [trainers], queryFn: listTrainers });
}

export function useTrainerOptions(): Option<string>[] {
  const { data: allTrainers = [] } = useTrainers();
  return allTrainers.map((trainer) => ({
    value: trainer.id,
    label: formatTrainerLabel(trainer, allTrainers),
  }));
}

export function useTrainerSummaries(): UseQueryResult<TrainerSummary[]> {
  const today = useToday();
  return useDatabaseQuery({
    queryKey: ['trainerSummaries', today],
    tables: [trainers, classSlots, taughtClasses],
    queryFn: (reader) => listTrainerSummaries(reader, today),
  });
}

export function useSubstitutions(trainerId?: string): UseQueryResult<ScheduledClass[]> {
  const today = useToday();
  return useDatabaseQuery({
    queryKey: ['substitutions', trainerId, today],
    tables: SCHEDULE_TABLES,
    queryFn: async (reader) => (trainerId ? listSubstitutions(reader, trainerId, today) : []),
  });
}
