import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { MenuCard } from '../ui/MenuCard';

export function SettingsMenuCard(): ReactElement {
  return (
    <MenuCard
      icon="settings"
      color="gray"
      title="Settings"
      summary="Weekly goal and first day of the week"
      onPress={() => router.navigate('/settings')}
    />
  );
}
