import { AREAS } from '../../../../config/areas.js';
import { countValues, getSublinearCount } from '../vectors.js';
import * as englishLexicon from './lexicon/en/index.js';
import * as turkishLexicon from './lexicon/tr/index.js';
import { createLexiconIndex } from './lexiconIndex.js';
import { createSpellingCorrector } from './spellingCorrector.js';
import { listEnglishStems, listTurkishStems } from './stems.js';
import { createTermMatcher } from './termMatcher.js';

export const LANGUAGES = {
  en: {
    lexicon: englishLexicon,
    listStems: listEnglishStems,
    maxSuffixLength: 3,
  },
  tr: {
    lexicon: turkishLexicon,
    listStems: listTurkishStems,
    maxSuffixLength: 8,
  },
};

const MIN_CORRECTABLE_WEIGHT = 2;
const MAX_CORRECTION_COUNT = 40;

function createLanguageMatcher({ lexicon, listStems, maxSuffixLength }) {
  const lexiconIndex = createLexiconIndex(lexicon);
  const { weightsByTerm } = lexiconIndex;
  const correctableTerms = [...weightsByTerm.keys()].filter(term =>
    weightsByTerm
      .get(term)
      .some(({ weight }) => weight >= MIN_CORRECTABLE_WEIGHT),
  );
  return {
    weightsByTerm,
    matchTerms: createTermMatcher(lexiconIndex, listStems),
    correctSpelling: createSpellingCorrector(correctableTerms, {
      maxSuffixLength,
    }),
  };
}

function sumTermWeights(terms, weightsByTerm) {
  const scores = AREAS.map(() => 0);
  for (const [term, count] of countValues(terms)) {
    for (const { areaIndex, weight } of weightsByTerm.get(term)) {
      scores[areaIndex] += weight * getSublinearCount(count);
    }
  }
  return scores;
}

/**
 * Creates a function that returns the keyword score of each area, in the order of `AREAS`. It uses the language
 * whose lexicon covers more of the words.
 *
 * @param {(word: string) => boolean} isKnownWord Tells a correctly spelled word from a possible misspelling.
 */
export function createKeywordScorer(isKnownWord) {
  const matchers = Object.values(LANGUAGES).map(createLanguageMatcher);

  return function scoreKeywords(words) {
    const [{ matcher, terms, unmatchedWords }] = matchers
      .map(matcher => ({ matcher, ...matcher.matchTerms(words) }))
      .sort((a, b) => a.unmatchedWords.length - b.unmatchedWords.length);
    const correctedTerms = [...new Set(unmatchedWords)]
      .filter(word => !isKnownWord(word))
      .slice(0, MAX_CORRECTION_COUNT)
      .map(matcher.correctSpelling)
      .filter(Boolean);
    return sumTermWeights([...terms, ...correctedTerms], matcher.weightsByTerm);
  };
}
