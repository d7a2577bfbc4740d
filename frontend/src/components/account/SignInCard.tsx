import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useAccountService } from '@/hooks/account/useAccount';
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
    detail: 'You signed out. Nothing was removed from this phone.',
  },
  expired: {
    icon: 'cloud-offline',
    color: 'warning',
    title: 'Backup has stopped',
    detail: 'Your sign-in has ended. Nothing was removed from this phone.',
  },
  deleted: {
    icon: 'cloud-offline',
    color: 'warning',
    title: 'Your backup no longer exists',
    detail: 'The account was deleted. Nothing was removed from this phone.',
  },
  unavailable: {
    icon: 'warning',
    color: 'warning',
    title: 'Backup couldn’t start',
    detail: 'Underhook couldn’t read your sign-in from this phone. It keeps trying by itself.',
  },
} satisfies Record<string, IconHeadingProps>;

const SIGN_IN_LABELS = {
  unlinked: 'Sign in',
  signed_out: 'Sign in again',
  expired: 'Sign in again',
  deleted: 'Start a new backup',
};

export function SignInCard({ status }: { status: keyof typeof SIGNED_OUT_HEADINGS }): ReactElement {
  const { signOut } = useAccountActions();
  const { backUpNow } = useAccountService();
  return (
    <Card>
      <IconHeading {...SIGNED_OUT_HEADINGS[status]} />
      {status === 'unavailable' ? (
        <Button label="Retry" isCompact onPress={backUpNow} />
      ) : (
        <Button
          label={SIGN_IN_LABELS[status]}
          isCompact
          onPress={() => router.navigate('/sign-in')}
        />
      )}
      {status === 'expired' && (
        <TextButton label="Stay signed out" color="secondary" onPress={signOut} />
      )}
    </Card>
  );
}
