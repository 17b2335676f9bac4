import * as SecureStore from 'expo-secure-store';

import { secureStore } from './secureStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly',
  getItemAsync: jest.fn(async () => 'value'),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

describe('secureStore', () => {
  it('stores a value that a backup cannot move to another device', async () => {
    await secureStore.setItem('session', 'value');

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'value', {
      keychainAccessible: 'thisDeviceOnly',
    });
  });

  it('reads a value', async () => {
    expect(await secureStore.getItem('session')).toBe('value');
  });

  it('removes a value', async () => {
    await secureStore.removeItem('session');

    expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith(
      'session',
      expect.anything(),
    );
  });
});
