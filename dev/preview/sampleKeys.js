export function getSecureStoreEntries() {
  return {};
}

export const SAMPLE_SECURE_STORE_ENTRIES = {};
