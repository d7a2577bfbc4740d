import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

interface CardRowProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** The rows of a virtualised list have no common parent, so each draws its part of one card. */
export function CardRow({ isFirst, isLast, children }: CardRowProps): ReactElement {
  const topClassName = isFirst ? 'rounded-t-card border-t-2 pt-1.5' : '';
  const bottomClassName = isLast ? 'rounded-b-card border-b-6 pb-1.5' : '';
  return (
    <View className={`border-x-2 border-border bg-card px-4 ${topClassName} ${bottomClassName}`}>
      {children}
    </View>
  );
}
