import { type ReactElement, useState } from 'react';

import { type AccountSwitch, useSignIn } from '@/hooks/account/useSignIn';
import type { PreviousAccount } from '@/services/sync/localData';
import { describePendingDownloads } from '@/utils/account/backupStatus';
import { formatCount } from '@/utils/numberFormat';

import { AccountErrorMessage } from './AccountErrorMessage';
import { IconHeading } from './IconHeading';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ScrollBody } from '../ui/ScrollBody';
import { Text } from '../ui/Text';

function getMergeWarning(account: PreviousAccount): string | null {
  const downloads = describePendingDownloads(account);
  if (!downloads || account.isDeleted) return null;
  return `Merging leaves out ${downloads} that this phone hasn’t downloaded. To keep everything, first sign in to the old account and let the restore finish.`;
}

function getRemovalWarning({ isDeleted, unsyncedChangeCount }: PreviousAccount): string | null {
  if (isDeleted) return 'The old account was deleted, so this training has no backup.';
  if (unsyncedChangeCount === 0) return null;
  return `${formatCount(unsyncedChangeCount, 'change')} on this phone never got backed up.`;
}

function describeRemoval({ email, isDeleted, unsyncedChangeCount }: PreviousAccount): string {
  if (isDeleted)
    return `It will be lost for good, because the backup of ${email} no longer exists.`;
  const changes = formatCount(unsyncedChangeCount, 'change');
  const lossWarning = unsyncedChangeCount > 0 ? `${changes} will be lost for good. ` : '';
  return `${lossWarning}You can get back only what is in the backup of ${email}, and nothing if that account was deleted.`;
}

/** Prompts to merge or remove the local data of the previous account. */
export function AccountSwitchStep({ credentials, previousAccount }: AccountSwitch): ReactElement {
  const [isConfirmationVisible, setIsConfirmationVisible] = useState(false);
  const signIn = useSignIn();
  const mergeWarning = getMergeWarning(previousAccount);
  const removalWarning = getRemovalWarning(previousAccount);

  return (
    <ScrollBody>
      <Text color="secondary">
        The training on this phone belongs to {previousAccount.email}. What should happen to it?
      </Text>
      <AccountErrorMessage error={signIn.error} />
      <Card>
        <IconHeading
          icon="git-merge"
          color="brand"
          title="Keep it"
          detail={`It becomes part of the ${credentials.email} backup.`}
        />
        {mergeWarning && <Banner icon="warning" message={mergeWarning} />}
        <Button
          label="Merge"
          isCompact
          disabled={signIn.isPending}
          onPress={() => signIn.mutate({ credentials, localDataChoice: 'merge' })}
        />
      </Card>
      <Card>
        <IconHeading
          icon="trash"
          color="destructive"
          title="Remove it first"
          detail="This phone then shows only the new account’s training."
        />
        {removalWarning && <Banner icon="warning" message={removalWarning} />}
        <Button
          label="Remove"
          variant="secondary"
          isCompact
          disabled={signIn.isPending}
          onPress={() => setIsConfirmationVisible(true)}
        />
      </Card>
      <ConfirmSheet
        isVisible={isConfirmationVisible}
        onClose={() => setIsConfirmationVisible(false)}
        title="Remove this phone’s training?"
        message={describeRemoval(previousAccount)}
        confirmLabel="Remove and sign in"
        onConfirm={() => signIn.mutate({ credentials, localDataChoice: 'remove' })}
      />
    </ScrollBody>
  );
}
