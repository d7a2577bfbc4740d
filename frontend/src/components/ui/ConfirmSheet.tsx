import type { ReactElement } from 'react';

import { useDeferredSheetAction } from '@/hooks/useDeferredSheetAction';

import { Button } from './Button';
import type { SurfaceVariant } from './RaisedPressable';
import { Sheet, type SheetVisibilityProps } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps extends SheetVisibilityProps {
  title: string;
  message: string;
  confirmLabel: string;
  confirmVariant?: SurfaceVariant;
  cancelLabel?: string;
  /** Runs once the sheet is hidden. */
  onConfirm(): void;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  confirmVariant = 'destructive',
  cancelLabel = 'Cancel',
  onConfirm,
  ...props
}: ConfirmSheetProps): ReactElement {
  const { closeAndRun, runPendingAction } = useDeferredSheetAction(props.onClose);
  return (
    <Sheet {...props} onHidden={runPendingAction}>
      <Text color="secondary" className="mb-2">
        {message}
      </Text>
      <Button
        label={confirmLabel}
        variant={confirmVariant}
        onPress={() => closeAndRun(onConfirm)}
      />
      <Button label={cancelLabel} variant="secondary" onPress={props.onClose} />
    </Sheet>
  );
}
