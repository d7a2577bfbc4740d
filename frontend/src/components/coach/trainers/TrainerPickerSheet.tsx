import type { ReactElement } from 'react';

import { useTrainers } from '@/hooks/coach/useTrainers';
import type { Trainer } from '@/utils/coach/records';
import { formatTrainerLabel } from '@/utils/coach/trainerSummary';

import { BeltIcon } from '../../belt/BeltIcon';
import { CheckRow } from '../../ui/CheckRow';
import { QueryView } from '../../ui/QueryView';
import { Sheet, type SheetVisibilityProps } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

interface TrainerPickerSheetProps extends SheetVisibilityProps {
  title: string;
  /** The label of the option that selects null. */
  emptyLabel: string;
  emptySubtitle?: string;
  /** Undefined selects no option. */
  selectedId: string | null | undefined;
  onSelect(trainer: Trainer | null): void;
}

export function TrainerPickerSheet({
  emptyLabel,
  emptySubtitle,
  selectedId,
  onSelect,
  ...props
}: TrainerPickerSheetProps): ReactElement {
  const query = useTrainers();

  function selectTrainer(trainer: Trainer | null): void {
    props.onClose();
    if ((trainer?.id ?? null) !== selectedId) onSelect(trainer);
  }

  return (
    <Sheet {...props}>
      <CheckRow
        role="radio"
        title={emptyLabel}
        subtitle={emptySubtitle}
        isChecked={selectedId === null}
        onPress={() => selectTrainer(null)}
      />
      <QueryView query={query} errorTitle="Couldn’t load your trainers" skeleton={{ rowCount: 1 }}>
        {(trainers) =>
          trainers.length === 0 ? (
            <Text color="secondary">Add your trainers on the Trainers tab to choose one here.</Text>
          ) : (
            trainers.map((trainer) => (
              <CheckRow
                key={trainer.id}
                role="radio"
                title={formatTrainerLabel(trainer, trainers)}
                leading={<BeltIcon belt={trainer.belt} />}
                isChecked={trainer.id === selectedId}
                onPress={() => selectTrainer(trainer)}
              />
            ))
          )
        }
      </QueryView>
    </Sheet>
  );
}
