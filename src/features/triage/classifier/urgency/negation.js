import { NEGATION_MARKER } from '../embedding/ngrams.js';
import { splitWords } from '../tokenize.js';
import { CLAUSE_BOUNDARY } from './sentences.js';

const ENGLISH_NEGATOR =
  /^(?:no|not|never|nobody|nothing|neither|nor|(?:was|were|is|are|has|have|had|did|does)nt)$/;
const TURKISH_NEGATOR =
  /^(?:yok(?:tu|mus)?|degil\w*|\w\w+m[ae](?:di|mis)(?:m|k|l[ae]r|ti)?)$/;
const ENGLISH_SCOPE_WORD_COUNT = 5;
const TURKISH_SCOPE_WORD_COUNT = 3;

/** An English negator covers the words after it, and a Turkish one itself and the words before it. */
function markClause(clause) {
  const words = splitWords(clause);
  const negatedFlags = words.map(() => false);
  words.forEach((word, index) => {
    if (ENGLISH_NEGATOR.test(word)) {
      negatedFlags.fill(true, index + 1, index + 1 + ENGLISH_SCOPE_WORD_COUNT);
    } else if (TURKISH_NEGATOR.test(word)) {
      const startIndex = Math.max(0, index - TURKISH_SCOPE_WORD_COUNT);
      negatedFlags.fill(true, startIndex, index + 1);
    }
  });
  return words.map((word, index) =>
    negatedFlags[index] ? NEGATION_MARKER + word : word,
  );
}

/** Returns the words of `normalizedText`, with `NEGATION_MARKER` before each negated one. */
export function markNegatedWords(normalizedText) {
  return normalizedText.split(CLAUSE_BOUNDARY).flatMap(markClause);
}
