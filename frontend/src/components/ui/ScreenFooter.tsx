import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useBottomInset } from '@/hooks/useBottomInset';
import { useToastClearance } from '@/hooks/useToastClearance';

interface ScreenFooterProps {
  className?: string;
  children: ReactNode;
}

/** Controls fixed below a screen's content, above the home indicator and clear of toasts. */
export function ScreenFooter({ className, children }: ScreenFooterProps): ReactElement {
  const bottomInset = useBottomInset();
  const [height, setHeight] = useState(0);
  useToastClearance(height);

  return (
    <View
      className={className}
      style={{ paddingBottom: bottomInset }}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {children}
    </View>
  );
}
