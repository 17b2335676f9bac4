// AsyncStorage in memory, with Android's size limits.
const MAX_VALUE_SIZE_BYTES = 2 * 1024 * 1024;
const MAX_TOTAL_SIZE_BYTES = 6 * 1024 * 1024;

const entries = new Map();

function getTotalSizeExcluding(excludedKey) {
  return [...entries]
    .filter(([key]) => key !== excludedKey)
    .reduce((total, [, value]) => total + value.length, 0);
}

export default {
  getItem: async key => entries.get(key) ?? null,
  getAllKeys: async () => [...entries.keys()],
  async setItem(key, value) {
    if (value.length > MAX_VALUE_SIZE_BYTES) {
      throw new Error(
        `Value of key=${key} exceeds ${MAX_VALUE_SIZE_BYTES} bytes`,
      );
    }
    if (getTotalSizeExcluding(key) + value.length > MAX_TOTAL_SIZE_BYTES) {
      throw new Error(
        `Storage exceeds ${MAX_TOTAL_SIZE_BYTES} bytes at key=${key}`,
      );
    }
    entries.set(key, value);
  },
  async removeItem(key) {
    entries.delete(key);
  },
  async multiRemove(keys) {
    keys.forEach(key => entries.delete(key));
  },
  async clear() {
    entries.clear();
  },
};
