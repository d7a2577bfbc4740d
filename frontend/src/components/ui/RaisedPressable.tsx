import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, View } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { playHaptic } from '@/services/haptics';

// `depth` is the part of the bottom border that collapses while pressed.
const SURFACES = {
  primary: { className: 'border-brand-border bg-brand', border: 0, depth: 4, text: 'background' },
  secondary: { className: 'border-border bg-control', border: 2, depth: 2, text: 'foreground' },
  destructive: {
    className: 'border-destructive-border bg-destructive',
    border: 0,
    depth: 4,
    text: 'background',
  },
  light: { className: 'border-secondary bg-foreground', border: 0, depth: 4, text: 'background' },
  card: { className: 'border-border bg-card', border: 2, depth: 4, text: 'foreground' },
} as const;

export type SurfaceVariant = keyof typeof SURFACES;

export function getSurfaceTextColor(variant: SurfaceVariant): ColorName {
  return SURFACES[variant].text;
}

export interface RaisedPressableProps extends Omit<
  PressableProps,
  'children' | 'style' | 'onPress'
> {
  variant: SurfaceVariant;
  onPress(): void;
  /** Padding and layout of the content. `className` takes the size and position. */
  contentClassName?: string;
  children: ReactNode;
}

/** The base of buttons, chips and pressable cards. It sinks while pressed, at constant height. */
export function RaisedPressable({
  variant,
  onPress,
  contentClassName = '',
  children,
  ...props
}: RaisedPressableProps): ReactElement {
  const { className, border, depth } = SURFACES[variant];
  const radiusClassName = variant === 'card' ? 'rounded-card' : 'rounded-control';

  function handlePress(): void {
    playHaptic('press');
    onPress();
  }

  return (
    <Pressable role="button" onPress={handlePress} {...props}>
      {({ pressed }) => (
        <View
          className={`grow ${radiusClassName} ${className} ${contentClassName}`}
          style={{
            opacity: props.disabled ? 0.45 : 1,
            borderWidth: border,
            borderBottomWidth: pressed ? border : border + depth,
            marginTop: pressed ? depth : 0,
          }}
        >
          {children}
        </View>
      )}
    </Pressable>
  );
}
