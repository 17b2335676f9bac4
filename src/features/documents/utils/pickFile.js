import { CodedError } from '../../../api/errors';

export const MAX_DOCUMENT_SIZE_BYTES = 25 * 1024 * 1024;
const DEFAULT_MIME_TYPE = 'application/octet-stream';
const MIME_TYPE = /^[\w.+-]+\/[\w.+-]+/;
const PNG_FIRST_BYTE = 0x89;

/** @typedef {{ name: string, mimeType: string, bytes: Uint8Array }} PickedFile */

function validateMaxSize(sizeBytes) {
  if (sizeBytes > MAX_DOCUMENT_SIZE_BYTES) {
    throw new CodedError(
      'document_too_large',
      `sizeBytes=${sizeBytes} exceeds ${MAX_DOCUMENT_SIZE_BYTES}`,
    );
  }
}

async function readValidBytes(readBytes) {
  const bytes = await readBytes().catch(cause => {
    throw new CodedError('document_unreadable', 'Cannot read the picked file', {
      cause,
    });
  });
  if (bytes.length === 0) {
    throw new CodedError('document_empty', 'The picked file has sizeBytes=0');
  }
  validateMaxSize(bytes.length);
  return bytes;
}

async function pickDocument({ platform, defaultName }) {
  const document = await platform.documentPicker.pickDocument();
  if (!document) {
    return null;
  }
  validateMaxSize(document.sizeBytes);
  return {
    name: document.name || defaultName,
    mimeType:
      document.mimeType?.match(MIME_TYPE)?.[0].toLowerCase() ??
      DEFAULT_MIME_TYPE,
    bytes: await readValidBytes(document.readBytes),
  };
}

async function pickPhoto({ platform, source, defaultName }) {
  const photo = await platform.imagePicker.pickPhoto(source);
  if (!photo) {
    return null;
  }
  const bytes = await readValidBytes(() =>
    platform.files.consumePickedFile(photo),
  );
  const format = bytes[0] === PNG_FIRST_BYTE ? 'png' : 'jpeg';
  return {
    name: `${defaultName}.${format}`,
    mimeType: `image/${format}`,
    bytes,
  };
}

/**
 * @param {object} options
 * @param {'files' | 'camera' | 'library'} options.source
 * @param {string} options.defaultName For a photo, and for a file that has no name.
 * @returns {Promise<PickedFile | null>} Null if the user cancels.
 */
export function pickFile(options) {
  return options.source === 'files'
    ? pickDocument(options)
    : pickPhoto(options);
}
