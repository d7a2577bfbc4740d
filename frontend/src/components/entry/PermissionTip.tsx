import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { Banner } from '../ui/Banner';

export function PermissionTip({ message }: { message: string }): ReactElement {
  return (
    <Banner
      icon="lock-closed"
      message={message}
      action={{ label: 'Open Settings', onPress: () => Linking.openSettings() }}
    />
  );
}
