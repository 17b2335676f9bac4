import { base64 } from '@scure/base';

/** Keeps the key pairs of one account in the secure store, one fixed-size entry each. */
export function createKeyPairStore({ secureStore, userId }) {
  const getEntryName = key => `keyPair.${userId}.${key.id}`;

  async function loadKeyPair(key) {
    const entry = JSON.parse(await secureStore.getItem(getEntryName(key)));
    // The server must not be able to change the user's own half of a safety number.
    if (entry?.publicKey !== key.publicKey) {
      return null;
    }
    return { ...key, privateKey: base64.decode(entry.privateKey) };
  }

  return {
    /** Resolves with the key pairs of those `publicKeys` whose entry exists and is readable. */
    async loadKeyPairs(publicKeys) {
      const results = await Promise.allSettled(publicKeys.map(loadKeyPair));
      return results.map(result => result.value).filter(Boolean);
    },

    saveKeyPair: keyPair =>
      secureStore.setItem(
        getEntryName(keyPair),
        JSON.stringify({
          publicKey: keyPair.publicKey,
          privateKey: base64.encode(keyPair.privateKey),
        }),
      ),

    removeKeyPair: key => secureStore.removeItem(getEntryName(key)),
  };
}
