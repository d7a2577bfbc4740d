import { omit } from 'es-toolkit/object/omit';
import { useFocusEffect } from 'expo-router';
import { useCallback, useId } from 'react';

import { useToastLayoutStore } from '@/store/toastStore';

/** Keeps toasts above the lowest `clearance` px of the screen while the caller's route has focus. */
export function useToastClearance(clearance: number): void {
  const id = useId();

  useFocusEffect(
    useCallback(() => {
      useToastLayoutStore.setState(({ clearanceById }) => ({
        clearanceById: { ...clearanceById, [id]: clearance },
      }));
      return () =>
        useToastLayoutStore.setState(({ clearanceById }) => ({
          clearanceById: omit(clearanceById, [id]),
        }));
    }, [id, clearance]),
  );
}
