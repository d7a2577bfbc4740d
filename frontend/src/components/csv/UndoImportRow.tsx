import { type ReactElement, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { COLORS } from '@/constants/theme';
import { useUndoImport } from '@/hooks/csv/useUndoImport';
import { formatCount } from '@/utils/numberFormat';

import { ConfirmSheet } from '../ui/ConfirmSheet';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

/** Renders nothing if there is no import to undo. */
export function UndoImportRow({ onUndone }: { onUndone?(): void }): ReactElement | null {
  const undoableImport = useUndoImport(onUndone);
  const [isConfirming, setIsConfirming] = useState(false);
  if (!undoableImport) return null;

  const { fileName, entryCount, isUndoing, undoImport } = undoableImport;
  const description = `${formatCount(entryCount, 'session')} from ${fileName}`;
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
        message={`This removes ${description}, with any edits and photos you added. Your other sessions stay.`}
        confirmLabel={`Remove ${formatCount(entryCount, 'session')}`}
        onConfirm={undoImport}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
