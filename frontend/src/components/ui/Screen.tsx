import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCloseScreen } from '@/hooks/useCloseScreen';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface HeaderProps extends PropsWithChildren {
  title: string;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
}

interface StackScreenProps extends HeaderProps {
  /** A form has a close button instead of a back button. */
  isForm?: boolean;
}

/** The background, side gutter and top inset of every screen. */
export function Screen({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      role="main"
      className="flex-1 gap-2.5 bg-background px-4"
      style={{ paddingTop: insets.top + 12 }}
    >
      {children}
    </View>
  );
}

export function TabScreen({
  overline,
  title,
  actions,
  children,
}: HeaderProps & { overline: string }): ReactElement {
  return (
    <Screen>
      <View className="flex-row items-end gap-2">
        <View className="flex-1">
          <Text variant="label" color="brand" numberOfLines={1}>
            {overline}
          </Text>
          <Text role="heading" aria-level={1} variant="display" numberOfLines={1}>
            {title}
          </Text>
        </View>
        {actions}
      </View>
      {children}
    </Screen>
  );
}

export function StackScreen({ title, actions, isForm, children }: StackScreenProps): ReactElement {
  const closeScreen = useCloseScreen();
  return (
    <Screen>
      <View className="flex-row items-center gap-2">
        <IconButton
          icon={isForm ? 'close' : 'chevron-back'}
          label={isForm ? 'Close' : 'Back'}
          onPress={closeScreen}
        />
        <Text
          role="heading"
          aria-level={1}
          variant="title"
          // A single word shrinks to fit instead of breaking.
          numberOfLines={title.includes(' ') ? 2 : 1}
          adjustsFontSizeToFit={!title.includes(' ')}
          minimumFontScale={0.7}
          className="ml-1 min-w-0 flex-1"
        >
          {title}
        </Text>
        {actions}
      </View>
      {children}
    </Screen>
  );
}
