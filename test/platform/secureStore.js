const MAX_VALUE_SIZE_BYTES = 2048;
const VALID_KEY = /^[\w.-]+$/;

/** An in-memory secure store with expo-secure-store's limits. */
export function createFakeSecureStore() {
  const entries = new Map();
  return {
    entries,
    getItem: jest.fn(async key => entries.get(key) ?? null),
    setItem: jest.fn(async (key, value) => {
      if (!VALID_KEY.test(key)) {
        throw new Error(`Invalid secure store key=${key}`);
      }
      if (Buffer.byteLength(value) >= MAX_VALUE_SIZE_BYTES) {
        throw new Error(
          `Value of key=${key} exceeds ${MAX_VALUE_SIZE_BYTES} bytes`,
        );
      }
      entries.set(key, value);
    }),
    removeItem: jest.fn(async key => {
      entries.delete(key);
    }),
  };
}
