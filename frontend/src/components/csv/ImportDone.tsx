import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { formatRecordCounts, type RecordCounts } from '@/utils/csv/importSummary';

import { UndoImportRow } from './UndoImportRow';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { ScrollBody } from '../ui/ScrollBody';
import { Text } from '../ui/Text';

interface ImportDoneProps {
  addedCounts: RecordCounts;
  onUndone(): void;
}

export function ImportDone({ addedCounts, onUndone }: ImportDoneProps): ReactElement {
  return (
    <ScrollBody>
      <EmptyState
        icon="checkmark-circle"
        title={`${formatRecordCounts(addedCounts)} imported`}
        description="Your journal and stats are up to date."
        action={{ label: 'View journal', onPress: () => router.dismissTo('/journal') }}
      />
      <Card>
        <UndoImportRow onUndone={onUndone} />
        <Text variant="caption" color="secondary">
          Undo stays in Settings until your next import.
        </Text>
      </Card>
    </ScrollBody>
  );
}
