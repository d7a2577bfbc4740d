import { type ReactElement, useState } from 'react';

import { type AccountSwitch, useSignIn } from '@/hooks/account/useSignIn';
import { formatCount } from '@/utils/numberFormat';

import { AccountErrorMessage } from './AccountErrorMessage';
import { IconHeading } from './IconHeading';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ScrollBody } from '../ui/ScrollBody';
import { Text } from '../ui/Text';

/** Asks what to do with the data of the account that was signed in before. */
export function AccountSwitchStep({ credentials, previousAccount }: AccountSwitch): ReactElement {
  const [isConfirmationVisible, setIsConfirmationVisible] = useState(false);
  const signIn = useSignIn();
  const hasUnsyncedChanges = previousAccount.unsyncedChangeCount > 0;
  const unsyncedChanges = formatCount(previousAccount.unsyncedChangeCount, 'change');
  const lossWarning = hasUnsyncedChanges ? `${unsyncedChanges} will be lost for good. ` : '';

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
        {hasUnsyncedChanges && (
          <Banner
            icon="warning"
            message={`${unsyncedChanges} on this phone never got backed up.`}
          />
        )}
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
        message={`${lossWarning}You can get back only what is in the backup of ${previousAccount.email}, and nothing if that account was deleted.`}
        confirmLabel="Remove and sign in"
        onConfirm={() => signIn.mutate({ credentials, localDataChoice: 'remove' })}
      />
    </ScrollBody>
  );
}
