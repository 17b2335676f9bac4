import { countValues, getSublinearCount } from '../vectors.js';

/** Starts a negated word. */
export const NEGATION_MARKER = '!';

const CHARACTER_NGRAM_LENGTHS = [4, 5];
const MAX_WORD_LENGTH = 18;
// Five letters approximate a stem in both languages.
const STEM_LENGTH = 5;
const BIGRAM_WEIGHT = 0.5;

function getStem(word) {
  return word.slice(0, STEM_LENGTH);
}

/** Returns the n-gram that stands for the whole of `word`. */
export function getWordNgram(word) {
  return `<${word.slice(0, MAX_WORD_LENGTH)}>`;
}

/**
 * Returns the n-grams of a token: a word with its character n-grams, a word bigram alone, or the stem of a negated
 * word, which so shares no n-gram with the plain word.
 */
export function listNgrams(token) {
  if (token.includes(' ')) {
    return [token];
  }
  if (token.startsWith(NEGATION_MARKER)) {
    return [getStem(token)];
  }
  const wordNgram = getWordNgram(token);
  const ngrams = [wordNgram];
  for (const length of CHARACTER_NGRAM_LENGTHS) {
    const lastStart =
      wordNgram.length > length ? wordNgram.length - length : -1;
    for (let start = 0; start <= lastStart; start += 1) {
      ngrams.push(wordNgram.slice(start, start + length));
    }
  }
  return ngrams;
}

/** Returns each pair of words that lie `distance` positions apart. */
export function listBigrams(words, distance = 1) {
  const stems = words.map(getStem);
  return stems.slice(distance).map((stem, index) => `${stems[index]} ${stem}`);
}

/** Returns `{ token, weight }` for each distinct word and word bigram. The words' weights have unit length. */
export function weighTokens(words) {
  const wordTokens = Array.from(countValues(words), ([token, count]) => ({
    token,
    weight: getSublinearCount(count),
  }));
  const bigramTokens = Array.from(new Set(listBigrams(words)), token => ({
    token,
    weight: BIGRAM_WEIGHT,
  }));
  const norm = Math.hypot(...wordTokens.map(({ weight }) => weight));
  return [...wordTokens, ...bigramTokens].map(({ token, weight }) => ({
    token,
    weight: weight / norm,
  }));
}

/**
 * Creates a caching function that returns the rows of a token's known n-grams, and the `scale` that keeps a long
 * word from dominating.
 */
export function createTokenLookup(findRow) {
  const cache = new Map();
  return function lookUpToken(token) {
    if (!cache.has(token)) {
      const ngrams = listNgrams(token);
      cache.set(token, {
        rows: ngrams.map(findRow).filter(row => row !== undefined),
        scale: 1 / Math.sqrt(ngrams.length),
      });
    }
    return cache.get(token);
  };
}
