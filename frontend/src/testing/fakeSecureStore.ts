import type { SecureStore } from '@/services/secureStore';

export function createFakeSecureStore(): SecureStore {
  const values = new Map<string, string>();
  return {
    readValue: async (key) => values.get(key) ?? null,
    writeValue: async (key, value) => void values.set(key, value),
    deleteValue: async (key) => void values.delete(key),
  };
}
