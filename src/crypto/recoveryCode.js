import {
  entropyToMnemonic,
  mnemonicToEntropy,
  validateMnemonic,
} from '@scure/bip39';
import { wordlist } from '@scure/bip39/wordlists/english.js';

// The extension lets Node load this module without a bundler.
import { foldText } from '../utils/text.js';

export const RECOVERY_CODE_WORD_COUNT = 24;
export const RECOVERY_SECRET_SIZE_BYTES = 32;

export class RecoveryCodeError extends Error {
  /**
   * @param {'unknown_word' | 'wrong_word_count' | 'wrong_checksum'} code
   * @param {string} message
   * @param {{ position?: number, wordCount?: number }} [details] `position` starts at 1.
   */
  constructor(code, message, { position, wordCount } = {}) {
    super(message);
    this.name = 'RecoveryCodeError';
    this.code = code;
    this.position = position;
    this.wordCount = wordCount;
  }
}

/** Returns the 24 BIP-39 words of a 32-byte `secret`. */
export function encodeRecoveryCode(secret) {
  return entropyToMnemonic(secret, wordlist).split(' ');
}

/** Returns the words of `text` in lower case, without numbering or punctuation. */
export function extractWords(text) {
  return foldText(text).match(/\p{L}+/gu) ?? [];
}

/** Returns the 32 bytes behind a typed or pasted code, or throws a `RecoveryCodeError`. */
export function parseRecoveryCode(text) {
  const words = extractWords(text);
  const unknownIndex = words.findIndex(word => !wordlist.includes(word));
  if (unknownIndex !== -1) {
    const position = unknownIndex + 1;
    throw new RecoveryCodeError(
      'unknown_word',
      `The word at position ${position} is not in the word list`,
      { position },
    );
  }
  if (words.length !== RECOVERY_CODE_WORD_COUNT) {
    throw new RecoveryCodeError(
      'wrong_word_count',
      `Expected ${RECOVERY_CODE_WORD_COUNT} words, got wordCount=${words.length}`,
      { wordCount: words.length },
    );
  }
  const mnemonic = words.join(' ');
  if (!validateMnemonic(mnemonic, wordlist)) {
    throw new RecoveryCodeError(
      'wrong_checksum',
      'The checksum does not match: a word is wrong or out of order',
    );
  }
  return mnemonicToEntropy(mnemonic, wordlist);
}

export function listWordsWithPrefix(prefix) {
  return wordlist.filter(word => word.startsWith(prefix));
}
