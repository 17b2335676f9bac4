import { SAMPLE_SECURE_STORE_ENTRIES } from '../sampleKeys';

const KEY_PREFIX = 'secureStore/';

export const secureStore = {
  getItem: async key =>
    localStorage.getItem(KEY_PREFIX + key) ??
    SAMPLE_SECURE_STORE_ENTRIES[key] ??
    null,
  setItem: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
  removeItem: async key => localStorage.removeItem(KEY_PREFIX + key),
};
