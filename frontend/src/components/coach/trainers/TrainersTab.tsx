import type { ReactElement } from 'react';

import { useTrainerSummaries } from '@/hooks/coach/useTrainers';

import { TrainerCard } from './TrainerCard';
import { EmptyState } from '../../ui/EmptyState';
import { QueryView } from '../../ui/QueryView';
import { ScrollBody } from '../../ui/ScrollBody';
import { openNewTrainer } from '../common/navigation';

export function TrainersTab(): ReactElement {
  const query = useTrainerSummaries();
  return (
    <ScrollBody>
      <QueryView
        query={query}
        errorTitle="Couldn’t load your trainers"
        skeleton={{ rowCount: 3, rowHeight: 160 }}
      >
        {(trainers) =>
          trainers.length === 0 ? (
            <EmptyState
              icon="people"
              title="No trainers yet"
              description="Add everyone who teaches, yourself included."
              action={{ label: 'Add a trainer', onPress: openNewTrainer }}
            />
          ) : (
            trainers.map((trainer) => <TrainerCard key={trainer.id} trainer={trainer} />)
          )
        }
      </QueryView>
    </ScrollBody>
  );
}
