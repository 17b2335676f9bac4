import AsyncStorage from '@react-native-async-storage/async-storage';
import { base64 } from '@scure/base';

import { decryptAesGcmCombined, encryptAesGcmCombined } from '../crypto/aesGcm';
import { generateRandomBytes } from '../crypto/random';
import { decodeUtf8, encodeUtf8 } from '../crypto/utf8';
import { createTaskQueue } from '../utils/createTaskQueue';

const STORAGE_KEY_SIZE_BYTES = 32;

/**
 * Creates the storage of one account's JSON values. Each value is encrypted
 * under a random key in the secure store, with its AsyncStorage key as
 * associated data. Operations run in the order in which they were called.
 */
export function createEncryptedStorage({ secureStore, userId }) {
  const keyPrefix = `terazi/v1/${userId}/`;
  const secureStoreKey = `storageKey.${userId}`;
  const enqueueTask = createTaskQueue();
  let encryptionKey = null;
  let isCleared = false;

  async function listStorageKeys(prefix) {
    const storageKeys = await AsyncStorage.getAllKeys();
    return storageKeys.filter(key => key.startsWith(keyPrefix + prefix));
  }

  async function removeAllValues() {
    await AsyncStorage.multiRemove(await listStorageKeys(''));
  }

  async function loadOrCreateEncryptionKey() {
    const storedKey = await secureStore.getItem(secureStoreKey);
    if (storedKey) {
      return base64.decode(storedKey);
    }
    // Values left from a key that the secure store lost can never be decrypted.
    await removeAllValues();
    const newKey = generateRandomBytes(STORAGE_KEY_SIZE_BYTES);
    await secureStore.setItem(secureStoreKey, base64.encode(newKey));
    return newKey;
  }

  async function getCipherOptions(key) {
    encryptionKey ??= await loadOrCreateEncryptionKey();
    return {
      key: encryptionKey,
      associatedData: encodeUtf8(keyPrefix + key),
    };
  }

  async function readValue(key) {
    if (isCleared) {
      return null;
    }
    const cipherOptions = await getCipherOptions(key);
    const storedValue = await AsyncStorage.getItem(keyPrefix + key);
    if (storedValue === null) {
      return null;
    }
    const plaintext = await decryptAesGcmCombined({
      ...cipherOptions,
      combined: storedValue,
    });
    return JSON.parse(decodeUtf8(plaintext));
  }

  async function writeJson(key, json) {
    if (isCleared) {
      return;
    }
    const storedValue = await encryptAesGcmCombined({
      ...(await getCipherOptions(key)),
      plaintext: encodeUtf8(json),
      encoding: 'base64',
    });
    await AsyncStorage.setItem(keyPrefix + key, storedValue);
  }

  return {
    /** Resolves with the value, or null when there is none. */
    getItem: key => enqueueTask(() => readValue(key)),

    setItem(key, value) {
      const json = JSON.stringify(value);
      return enqueueTask(() => writeJson(key, json));
    },

    removeItem: key =>
      enqueueTask(() => AsyncStorage.removeItem(keyPrefix + key)),

    listKeys: (prefix = '') =>
      enqueueTask(async () => {
        const storageKeys = await listStorageKeys(prefix);
        return storageKeys.map(key => key.slice(keyPrefix.length));
      }),

    /** For sign-out: removes every value and the key, and ignores later writes. */
    clear: () =>
      enqueueTask(async () => {
        isCleared = true;
        await secureStore.removeItem(secureStoreKey);
        await removeAllValues();
      }),
  };
}
