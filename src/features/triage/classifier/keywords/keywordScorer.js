import { AREAS } from '../../../../config/areas.js';
import { countValues, getSublinearCount } from '../vectors.js';
import { createSpellingCorrector } from './spellingCorrector.js';
import { listEnglishStems, listTurkishStems } from './stems.js';
import { createTermMatcher } from './termMatcher.js';

/**
 * One language's lexicon, as training indexes it.
 *
 * @typedef {object} LexiconIndex
 * @property {[string, number][]} terms Each term with the index of its entry in `weightLists`.
 * @property {{ areaIndex: number, weight: number }[][]} weightLists The entry of a neutral term is empty.
 * @property {string[]} phrasePrefixes The leading words of every phrase.
 * @property {string[]} correctableTerms The terms that a misspelled word may be corrected to.
 */

const MORPHOLOGY_BY_LANGUAGE = {
  en: { listStems: listEnglishStems, maxSuffixLength: 3 },
  tr: { listStems: listTurkishStems, maxSuffixLength: 8 },
};
const MAX_CORRECTION_COUNT = 40;

function createLanguageMatcher(lexiconIndex, { listStems, maxSuffixLength }) {
  const terms = new Map(lexiconIndex.terms);
  const phrasePrefixes = new Set(lexiconIndex.phrasePrefixes);
  return {
    getWeights: term => lexiconIndex.weightLists[terms.get(term)],
    matchTerms: createTermMatcher({ terms, phrasePrefixes }, listStems),
    correctSpelling: createSpellingCorrector(lexiconIndex.correctableTerms, {
      maxSuffixLength,
    }),
  };
}

function sumTermWeights(terms, getWeights) {
  const scores = AREAS.map(() => 0);
  for (const [term, count] of countValues(terms)) {
    for (const { areaIndex, weight } of getWeights(term)) {
      scores[areaIndex] += weight * getSublinearCount(count);
    }
  }
  return scores;
}

/**
 * Creates a function that returns the keyword score of each area, in the order of `AREAS`. It uses the language
 * whose lexicon covers more of the words.
 *
 * @param {Record<string, LexiconIndex>} lexiconIndexes By language.
 * @param {(word: string) => boolean} isKnownWord Tells a correctly spelled word from a possible misspelling.
 */
export function createKeywordScorer(lexiconIndexes, isKnownWord) {
  const matchers = Object.entries(lexiconIndexes).map(([language, index]) =>
    createLanguageMatcher(index, MORPHOLOGY_BY_LANGUAGE[language]),
  );

  return function scoreKeywords(words) {
    const [{ matcher, terms, unmatchedWords }] = matchers
      .map(matcher => ({ matcher, ...matcher.matchTerms(words) }))
      .sort((a, b) => a.unmatchedWords.length - b.unmatchedWords.length);
    const correctedTerms = [...new Set(unmatchedWords)]
      .filter(word => !isKnownWord(word))
      .slice(0, MAX_CORRECTION_COUNT)
      .map(matcher.correctSpelling)
      .filter(Boolean);
    return sumTermWeights([...terms, ...correctedTerms], matcher.getWeights);
  };
}
