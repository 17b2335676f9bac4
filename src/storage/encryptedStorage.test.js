import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakeSecureStore } from '../../test/platform/secureStore';
import { createEncryptedStorage } from './encryptedStorage';

const DRAFT = { text: 'Ev sahibim depozitoyu iade etmiyor' };

let secureStore;

function openStorage(userId = 'user-1') {
  return createEncryptedStorage({ secureStore, userId });
}

beforeEach(() => {
  secureStore = createFakeSecureStore();
});

describe('encrypted storage', () => {
  it('returns a value after a restart', async () => {
    await openStorage().setItem('draft', DRAFT);

    expect(await openStorage().getItem('draft')).toEqual(DRAFT);
  });

  it('returns null for a missing key', async () => {
    expect(await openStorage().getItem('draft')).toBeNull();
  });

  it('stores no plaintext', async () => {
    await openStorage().setItem('draft', DRAFT);

    const storedValue = await AsyncStorage.getItem('terazi/v1/user-1/draft');
    expect(Buffer.from(storedValue, 'base64').toString()).not.toContain(
      'depozito',
    );
  });

  it('shows a second account nothing of the first', async () => {
    await openStorage('user-1').setItem('draft', DRAFT);

    expect(await openStorage('user-2').listKeys()).toEqual([]);
  });

  it('rejects a value that was moved to another key', async () => {
    await openStorage().setItem('draft', DRAFT);
    await AsyncStorage.setItem(
      'terazi/v1/user-1/outbox',
      await AsyncStorage.getItem('terazi/v1/user-1/draft'),
    );

    await expect(openStorage().getItem('outbox')).rejects.toThrow();
  });

  it('applies concurrent writes in call order', async () => {
    const storage = openStorage();

    await Promise.all(
      [1, 2, 3].map(value => storage.setItem('counter', value)),
    );

    expect(await storage.getItem('counter')).toBe(3);
  });

  it('lists the keys that have a prefix', async () => {
    const storage = openStorage();
    await storage.setItem('messages/1', []);
    await storage.setItem('draft', DRAFT);

    expect(await storage.listKeys('messages/')).toEqual(['messages/1']);
  });

  it('keeps its values when the secure store fails once', async () => {
    await openStorage().setItem('draft', DRAFT);
    secureStore.getItem.mockRejectedValueOnce(new Error('Keychain is locked'));
    const storage = openStorage();

    await expect(storage.getItem('draft')).rejects.toThrow(
      'Keychain is locked',
    );
    expect(await storage.getItem('draft')).toEqual(DRAFT);
  });

  it('starts empty when the secure store has lost the key', async () => {
    await openStorage().setItem('draft', DRAFT);
    secureStore.entries.clear();

    expect(await openStorage().getItem('draft')).toBeNull();
  });

  it('leaves nothing on the device after clear, also when a write follows', async () => {
    const storage = openStorage();
    await storage.setItem('draft', DRAFT);

    await storage.clear();
    await storage.setItem('queryCache', {});

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
    expect(secureStore.entries.size).toBe(0);
  });
});
