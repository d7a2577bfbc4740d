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

/** Holds a toast until `ToastPresenter` has shown it. */
export const usePendingToastStore = create<{ pendingToast: ToastContent | null }>(() => ({
  pendingToast: null,
}));

export function showToast(message: string, action?: ToastAction): void {
  usePendingToastStore.setState({ pendingToast: { message, isError: false, action } });
}

export function showErrorToast(message: string, action?: ToastAction): void {
  usePendingToastStore.setState({ pendingToast: { message, isError: true, action } });
}
