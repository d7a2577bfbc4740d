import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { RaisedPressable, type RaisedPressableProps } from './RaisedPressable';

/** `className` sets the padding and layout. */
export function Card({ className = 'gap-3 p-4', ...props }: ViewProps): ReactElement {
  return (
    <View
      className={`rounded-card border-2 border-b-6 border-border bg-card ${className}`}
      {...props}
    />
  );
}

export function PressableCard({
  contentClassName = 'gap-3 p-4',
  ...props
}: Omit<RaisedPressableProps, 'variant'>): ReactElement {
  return <RaisedPressable variant="card" contentClassName={contentClassName} {...props} />;
}
