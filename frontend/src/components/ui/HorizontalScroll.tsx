import type { PropsWithChildren, ReactElement, Ref } from 'react';
import { ScrollView } from 'react-native';

/** A row that scrolls through the screen gutter to the edges of the screen. */
export function HorizontalScroll({
  ref,
  children,
}: PropsWithChildren<{ ref?: Ref<ScrollView> }>): ReactElement {
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 shrink-0 grow-0"
      contentContainerClassName="items-center gap-1.5 px-4"
    >
      {children}
    </ScrollView>
  );
}
