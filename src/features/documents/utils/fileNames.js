import { encodeUtf8 } from '../../../crypto/utf8';

const MAX_FILE_NAME_SIZE_BYTES = 200;
const DEFAULT_FILE_NAME = 'document';
// Path separators, characters that file systems reserve, and control or text direction characters.
const UNSAFE_CHARACTERS = /[/\\:*?"<>|\p{Cc}\p{Cf}]/gu;
const EXTENSION = /\.[a-z0-9]{1,8}$/i;

/** Returns `name` as one path segment that every file system accepts, with its extension. */
export function sanitizeFileName(name) {
  const safeName = name.normalize('NFC').replace(UNSAFE_CHARACTERS, '-').trim();
  const extension = safeName.match(EXTENSION)?.[0] ?? '';
  const characters = [...safeName.replace(EXTENSION, '').replace(/^\.+/, '')];
  while (
    encodeUtf8(characters.join('') + extension).length >
    MAX_FILE_NAME_SIZE_BYTES
  ) {
    characters.pop();
  }
  return (characters.join('') || DEFAULT_FILE_NAME) + extension;
}
