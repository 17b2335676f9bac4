import sampleAccounts from '../sampleAccounts.json';

/** Returns the secure store of a device that holds the private key of `account`. */
export function getSecureStoreEntries({ id: userId, key }) {
  return {
    [`keyPair.${userId}.${key.id}`]: JSON.stringify({
      publicKey: key.publicKey,
      privateKey: key.privateKey,
    }),
  };
}

export const SAMPLE_SECURE_STORE_ENTRIES = Object.assign(
  {},
  ...sampleAccounts.accounts.map(getSecureStoreEntries),
);
