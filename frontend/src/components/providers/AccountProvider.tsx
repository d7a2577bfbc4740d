import { router } from 'expo-router';
import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { AccountContext } from '@/hooks/account/useAccount';
import { useDatabase } from '@/hooks/useDatabase';
import { useServices } from '@/services/servicesContext';
import { createAccountService } from '@/services/sync/accountService';
import { showErrorToast } from '@/store/toastStore';

/** Provides `AccountContext`, and runs the account service while mounted. */
export function AccountProvider({ children }: PropsWithChildren): ReactElement {
  const { api, imageStore, tokenStore } = useServices();
  const database = useDatabase();
  const [service] = useState(() => createAccountService({ database, api, imageStore, tokenStore }));
  const status = useStore(service.store, ({ account }) => account.status);

  useEffect(() => service.startService(), [service]);

  useEffect(() => {
    if (status === 'unavailable') showErrorToast('Backup couldn’t start. Trying again soon.');
    if (status !== 'expired') return;
    showErrorToast('You’re signed out, so backup has stopped', {
      label: 'Sign in',
      onPress: () => router.navigate('/sign-in'),
    });
  }, [status]);

  return <AccountContext value={service}>{children}</AccountContext>;
}
