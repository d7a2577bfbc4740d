import type { ReactElement } from 'react';

import { useAccount } from '@/hooks/account/useAccount';
import { useIsDeletingAccount } from '@/hooks/account/useAccountActions';

import { AccountCard } from './AccountCard';
import { BackupCard } from './BackupCard';
import { IconHeading } from './IconHeading';
import { SignInCard } from './SignInCard';
import { Card } from '../ui/Card';
import { SectionHeader } from '../ui/SectionHeader';
import { Skeleton } from '../ui/Skeleton';

function AccountCards(): ReactElement {
  const account = useAccount();
  const isDeletingAccount = useIsDeletingAccount();

  if (account.status === 'loading') return <Skeleton rowCount={1} />;
  if (account.status !== 'signed_in') return <SignInCard status={account.status} />;
  if (isDeletingAccount) {
    return (
      <Card>
        <IconHeading
          icon="hourglass"
          color="destructive"
          title="Deleting your account…"
          detail="Saving your backup to this phone first. Keep Underhook open."
        />
      </Card>
    );
  }
  return (
    <>
      <BackupCard />
      <AccountCard email={account.email} />
    </>
  );
}

export function AccountSettings(): ReactElement {
  return (
    <>
      <SectionHeader title="Account and backup" />
      <AccountCards />
    </>
  );
}
