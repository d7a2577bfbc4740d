import type { TokenStore } from '@/services/types/tokenStore';

const TOKEN_KEY = 'previewSessionToken';

export const browserTokenStore: TokenStore = {
  getToken: async () => localStorage.getItem(TOKEN_KEY),
  setToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};
