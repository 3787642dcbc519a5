import type { SecureStore } from '@/services/secureStore';

export function createBrowserSecureStore(): SecureStore {
  return {
    readValue: async (key) => localStorage.getItem(key),
    writeValue: async (key, value) => localStorage.setItem(key, value),
    deleteValue: async (key) => localStorage.removeItem(key),
  };
}
