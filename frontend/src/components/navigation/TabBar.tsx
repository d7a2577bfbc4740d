import { LinearGradient } from 'expo-linear-gradient';
import { useFocusEffect } from 'expo-router';
import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from 'expo-router/js-tabs';
import { memo, type ReactElement, use, useCallback, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { COLORS } from '@/constants/theme';
import { useToastClearance } from '@/hooks/useToastClearance';
import { playHaptic } from '@/services/haptics';
import { saveLastTab } from '@/services/lastTab';

import { CompactTimerBar } from '../timer/CompactTimerBar';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

const MIN_BOTTOM_MARGIN = 12;
const FADE_COLORS = [`${COLORS.background}00`, COLORS.background, COLORS.background] as const;

const TABS: { routeName: string; label: string; icon: IconName }[] = [
  { routeName: 'index', label: 'Train', icon: 'play-circle' },
  { routeName: 'mobility', label: 'Mobility', icon: 'body' },
  { routeName: 'journal', label: 'Journal', icon: 'book' },
  { routeName: 'timer', label: 'Timer', icon: 'stopwatch' },
  { routeName: 'more', label: 'More', icon: 'grid' },
];

interface TabListProps extends Pick<BottomTabBarProps, 'navigation'> {
  routes: BottomTabBarProps['state']['routes'];
  activeRouteName: string | undefined;
}

// Memoised, because `TabBar` renders on every layout change and on navigation to any screen.
const TabList = memo(function TabList({
  routes,
  activeRouteName,
  navigation,
}: TabListProps): ReactElement {
  function selectTab(routeName: string): void {
    playHaptic('press');
    const target = routes.find(({ name }) => name === routeName)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (routeName !== activeRouteName) navigation.navigate(routeName);
  }

  return (
    <View
      role="tablist"
      className="flex-row rounded-sheet border-2 border-b-6 border-border bg-card p-1"
    >
      {TABS.map(({ routeName, label, icon }) => {
        const isActive = routeName === activeRouteName;
        const color = isActive ? 'brand' : 'secondary';
        return (
          <Pressable
            key={routeName}
            role="tab"
            aria-label={label}
            aria-selected={isActive}
            onPress={() => selectTab(routeName)}
            className={`min-h-14 flex-1 items-center justify-center gap-1 rounded-card active:opacity-70 ${isActive ? 'bg-brand-tint' : 'bg-transparent'}`}
          >
            <Icon name={icon} size={22} color={color} />
            <Text variant="smallBold" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
});

/** Floats over the screens and reports its height, from which `useBottomInset` pads their lists. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const activeRouteName = state.routes[state.index]?.name;
  const [height, setHeight] = useState(0);
  useToastClearance(height);

  // A link to another screen mounts the tabs without focus, which does not count as a use.
  useFocusEffect(
    useCallback(() => {
      if (activeRouteName) saveLastTab(activeRouteName);
    }, [activeRouteName]),
  );

  return (
    <View
      role="navigation"
      className="absolute inset-x-0 bottom-0 gap-2 px-4"
      style={{ paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_MARGIN) }}
      onLayout={({ nativeEvent }) => {
        setHeight(nativeEvent.layout.height);
        reportHeight?.(nativeEvent.layout.height);
      }}
    >
      <LinearGradient colors={FADE_COLORS} style={StyleSheet.absoluteFill} />
      <CompactTimerBar />
      <TabList routes={state.routes} activeRouteName={activeRouteName} navigation={navigation} />
    </View>
  );
}
