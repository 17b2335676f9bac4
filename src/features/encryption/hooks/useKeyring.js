import { createContext, useContext } from 'react';

export const KeyringContext = createContext(null);

/**
 * Returns the account's keys on this device. The object changes only when a key is added.
 *
 * @returns {import('../../../crypto/keyring').Keyring}
 */
export function useKeyring() {
  return useContext(KeyringContext);
}
