import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 450;

const styles = StyleSheet.create({ blocked: { pointerEvents: 'box-only' } });

interface PressGuardProps extends Pick<ViewProps, 'className' | 'children'> {
  /** A new value restarts the timeout. */
  resetKey?: boolean;
}

/** Blocks presses for `DOUBLE_TAP_TIMEOUT_MS` after mounting: they target the replaced control. */
export function PressGuard({ resetKey = false, ...props }: PressGuardProps): ReactElement {
  const [enabledKey, setEnabledKey] = useState<boolean>();

  useEffect(() => {
    const timeoutId = setTimeout(() => setEnabledKey(resetKey), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [resetKey]);

  return <View style={enabledKey !== resetKey && styles.blocked} {...props} />;
}
