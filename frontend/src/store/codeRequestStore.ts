import { millisecondsInMinute } from 'date-fns/constants';
import * as z from 'zod/mini';

import { CODE_TTL_MINUTES } from '@/utils/account/signInForm';

import { createPersistedStore } from './persistedStore';

const useCodeRequestStore = createPersistedStore({
  name: 'codeRequest',
  schema: z.object({ request: z.nullable(z.object({ email: z.string(), sentAtMs: z.number() })) }),
  initialState: { request: null },
});

export function saveCodeRequest(email: string): void {
  useCodeRequestStore.setState({ request: { email, sentAtMs: Date.now() } });
}

export function clearCodeRequest(): void {
  useCodeRequestStore.setState({ request: null });
}

/** Returns the address of the last sign-in code, unless that code was used or has expired. */
export function findPendingCodeEmail(): string | null {
  const { request } = useCodeRequestStore.getState();
  const minSentAtMs = Date.now() - CODE_TTL_MINUTES * millisecondsInMinute;
  return request && request.sentAtMs > minSentAtMs ? request.email : null;
}
