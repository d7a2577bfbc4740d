import { useCallback, useState } from 'react';

export interface SheetTarget<Target> {
  /** The item that the sheet is about. It stays set during the closing animation. */
  target: Target | null;
  isVisible: boolean;
  openSheet(target: Target): void;
  closeSheet(): void;
}

/** The state of one sheet that serves every row of a list. */
export function useSheetTarget<Target>(): SheetTarget<Target> {
  const [target, setTarget] = useState<Target | null>(null);
  const [isVisible, setIsVisible] = useState(false);

  const openSheet = useCallback((nextTarget: Target) => {
    setTarget(nextTarget);
    setIsVisible(true);
  }, []);
  const closeSheet = useCallback(() => setIsVisible(false), []);

  return { target, isVisible, openSheet, closeSheet };
}
