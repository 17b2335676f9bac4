import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { generateUuid } from '../crypto/random';

export const SHARED_FILE_LIFETIME_MS = 5 * 60_000;
const TEMPORARY_DIRECTORY_NAME = 'temporary-files';
// expo-file-system leaves these unescaped, and java.net.URI rejects them.
const INVALID_URI_CHARACTERS = /[[\]^|]/g;

function removeIfExists(fileOrDirectory) {
  if (fileOrDirectory.exists) {
    fileOrDirectory.delete();
  }
}

/** Resolves with `{ uri, remove }`. `name` must be a single path segment. */
async function createTemporaryFile({ name, bytes }) {
  const directory = new Directory(
    Paths.cache,
    TEMPORARY_DIRECTORY_NAME,
    generateUuid(),
  );
  directory.create({ intermediates: true });
  const file = new File(directory, name.replace(INVALID_URI_CHARACTERS, '-'));
  await file.write(bytes);
  return { uri: file.uri, remove: () => removeIfExists(directory) };
}

export const files = {
  createTemporaryFile,

  async removeTemporaryFiles() {
    removeIfExists(new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAME));
  },

  /** Resolves with the bytes of the copy that a picker made, and deletes that copy. */
  async consumePickedFile({ uri }) {
    const file = new File(uri);
    try {
      return await file.bytes();
    } finally {
      removeIfExists(file);
    }
  },

  /**
   * Resolves with `{ part, remove }`, where `part` is a value for `FormData`.
   * React Native streams a file natively, but would copy `bytes` through base64.
   */
  async createUploadPart(bytes) {
    const name = 'content';
    const { uri, remove } = await createTemporaryFile({ name, bytes });
    return { part: { uri, name, type: 'application/octet-stream' }, remove };
  },

  /** Opens the share sheet. The file is removed when it closes, on Android `SHARED_FILE_LIFETIME_MS` later. */
  async shareFile({ name, mimeType, bytes }) {
    const { uri, remove } = await createTemporaryFile({ name, bytes });
    if (Platform.OS === 'android') {
      // The receiving app can read the file after the sheet has closed.
      await shareAsync(uri, { mimeType }).finally(() =>
        setTimeout(remove, SHARED_FILE_LIFETIME_MS),
      );
    } else {
      // With `mimeType`, iOS would keep a second link to the file, named like "a.jpg.jpeg".
      await shareAsync(uri).finally(remove);
    }
  },
};
