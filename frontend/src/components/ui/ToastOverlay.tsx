import { type ReactElement, useEffect, useId } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { useAnimationDuration } from '@/hooks/useAnimationDuration';
import {
  hideToast,
  type ToastContent,
  usePendingToastStore,
  useToastLayoutStore,
} from '@/store/toastStore';

import { Icon } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';

const SHORT_VISIBILITY_MS = 2500;
const LONG_VISIBILITY_MS = 8000;
// A success can quote a title of any length. An error's advice is never truncated.
const MAX_SUCCESS_LINE_COUNT = 3;
const TOAST_MARGIN = 8;
// Clears a row of buttons at the end of a screen that does not call `useToastClearance`.
const MIN_CLEARANCE = 72;
const SHEET_CLOSE_BUTTON_WIDTH = 52;

/** `sheetTitle` is `top` without the width of a tall sheet's Close button. */
type ToastPlacement = 'bottom' | 'top' | 'sheetTitle';

function renderToast({ isVisible, props }: ToastConfigParams<ToastContent>): ReactElement | null {
  if (!isVisible) return null;
  const { message, isError, action } = props;
  return (
    <View className="mx-4 min-h-12 flex-row items-center gap-2.5 self-stretch rounded-control border-2 border-b-4 border-placeholder bg-control pr-2">
      <View className="min-h-11 flex-1 flex-row items-center gap-2.5 pl-3.5">
        <Icon
          name={isError ? 'alert-circle' : 'checkmark-circle'}
          color={isError ? 'destructive' : 'brand'}
        />
        <Text
          role="alert"
          numberOfLines={isError ? undefined : MAX_SUCCESS_LINE_COUNT}
          className="flex-1 py-2.5"
        >
          {message}
        </Text>
        <Pressable
          role="button"
          aria-label="Hide message"
          onPress={hideToast}
          className="absolute inset-0"
        />
      </View>
      {action && (
        <TextButton
          label={action.label}
          // The toast's pan responder would cancel a press that moves by more than 2 px.
          cancelable={false}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const TOAST_CONFIG = { success: renderToast };

function PlacedToast({
  toast,
  placement,
}: {
  toast: ToastContent;
  placement: ToastPlacement;
}): ReactElement {
  const insets = useSafeAreaInsets();
  const duration = useAnimationDuration();
  const keyboardHeight = useKeyboardState(({ height, isVisible }) => (isVisible ? height : 0));
  const clearance = useToastLayoutStore(({ clearanceById }) =>
    Math.max(insets.bottom + MIN_CLEARANCE, ...Object.values(clearanceById)),
  );

  useEffect(() => {
    Toast.show({ props: toast, swipeable: !toast.action, onHide: hideToast });
  }, [toast]);

  return (
    <View
      testID="toast-area"
      pointerEvents="box-none"
      className="absolute left-0"
      style={{
        top: insets.top,
        right: placement === 'sheetTitle' ? SHEET_CLOSE_BUTTON_WIDTH : 0,
        bottom: clearance + Math.max(0, keyboardHeight - insets.bottom),
      }}
    >
      <Toast
        config={TOAST_CONFIG}
        position={placement === 'bottom' ? 'bottom' : 'top'}
        topOffset={TOAST_MARGIN}
        bottomOffset={TOAST_MARGIN}
        avoidKeyboard={false}
        autoHide={false}
        animationConfig={{ type: 'timing', duration }}
      />
    </View>
  );
}

/** Draws the toast if no overlay mounted later. A modal covers the root's, so a sheet has its own. */
export function ToastOverlay({
  placement = 'bottom',
}: {
  placement?: ToastPlacement;
}): ReactElement | null {
  const id = useId();
  const toast = usePendingToastStore(({ pendingToast }) => pendingToast);
  const isTopmost = useToastLayoutStore(({ overlayIds }) => overlayIds.at(-1) === id);

  useEffect(() => {
    useToastLayoutStore.setState(({ overlayIds }) => ({ overlayIds: [...overlayIds, id] }));
    return () =>
      useToastLayoutStore.setState(({ overlayIds }) => ({
        overlayIds: overlayIds.filter((otherId) => otherId !== id),
      }));
  }, [id]);

  return toast && isTopmost ? <PlacedToast toast={toast} placement={placement} /> : null;
}

/** Announces each toast and hides it after its timeout, whichever overlay draws it. */
export function ToastPresenter(): null {
  const toast = usePendingToastStore(({ pendingToast }) => pendingToast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const visibilityMs = toast.isError || toast.action ? LONG_VISIBILITY_MS : SHORT_VISIBILITY_MS;
    const timeoutId = setTimeout(hideToast, visibilityMs);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  // A toast's action refers to the database of the tree that is unmounting.
  useEffect(() => hideToast, []);

  return null;
}
