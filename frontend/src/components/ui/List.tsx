import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useNavigation, useScrollToTop } from 'expo-router';
import { type ReactElement, useEffect, useRef, useState } from 'react';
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
 * FlashList estimates heights per item type, and a covered screen can measure its rows as 0.
 * A list that then empties has no row left to correct the estimate, and would stay blank.
 * The returned number changes in that case, so that a type prefixed with it gets a new estimate.
 */
function useEstimateVersion(isEmpty: boolean): number {
  const navigation = useNavigation();
  const blurCountRef = useRef(0);
  const [version, setVersion] = useState(0);
  useEffect(() => navigation.addListener('blur', () => (blurCountRef.current += 1)), [navigation]);
  useEffect(() => {
    if (isEmpty) setVersion(blurCountRef.current);
  }, [isEmpty]);
  return version;
}

/**
 * A virtualised list that fills the rest of a screen. Rows are recycled, so keep no state in them.
 * Do not derive `data` from a deferred value: FlashList throws if a concurrent render shortens it.
 */
export function List<Item>({
  scrollResetKey,
  getItemType,
  onEndReached,
  ...props
}: ListProps<Item>): ReactElement {
  const bottomInset = useBottomInset();
  const navigation = useNavigation();
  const listRef = useRef<FlashListRef<Item>>(null);
  const estimateVersion = useEstimateVersion(!props.data?.length);

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [scrollResetKey]);

  return (
    <View className="-mx-4 flex-1">
      <FlashList
        ref={listRef}
        ItemSeparatorComponent={ItemSeparator}
        getItemType={(item, index) => `${estimateVersion}:${getItemType?.(item, index) ?? ''}`}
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
