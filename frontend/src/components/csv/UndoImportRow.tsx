import { type ReactElement, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { COLORS } from '@/constants/theme';
import { useUndoImport } from '@/hooks/csv/useUndoImport';
import { formatMainCount, formatRecordCounts } from '@/utils/csv/importSummary';
import { formatCount } from '@/utils/numberFormat';

import { ConfirmSheet } from '../ui/ConfirmSheet';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

/** Renders nothing if there is no import to undo. */
export function UndoImportRow({ onUndone }: { onUndone?(): void }): ReactElement | null {
  const undoableImport = useUndoImport(onUndone);
  const [isConfirming, setIsConfirming] = useState(false);
  if (!undoableImport) return null;

  const { fileName, counts, isUndoing, undoImport } = undoableImport;
  const description = `${formatRecordCounts(counts)} from ${fileName}`;
  const keptText =
    counts.editedEntryCount === 0
      ? 'Your other sessions stay.'
      : `It keeps the ${formatCount(counts.editedEntryCount, 'session')} you have edited since.`;
  return (
    <>
      <ListRow
        title="Undo import"
        subtitle={description}
        leading={<IconTile icon="arrow-undo-outline" color="destructive" />}
        trailing={isUndoing && <ActivityIndicator aria-hidden color={COLORS.secondary} />}
        disabled={isUndoing}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title="Undo this import?"
        message={`This removes ${description}. ${keptText}`}
        confirmLabel={`Remove ${formatMainCount(counts)}`}
        onConfirm={undoImport}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
