import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useAccountActions } from '@/hooks/account/useAccountActions';
import { useBackupSummary } from '@/hooks/account/useBackupStatus';
import type { BackupSummary } from '@/types/sync';
import { countPendingChanges, describePendingDownloads } from '@/utils/account/backupStatus';
import { formatCount } from '@/utils/numberFormat';

import { Card } from '../ui/Card';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

function describeSignOut(summary?: BackupSummary | null): string {
  const pendingCount = summary ? countPendingChanges(summary) : 0;
  const uploadWarning =
    pendingCount > 0 ? `, with ${formatCount(pendingCount, 'change')} not synced yet` : '';
  const downloads = summary && describePendingDownloads(summary);
  const result = downloads
    ? `Nothing is removed, but this phone hasn’t downloaded ${downloads} yet.`
    : 'Everything stays on this phone.';
  return `Backup stops${uploadWarning}. ${result}`;
}

export function AccountCard({ email }: { email: string }): ReactElement {
  const [visibleSheet, setVisibleSheet] = useState<'signOut' | 'deletion' | null>(null);
  const { signOut, deleteAccount } = useAccountActions();
  const summary = useBackupSummary().data;

  return (
    <>
      <Card>
        <View>
          <Text variant="caption" color="secondary">
            Signed in as
          </Text>
          <Text variant="bodyBold">{email}</Text>
        </View>
        <ListRow
          title="Sign out"
          leading={<IconTile icon="log-out" color="gray" />}
          onPress={() => setVisibleSheet('signOut')}
        />
        <ListRow
          title="Delete account and cloud data"
          color="destructive"
          leading={<IconTile icon="trash" color="destructive" />}
          onPress={() => setVisibleSheet('deletion')}
        />
      </Card>
      <ConfirmSheet
        isVisible={visibleSheet === 'signOut'}
        onClose={() => setVisibleSheet(null)}
        title="Sign out?"
        message={describeSignOut(summary)}
        confirmLabel="Sign out now"
        confirmVariant="primary"
        onConfirm={signOut}
      />
      <ConfirmSheet
        isVisible={visibleSheet === 'deletion'}
        onClose={() => setVisibleSheet(null)}
        title="Delete your account?"
        message={`This deletes ${email} and its backup for good, and signs out all your phones. Your training stays on this phone: anything that is only in the backup is downloaded first.`}
        confirmLabel="Delete account"
        onConfirm={deleteAccount}
      />
    </>
  );
}
