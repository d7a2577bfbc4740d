import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { Platform, Pressable, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_GUTTER } from '@/constants/theme';
import { useAnimationDuration } from '@/hooks/useAnimationDuration';
import { useErrorScroll } from '@/hooks/useErrorScroll';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { ToastOverlay } from './ToastOverlay';
import {
  ErrorViewsContext,
  ScrollToErrorContext,
  type SheetPhase,
  SheetPhaseContext,
} from './fieldContexts';

const MAX_TOAST_HEIGHT = 96;
// Shows a single-line field above its error. Above the keyboard, a sheet has room for little more.
const ERROR_TOP_MARGIN = 84;

export interface SheetVisibilityProps {
  isVisible: boolean;
  /** Called by the close button, the backdrop and Android's back button. */
  onClose(): void;
}

interface SheetProps extends SheetVisibilityProps {
  title: string;
  /** Called once the sheet has closed. Navigate or open another sheet only from here. */
  onHidden?(): void;
  /** Fixed above the scrolling content. */
  header?: ReactNode;
  /** Fixed below the scrolling content. */
  footer?: ReactNode;
  /** Keeps the height constant for content that changes, such as search results. */
  isFullHeight?: boolean;
  children: ReactNode;
}

/**
 * A bottom sheet that stays above the keyboard. Its content is mounted only while it shows.
 * A field with `autoFocus` takes focus once the sheet has opened. A `SubmitButton` in `footer`
 * scrolls the content to its first `FieldError`.
 */
export function Sheet(props: SheetProps): ReactElement {
  const { isVisible, onClose, title, onHidden, header, footer, isFullHeight, children } = props;
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const duration = useAnimationDuration();
  const [phase, setPhase] = useState<SheetPhase>('transitioning');
  const [isNearTop, setIsNearTop] = useState(Boolean(isFullHeight));
  const scrollViewRef = useRef<ScrollView>(null);
  const { contentRef, errorViews, scrollToFirstError } = useErrorScroll(
    scrollViewRef,
    ERROR_TOP_MARGIN,
  );

  return (
    <Modal
      isVisible={isVisible}
      aria-label={title}
      onBackButtonPress={onClose}
      onModalShow={() => setPhase('open')}
      onModalWillHide={() => setPhase('transitioning')}
      // On iOS, onModalHide precedes the native dismissal, during which nothing can be presented.
      {...(Platform.OS === 'ios' ? { onDismiss: onHidden } : { onModalHide: onHidden })}
      animationInTiming={duration}
      animationOutTiming={duration}
      backdropTransitionInTiming={duration}
      backdropTransitionOutTiming={duration}
      useNativeDriver
      // With the native driver, the content otherwise flashes after the closing animation.
      hideModalContentWhileAnimating
      statusBarTranslucent
      // On Android the window height can exclude the system bars, which the backdrop must cover.
      deviceHeight={frame.height}
      style={{ margin: 0 }}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={{ flex: 1 }}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          onLayout={({ nativeEvent }) =>
            setIsNearTop(nativeEvent.layout.height < insets.top + MAX_TOAST_HEIGHT)
          }
          style={{ minHeight: insets.top + 24, flexGrow: isFullHeight ? 0 : 1 }}
        />
        <View
          onAccessibilityEscape={onClose}
          className="shrink gap-3 rounded-t-sheet border-2 border-b-0 border-border bg-background px-4 pt-4"
          style={{ paddingBottom: insets.bottom + SCREEN_GUTTER, flexGrow: isFullHeight ? 1 : 0 }}
        >
          <View className="flex-row items-center gap-3">
            <Text
              role="heading"
              aria-level={1}
              variant="heading"
              numberOfLines={3}
              className="flex-1"
            >
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          <SheetPhaseContext value={phase}>
            {header}
            <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled" className="-mx-4">
              <View ref={contentRef} className="gap-2.5 px-4">
                <ErrorViewsContext value={errorViews}>{children}</ErrorViewsContext>
              </View>
            </ScrollView>
            <ScrollToErrorContext value={scrollToFirstError}>{footer}</ScrollToErrorContext>
          </SheetPhaseContext>
        </View>
      </KeyboardAvoidingView>
      {isVisible && <ToastOverlay placement={isNearTop ? 'sheetTitle' : 'top'} />}
    </Modal>
  );
}
