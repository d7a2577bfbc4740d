import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useAccount } from '@/hooks/account/useAccount';
import { useBackupStatus } from '@/hooks/account/useBackupStatus';

import { SIGNED_OUT_HEADINGS } from '../account/SignInCard';
import { MenuCard } from '../ui/MenuCard';

export function SettingsMenuCard(): ReactElement {
  const { status } = useAccount();
  const backupStatus = useBackupStatus();
  const isSignedOut = status !== 'signed_in' && status !== 'loading';
  const summary = isSignedOut ? SIGNED_OUT_HEADINGS[status].title : backupStatus?.title;
  const needsAttention =
    status === 'expired' || status === 'unavailable' || backupStatus?.kind === 'incomplete';
  return (
    <MenuCard
      icon="settings"
      color={needsAttention ? 'warning' : 'gray'}
      title="Settings"
      summary={summary ?? 'Backup and weekly goal'}
      onPress={() => router.navigate('/settings')}
    />
  );
}
