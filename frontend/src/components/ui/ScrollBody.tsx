import type { ReactElement, Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

import { useBottomInset } from '@/hooks/useBottomInset';

interface ScrollBodyProps extends Pick<ScrollViewProps, 'children' | 'onLayout'> {
  ref?: Ref<ScrollView>;
}

/** The scrolling content of a screen. Use `List` when the number of rows is unbounded. */
export function ScrollBody({ children, ...props }: ScrollBodyProps): ReactElement {
  const bottomInset = useBottomInset();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      className="-mx-4 flex-1"
      contentContainerClassName="gap-2.5 px-4"
      contentContainerStyle={{ paddingBottom: bottomInset }}
      {...props}
    >
      {children}
    </ScrollView>
  );
}
