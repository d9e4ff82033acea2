import type { Tokens, TokenStore } from '@/services/api/tokenStore';

/** The part of expo-secure-store that holds the tokens. */
export interface SecretStorage {
  getItemAsync: (key: string) => Promise<string | null>;
  setItemAsync: (key: string, value: string) => Promise<void>;
  deleteItemAsync: (key: string) => Promise<void>;
}

/** expo-secure-store allows only letters, digits, `.`, `-` and `_` in a key. */
function getKey(userId: string): string {
  return `tokens.${userId}`;
}

/** Both tokens share one value, so a rotation stores either both or neither. */
export function createTokenStore(storage: SecretStorage): TokenStore {
  return {
    async getTokens(userId) {
      const json = await storage.getItemAsync(getKey(userId));
      return json === null ? undefined : (JSON.parse(json) as Tokens);
    },
    setTokens: (userId, { accessToken, refreshToken }) =>
      storage.setItemAsync(getKey(userId), JSON.stringify({ accessToken, refreshToken })),
    removeTokens: (userId) => storage.deleteItemAsync(getKey(userId)),
  };
}
