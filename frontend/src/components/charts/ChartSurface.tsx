import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

interface ChartSurfaceProps extends ViewProps {
  height: number;
  /** `x` and `y` are relative to the surface. */
  onTap(x: number, y: number): void;
}

/** One touch target for a whole chart, so that a bar or a cell needs no view of its own. */
export function ChartSurface({
  height,
  onTap,
  children,
  ...props
}: ChartSurfaceProps): ReactElement {
  return (
    <View
      accessible
      // A scroll terminates the responder, so only a tap reaches `onResponderRelease`.
      onStartShouldSetResponder={() => true}
      onResponderRelease={({ nativeEvent }) => onTap(nativeEvent.locationX, nativeEvent.locationY)}
      {...props}
    >
      {/* A touch's location is relative to its target, so no child may become the target. */}
      <View style={{ height, pointerEvents: 'none' }}>{children}</View>
    </View>
  );
}
