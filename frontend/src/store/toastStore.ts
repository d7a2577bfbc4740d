import { create } from 'zustand';

export interface ToastAction {
  label: string;
  onPress(): void;
}

export interface ToastContent {
  message: string;
  isError: boolean;
  action?: ToastAction;
}

/** Holds a toast until it expires or is hidden, even if the sheet that showed it unmounts. */
export const usePendingToastStore = create<{ pendingToast: ToastContent | null }>(() => ({
  pendingToast: null,
}));

interface ToastLayout {
  /** The mounted `ToastOverlay`s, oldest first. */
  overlayIds: string[];
  /** For each visible bottom control, the distance from its top to the bottom of the screen. */
  clearanceById: Record<string, number>;
}

export const useToastLayoutStore = create<ToastLayout>(() => ({
  overlayIds: [],
  clearanceById: {},
}));

export function hideToast(): void {
  usePendingToastStore.setState({ pendingToast: null });
}

export function showToast(message: string, action?: ToastAction): void {
  usePendingToastStore.setState({ pendingToast: { message, isError: false, action } });
}

export function showUndoToast(message: string, onUndo: () => void): void {
  showToast(message, { label: 'Undo', onPress: onUndo });
}

export function showErrorToast(message: string, action?: ToastAction): void {
  usePendingToastStore.setState({ pendingToast: { message, isError: true, action } });
}
