import { createContext } from 'react';
import type { View } from 'react-native';

export type SheetPhase = 'transitioning' | 'open';

/** Null outside a `Sheet`. */
export const SheetPhaseContext = createContext<SheetPhase | null>(null);

/** The error messages that the content of a `FormBody` or `Sheet` currently shows. */
export const ErrorViewsContext = createContext<Set<View> | null>(null);

/** Lets the footer of a `FormBody` or `Sheet` scroll to the first error message. */
export const ScrollToErrorContext = createContext<(() => void) | null>(null);
