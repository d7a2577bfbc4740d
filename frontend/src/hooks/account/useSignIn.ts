import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { playHaptic } from '@/services/haptics';
import { useServices } from '@/services/servicesContext';
import type { Credentials, LocalDataChoice } from '@/services/sync/accountService';
import { findPreviousAccount, type PreviousAccount } from '@/services/sync/localData';
import { clearCodeRequest, saveCodeRequest } from '@/store/codeRequestStore';
import { showToast } from '@/store/toastStore';

import { useAccountService } from './useAccount';
import { useDatabase } from '../useDatabase';

/** A verified sign-in that waits for the user's choice about another account's data. */
export interface AccountSwitch {
  credentials: Credentials;
  previousAccount: PreviousAccount;
}

interface SignInVariables {
  credentials: Credentials;
  localDataChoice: LocalDataChoice;
}

export function useRequestCode(): UseMutationResult<void, Error, string> {
  const { api } = useServices();
  return useMutation({
    networkMode: 'always',
    mutationFn: (email) => api.account.requestCode(email),
    onSuccess: (_result, email) => saveCodeRequest(email),
  });
}

export function useSignIn(): UseMutationResult<void, Error, SignInVariables> {
  const accountService = useAccountService();
  return useMutation({
    networkMode: 'always',
    mutationFn: ({ credentials, localDataChoice }) =>
      accountService.signIn(credentials, localDataChoice),
    onSuccess() {
      playHaptic('success');
      showToast('You’re signed in');
    },
  });
}

/** Signs in and resolves to null, unless this device holds the data of another account. */
export function useVerifyCode(
  email: string,
): UseMutationResult<AccountSwitch | null, Error, string> {
  const { api, imageStore } = useServices();
  const database = useDatabase();
  const signInMutation = useSignIn();
  return useMutation({
    networkMode: 'always',
    async mutationFn(code) {
      const credentials = { ...(await api.account.verifyCode(email, code)), email };
      clearCodeRequest();
      const previousAccount = await findPreviousAccount({ database, api, imageStore }, credentials);
      if (previousAccount) return { credentials, previousAccount };
      await signInMutation.mutateAsync({ credentials, localDataChoice: 'merge' });
      return null;
    },
  });
}
