import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useAccountActions } from '@/hooks/account/useAccountActions';

import { IconHeading, type IconHeadingProps } from './IconHeading';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { TextButton } from '../ui/TextButton';

export const SIGNED_OUT_HEADINGS = {
  unlinked: {
    icon: 'cloud-upload',
    color: 'brand',
    title: 'Backup is off',
    detail: 'Your training is only on this phone. Sign in to back it up, or to restore a backup.',
  },
  signed_out: {
    icon: 'cloud-offline',
    color: 'gray',
    title: 'Backup has stopped',
    detail: 'You signed out. Everything is still on this phone.',
  },
  expired: {
    icon: 'cloud-offline',
    color: 'warning',
    title: 'Backup has stopped',
    detail: 'Your sign-in has ended. Everything is still on this phone.',
  },
} satisfies Record<string, IconHeadingProps>;

export function SignInCard({ status }: { status: keyof typeof SIGNED_OUT_HEADINGS }): ReactElement {
  const { signOut } = useAccountActions();
  return (
    <Card>
      <IconHeading {...SIGNED_OUT_HEADINGS[status]} />
      <Button
        label={status === 'unlinked' ? 'Sign in' : 'Sign in again'}
        isCompact
        onPress={() => router.navigate('/sign-in')}
      />
      {status === 'expired' && (
        <TextButton label="Stay signed out" color="secondary" onPress={signOut} />
      )}
    </Card>
  );
}
