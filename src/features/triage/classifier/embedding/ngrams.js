import { countValues, getSublinearCount } from '../vectors.js';

const CHARACTER_NGRAM_LENGTHS = [4, 5];
const MAX_WORD_LENGTH = 18;
// Five letters approximate a stem in both languages.
const BIGRAM_STEM_LENGTH = 5;
const BIGRAM_WEIGHT = 0.5;

/** Returns the n-gram that stands for the whole of `word`. */
export function getWordNgram(word) {
  return `<${word.slice(0, MAX_WORD_LENGTH)}>`;
}

/** Returns the n-grams of a token: a word with its character n-grams, or a word bigram alone. */
export function listNgrams(token) {
  if (token.includes(' ')) {
    return [token];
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

function listBigrams(words) {
  const stems = words.map(word => word.slice(0, BIGRAM_STEM_LENGTH));
  return stems.slice(1).map((stem, index) => `${stems[index]} ${stem}`);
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

/** Returns the rows of the token's known n-grams, and the `scale` that keeps a long word from dominating. */
export function lookUpToken(token, findRow) {
  const ngrams = listNgrams(token);
  return {
    rows: ngrams.map(findRow).filter(row => row !== undefined),
    scale: 1 / Math.sqrt(ngrams.length),
  };
}
