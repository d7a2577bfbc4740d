import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { useAnimationDuration } from '@/hooks/useAnimationDuration';
import { type ToastContent, usePendingToastStore } from '@/store/toastStore';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { TextButton } from './TextButton';

const SHORT_VISIBILITY_MS = 2500;
const LONG_VISIBILITY_MS = 8000;
// Keeps the header's buttons reachable while a toast shows.
const HEADER_HEIGHT = 72;

function renderToast({ isVisible, props }: ToastConfigParams<ToastContent>): ReactElement | null {
  if (!isVisible) return null;
  const { message, isError, action } = props;
  const color = isError ? 'destructive' : 'brand';
  return (
    <View className="mx-4 min-h-12 flex-row items-center gap-2.5 self-stretch rounded-control border-2 border-b-4 border-placeholder bg-control pl-3.5 pr-2">
      {action ? (
        // At the far end from the action, so that a missed tap on Undo does not dismiss it.
        <View className="-mx-3">
          <IconButton
            variant="flat"
            icon="close"
            color={color}
            label="Hide message"
            onPress={() => Toast.hide()}
          />
        </View>
      ) : (
        <Icon name={isError ? 'alert-circle' : 'checkmark-circle'} color={color} />
      )}
      <Text role="alert" className="flex-1 py-2.5">
        {message}
      </Text>
      {action && (
        <TextButton
          label={action.label}
          // The toast's pan responder would cancel a press that moves by more than 2 px.
          cancelable={false}
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const TOAST_CONFIG = { success: renderToast };

/** Draws toasts. The host that mounted last receives them, so a sheet mounts its own. */
export function ToastOverlay(): ReactElement {
  const insets = useSafeAreaInsets();
  const duration = useAnimationDuration();
  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={insets.top + HEADER_HEIGHT}
      animationConfig={{ type: 'timing', duration }}
    />
  );
}

/** Shows the pending toast after render, when a closing sheet has already removed its host. */
export function ToastPresenter(): null {
  const toast = usePendingToastStore((state) => state.pendingToast);

  useEffect(() => {
    if (!toast) return;
    const visibilityTime = toast.isError || toast.action ? LONG_VISIBILITY_MS : SHORT_VISIBILITY_MS;
    // A swipe that the action's button refuses would block the library's auto-hide.
    Toast.show({ props: toast, visibilityTime, swipeable: !toast.action });
    AccessibilityInfo.announceForAccessibility(toast.message);
    usePendingToastStore.setState({ pendingToast: null });
  }, [toast]);

  return null;
}
