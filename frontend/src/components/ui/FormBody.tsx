import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';

import { SCREEN_GUTTER } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useErrorScroll } from '@/hooks/useErrorScroll';
import { useToastClearance } from '@/hooks/useToastClearance';

import { ErrorViewsContext, ScrollToErrorContext } from './fieldContexts';

// Leaves room for an error message or a row of suggestions under the focused field.
const FOCUSED_FIELD_MARGIN = 64;
// Leaves room for the label and the control above an error message.
const ERROR_TOP_MARGIN = 140;

interface FormBodyProps {
  /** The submit button, which stays above the keyboard. */
  footer: ReactNode;
  children: ReactNode;
}

/**
 * The content of a form screen. It scrolls the focused field clear of the keyboard, and to the first
 * `FieldError` when the `SubmitButton` in `footer` reports a rejected submission.
 */
export function FormBody({ footer, children }: FormBodyProps): ReactElement {
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  const insetBehindKeyboard = bottomInset - SCREEN_GUTTER;
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { contentRef, errorViews, scrollToFirstError } = useErrorScroll(
    scrollViewRef,
    ERROR_TOP_MARGIN,
  );
  useToastClearance(footerHeight);

  return (
    <View className="-mx-4 flex-1">
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        bottomOffset={footerHeight - insetBehindKeyboard + FOCUSED_FIELD_MARGIN}
      >
        <View ref={contentRef} className="gap-3.5 px-4 pb-4">
          <ErrorViewsContext value={errorViews}>{children}</ErrorViewsContext>
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: insetBehindKeyboard }}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        <View className="gap-2.5 bg-background px-4 pt-2.5" style={{ paddingBottom: bottomInset }}>
          <ScrollToErrorContext value={scrollToFirstError}>{footer}</ScrollToErrorContext>
        </View>
      </KeyboardStickyView>
    </View>
  );
}
