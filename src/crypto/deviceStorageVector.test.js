import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakeSecureStore } from '../../test/platform/secureStore';
import { createEncryptedStorage } from '../storage/encryptedStorage';
import { vectors } from '../../test/crypto/vectors';

it('decrypts the device storage test vector', async () => {
  const { storageKey, userId, name, storedValue, value } =
    vectors.deviceStorage;
  const secureStore = createFakeSecureStore();
  await secureStore.setItem(`storageKey.${userId}`, storageKey);
  await AsyncStorage.setItem(`terazi/v1/${userId}/${name}`, storedValue);

  const storage = createEncryptedStorage({ secureStore, userId });

  expect(await storage.getItem(name)).toEqual(value);
});
