import * as SecureStore from 'expo-secure-store';

// Readable while a call continues behind the lock screen, and never copied to
// another device by a backup.
const OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

/** Keychain and Keystore access. A key may contain letters, digits, ".", "-" and "_". */
export const secureStore = {
  getItem: key => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: key => SecureStore.deleteItemAsync(key, OPTIONS),
};
