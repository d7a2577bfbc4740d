import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { SCREEN_GUTTER } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';

// Leaves room for an error message or a row of suggestions under the focused field.
const FOCUSED_FIELD_MARGIN = 64;

interface FormBodyProps {
  /** The submit button, which stays above the keyboard. */
  footer: ReactNode;
  children: ReactNode;
}

/** The content of a form screen. It scrolls the focused field clear of the keyboard. */
export function FormBody({ footer, children }: FormBodyProps): ReactElement {
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  const insetBehindKeyboard = bottomInset - SCREEN_GUTTER;

  return (
    <View className="-mx-4 flex-1">
      <KeyboardAwareScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        bottomOffset={footerHeight - insetBehindKeyboard + FOCUSED_FIELD_MARGIN}
      >
        <View className="gap-3.5 px-4 pb-4">{children}</View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insetBehindKeyboard }}>
        <View
          className="gap-2.5 bg-background px-4 pt-2.5"
          style={{ paddingBottom: bottomInset }}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        >
          {footer}
        </View>
      </KeyboardStickyView>
    </View>
  );
}
