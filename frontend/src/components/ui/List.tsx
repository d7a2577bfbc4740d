import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useNavigation, useScrollToTop } from 'expo-router';
import { type ReactElement, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { SCREEN_GUTTER } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';

interface ListProps<Item> extends FlashListProps<Item> {
  /** The list scrolls to the top when this changes, for example with a filter. */
  scrollResetKey?: string;
}

function ItemSeparator(): ReactElement {
  return <View className="h-2.5" />;
}

/**
 * A virtualised list that fills the rest of a screen. Rows are recycled, so keep no state in them.
 * Do not derive `data` from a deferred value: FlashList throws if a concurrent render shortens it.
 */
export function List<Item>({
  scrollResetKey,
  onEndReached,
  ...props
}: ListProps<Item>): ReactElement {
  const bottomInset = useBottomInset();
  const navigation = useNavigation();
  const listRef = useRef<FlashListRef<Item>>(null);

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [scrollResetKey]);

  return (
    <View className="-mx-4 flex-1">
      <FlashList
        ref={listRef}
        ItemSeparatorComponent={ItemSeparator}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        // The default would hide a row that is added at the top.
        maintainVisibleContentPosition={{ disabled: true }}
        // A covered screen can measure its rows as 0, and would then load every page.
        onEndReached={() => navigation.isFocused() && onEndReached?.()}
        onEndReachedThreshold={1}
        contentContainerStyle={{ paddingHorizontal: SCREEN_GUTTER, paddingBottom: bottomInset }}
        {...props}
      />
    </View>
  );
}
