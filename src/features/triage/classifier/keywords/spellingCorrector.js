import Fuse from 'fuse.js/basic';

const MIN_WORD_LENGTH = 6;
const MAX_WORD_LENGTH = 24;
const MAX_CANDIDATE_COUNT = 4;
// One edit in a term of 6 to 9 letters, and two in a longer one, at the start of the word.
const FUSE_OPTIONS = { threshold: 0.21, distance: 30, isCaseSensitive: true };

/** Returns a bit set of the letters in `word`. */
function getLetterMask(word) {
  let mask = 0;
  for (let index = 0; index < word.length; index += 1) {
    mask |= 1 << (word.charCodeAt(index) % 32);
  }
  return mask;
}

function hasAtMostOneBit(mask) {
  return (mask & (mask - 1)) === 0;
}

/**
 * Creates a function that returns the term of `terms` that a word misspells, or null. To bound the cost, fuse.js
 * compares only the few terms that share the word's first letter and all but one of its other letters.
 */
export function createSpellingCorrector(terms, { maxSuffixLength }) {
  const entriesByInitial = {};

  function listEntries(initial) {
    entriesByInitial[initial] ??= terms
      .filter(term => term[0] === initial)
      .map(term => ({ term, letterMask: getLetterMask(term) }));
    return entriesByInitial[initial];
  }

  function listCandidates(word) {
    const absentLetterMask = ~getLetterMask(word);
    return listEntries(word[0])
      .filter(
        ({ term, letterMask }) =>
          hasAtMostOneBit(letterMask & absentLetterMask) &&
          word.length >= term.length - 1 &&
          word.length <= term.length + maxSuffixLength,
      )
      .slice(0, MAX_CANDIDATE_COUNT);
  }

  return function correctSpelling(word) {
    if (word.length < MIN_WORD_LENGTH || word.length > MAX_WORD_LENGTH) {
      return null;
    }
    const [bestMatch] = listCandidates(word)
      .map(({ term }) => ({ term, ...Fuse.match(term, word, FUSE_OPTIONS) }))
      .filter(match => match.isMatch)
      .sort((a, b) => a.score - b.score);
    return bestMatch?.term ?? null;
  };
}
