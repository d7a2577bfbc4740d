import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { formatCount } from '@/utils/numberFormat';

import { UndoImportRow } from './UndoImportRow';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { ScrollBody } from '../ui/ScrollBody';
import { Text } from '../ui/Text';

interface ImportDoneProps {
  addedCount: number;
  onUndone(): void;
}

export function ImportDone({ addedCount, onUndone }: ImportDoneProps): ReactElement {
  return (
    <ScrollBody>
      <EmptyState
        icon="checkmark-circle"
        title={`${formatCount(addedCount, 'session')} imported`}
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
