import { type ReactElement, type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Text } from './Text';

interface FieldProps {
  label?: string;
  error?: string;
  children: ReactNode;
}

export function FieldError({ message }: { message?: string }): ReactElement | null {
  // Neither VoiceOver nor TalkBack announces an element because of its `alert` role.
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <Text role="alert" variant="caption" color="destructive">
      {message}
    </Text>
  );
}

/** Places a label above a control and its error below. */
export function Field({ label, error, children }: FieldProps): ReactElement {
  return (
    <View className="gap-2">
      {label ? (
        <Text variant="label" color="secondary">
          {label}
        </Text>
      ) : null}
      {children}
      <FieldError message={error} />
    </View>
  );
}
