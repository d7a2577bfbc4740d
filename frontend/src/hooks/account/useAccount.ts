import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Account, AccountService } from '@/services/sync/accountService';

export const AccountContext = createContext<AccountService | null>(null);

export function useAccountService(): AccountService {
  const accountService = use(AccountContext);
  if (!accountService) throw new Error('useAccountService requires an AccountContext ancestor');
  return accountService;
}

export function useAccount(): Account {
  return useStore(useAccountService().store, (state) => state.account);
}
