import { type ReactElement, type ReactNode, use, useEffect, useRef } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Text } from './Text';
import { ErrorViewsContext } from './fieldContexts';

interface FieldProps {
  label?: string;
  error?: string;
  children: ReactNode;
}

export function FieldError({ message }: { message?: string }): ReactElement | null {
  const errorViews = use(ErrorViewsContext);
  const viewRef = useRef<View>(null);

  useEffect(() => {
    const view = viewRef.current;
    if (!view) return;
    errorViews?.add(view);
    return () => void errorViews?.delete(view);
  }, [errorViews, message]);

  // Neither VoiceOver nor TalkBack announces an element because of its `alert` role.
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <View ref={viewRef}>
      <Text role="alert" variant="caption" color="destructive">
        {message}
      </Text>
    </View>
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
