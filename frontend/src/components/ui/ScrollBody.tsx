import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { useBottomInset } from '@/hooks/useBottomInset';

/** The scrolling content of a screen. Use `List` when the number of rows is unbounded. */
export function ScrollBody({ children }: PropsWithChildren): ReactElement {
  const bottomInset = useBottomInset();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      className="-mx-4 flex-1"
      contentContainerClassName="gap-2.5 px-4"
      contentContainerStyle={{ paddingBottom: bottomInset }}
    >
      {children}
    </ScrollView>
  );
}
