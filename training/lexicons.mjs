import { AREAS } from '../src/config/areas.js';
import { foldText } from '../src/utils/text.js';
import * as englishLexicon from './lexicon/en/index.js';
import * as turkishLexicon from './lexicon/tr/index.js';

/** The lexicon of each language. docs/triage.md describes the format. */
export const LEXICONS = { en: englishLexicon, tr: turkishLexicon };

const TIER_WEIGHTS = { decisive: 4, strong: 2.4, moderate: 1.1, weak: 0.4 };
const MIN_CORRECTABLE_WEIGHT = 2;
const CORRECTABLE_TERM = /^[a-z]{6,}$/;

/** Splits a comma-separated list of the lexicon into folded terms. */
export function parseTerms(termList) {
  return foldText(termList).trim().split(/,\s+/);
}

/** Returns the `{ areaIndex, weight }` list of each term, which is empty for a neutral term. */
function collectTermWeights(lexicon) {
  const weightsByTerm = new Map(
    parseTerms(lexicon.neutral).map(term => [term, []]),
  );
  AREAS.forEach((area, areaIndex) => {
    for (const [tier, termList] of Object.entries(lexicon[area])) {
      for (const term of parseTerms(termList)) {
        weightsByTerm.set(term, [
          ...(weightsByTerm.get(term) ?? []),
          { areaIndex, weight: TIER_WEIGHTS[tier] },
        ]);
      }
    }
  });
  return weightsByTerm;
}

function listPhrasePrefixes(term) {
  return Array.from(term.matchAll(/ /g), ({ index }) => term.slice(0, index));
}

/** @returns {import('../src/features/triage/classifier/keywords/keywordScorer.js').LexiconIndex} */
function indexLexicon(lexicon) {
  const weightsByTerm = collectTermWeights(lexicon);
  const terms = [...weightsByTerm.keys()];
  const getWeightsKey = term => JSON.stringify(weightsByTerm.get(term));
  const weightsKeys = [...new Set(terms.map(getWeightsKey))];
  const isCorrectable = term =>
    CORRECTABLE_TERM.test(term) &&
    weightsByTerm
      .get(term)
      .some(({ weight }) => weight >= MIN_CORRECTABLE_WEIGHT);

  return {
    terms: terms.map(term => [term, weightsKeys.indexOf(getWeightsKey(term))]),
    weightLists: weightsKeys.map(key => JSON.parse(key)),
    phrasePrefixes: [...new Set(terms.flatMap(listPhrasePrefixes))],
    correctableTerms: terms.filter(isCorrectable),
  };
}

/** Returns each language's index. The model bundles them, so that the phone builds none. */
export function indexLexicons() {
  return { en: indexLexicon(LEXICONS.en), tr: indexLexicon(LEXICONS.tr) };
}
