import type { ReactElement } from 'react';

import { PrivacyScreen } from '@/components/settings/PrivacyScreen';

export default function PrivacyRoute(): ReactElement {
  return <PrivacyScreen />;
}
