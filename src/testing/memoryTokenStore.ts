import { createTokenStore } from '@/services/auth/createTokenStore';

export function createMemoryTokenStore() {
  const secrets = new Map<string, string>();
  return createTokenStore({
    getItemAsync: async (key) => secrets.get(key) ?? null,
    setItemAsync: async (key, value) => void secrets.set(key, value),
    deleteItemAsync: async (key) => void secrets.delete(key),
  });
}
