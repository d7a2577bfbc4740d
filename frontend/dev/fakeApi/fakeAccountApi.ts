import type { AccountApi } from '@/services/api/accountApi';
import { ApiError } from '@/services/api/apiError';
import { CODE_LENGTH } from '@/utils/account/signInForm';

import { authenticateRequest, checkConnection, type FakeServer } from './fakeServer';

/** Keeps users in memory and accepts the last issued code, once. */
export function createFakeAccountApi(server: FakeServer): AccountApi {
  let codeCount = 0;

  function deleteSession(token: string): void {
    server.accountsByToken.delete(token);
    for (const [socket, socketToken] of server.tokensBySocket) {
      if (socketToken !== token) continue;
      server.tokensBySocket.delete(socket);
      socket.onClose(true);
    }
  }

  return {
    async requestCode(email) {
      checkConnection(server);
      codeCount += 1;
      server.codesByEmail.set(email, String(codeCount).padStart(CODE_LENGTH, '0'));
    },

    async verifyCode(email, code) {
      checkConnection(server);
      if (server.codesByEmail.get(email) !== code) throw new ApiError('invalid_code');
      server.codesByEmail.delete(email);
      const account = server.accountsByEmail.get(email) ?? {
        userId: `user-${code}`,
        email,
        revision: 0,
        records: new Map(),
        images: new Map(),
      };
      const token = `token-${code}`;
      server.accountsByEmail.set(email, account);
      server.accountsByToken.set(token, account);
      return { token, userId: account.userId };
    },

    async revokeToken(token) {
      authenticateRequest(server, { token });
      deleteSession(token);
    },

    async deleteAccount(token) {
      const account = authenticateRequest(server, { token });
      server.accountsByEmail.delete(account.email);
      for (const [sessionToken, owner] of server.accountsByToken) {
        if (owner !== account) continue;
        server.tokensOfDeletedAccounts.add(sessionToken);
        deleteSession(sessionToken);
      }
    },
  };
}
