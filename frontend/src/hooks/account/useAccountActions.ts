import { useIsMutating, useMutation } from '@tanstack/react-query';

import { showErrorToast, showToast } from '@/store/toastStore';

import { describeAccountError } from './errorMessages';
import { useAccountService } from './useAccount';

const DELETION_MUTATION_KEY = ['deleteAccount'];

interface AccountActions {
  signOut(): void;
  deleteAccount(): void;
}

/** Stays true if the user leaves Settings and returns during a long download. */
export function useIsDeletingAccount(): boolean {
  return useIsMutating({ mutationKey: DELETION_MUTATION_KEY }) > 0;
}

export function useAccountActions(): AccountActions {
  const accountService = useAccountService();
  const signOutMutation = useMutation({
    networkMode: 'always',
    mutationFn: () => accountService.signOut(),
    onError: (error) => showErrorToast(describeAccountError(error)),
  });
  const deletionMutation = useMutation({
    mutationKey: DELETION_MUTATION_KEY,
    networkMode: 'always',
    mutationFn: () => accountService.deleteAccount(),
    onSuccess: () => showToast('Account deleted. Your training is still on this phone.'),
    onError: (error) => showErrorToast(`Couldn’t finish deleting. ${describeAccountError(error)}`),
  });
  return { signOut: signOutMutation.mutate, deleteAccount: deletionMutation.mutate };
}
