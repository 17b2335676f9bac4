import { listWordsWithPrefix } from '../../../crypto/recoveryCode';
import { foldText } from '../../../utils/text';

const UNFINISHED_WORD_PATTERN = /\p{L}+$/u;
const MIN_PREFIX_LENGTH = 2;
const MAX_SUGGESTION_COUNT = 3;

/** Returns the recovery code words that complete the end of `text`. */
export function suggestWords(text) {
  const prefix = foldText(text.match(UNFINISHED_WORD_PATTERN)?.[0] ?? '');
  if (prefix.length < MIN_PREFIX_LENGTH) {
    return [];
  }
  return listWordsWithPrefix(prefix)
    .filter(word => word !== prefix)
    .slice(0, MAX_SUGGESTION_COUNT);
}

export function applySuggestion(text, word) {
  return text.replace(UNFINISHED_WORD_PATTERN, `${word} `);
}
