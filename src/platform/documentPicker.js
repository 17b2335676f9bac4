import {
  errorCodes,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';

import { files } from './files';

async function readPickedDocument(uri) {
  // An Android content URI can be a cloud file, which keepLocalCopy downloads.
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'document' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed with copyError=${copy.copyError}`);
  }
  return files.consumePickedFile({ uri: copy.localUri });
}

export const documentPicker = {
  /**
   * Resolves with `{ name, mimeType, sizeBytes, readBytes }`, or with null if the user
   * cancels. A document provider can leave the first three null.
   */
  async pickDocument() {
    try {
      const [{ uri, name, type, size }] = await pick();
      return {
        name,
        mimeType: type,
        sizeBytes: size,
        readBytes: () => readPickedDocument(uri),
      };
    } catch (error) {
      if (error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },
};
