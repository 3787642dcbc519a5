import * as ExpoSecureStore from 'expo-secure-store';

/** Small values that belong to the phone: the session and the app language. */
export interface SecureStore {
  readValue: (key: string) => Promise<string | null>;
  writeValue: (key: string, value: string) => Promise<void>;
  deleteValue: (key: string) => Promise<void>;
}

// The default class is unreadable while the phone is locked, which would look like a sign-out.
const KEYCHAIN_OPTIONS = {
  keychainAccessible: ExpoSecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export function createDeviceSecureStore(): SecureStore {
  return {
    readValue: (key) => ExpoSecureStore.getItemAsync(key, KEYCHAIN_OPTIONS),
    writeValue: (key, value) => ExpoSecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
    deleteValue: (key) => ExpoSecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
  };
}
