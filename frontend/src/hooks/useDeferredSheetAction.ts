import { useRef } from 'react';

interface DeferredSheetAction {
  /** Closes the sheet and schedules `action` for when it is hidden. */
  closeAndRun(action: () => void): void;
  /** Pass this as the sheet's `onHidden`. */
  runPendingAction(): void;
}

/** iOS cannot present a modal, a picker or a share sheet while another modal is still closing. */
export function useDeferredSheetAction(closeSheet: () => void): DeferredSheetAction {
  const pendingActionRef = useRef<(() => void) | null>(null);
  return {
    closeAndRun(action) {
      pendingActionRef.current = action;
      closeSheet();
    },
    runPendingAction() {
      pendingActionRef.current?.();
      pendingActionRef.current = null;
    },
  };
}
