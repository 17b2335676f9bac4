import { AREAS } from '../../../../config/areas.js';
import { foldText } from '../../../../utils/text.js';

/** Ends a lexicon word that matches only as written, with no suffix. */
export const EXACT_MARKER = '$';

const TIER_WEIGHTS = { decisive: 4, strong: 2.4, moderate: 1.1, weak: 0.4 };

/** Splits a comma-separated list of the lexicon into folded terms. */
export function parseTerms(termList) {
  return foldText(termList).trim().split(/,\s+/);
}

/**
 * Indexes one language's lexicon; docs/triage.md describes its format.
 *
 * @returns `weightsByTerm`, the `{ areaIndex, weight }` list of each term (empty for a neutral term), and
 *   `phrasePrefixes`, the leading words of every phrase.
 */
export function createLexiconIndex(lexicon) {
  const weightsByTerm = new Map();
  const phrasePrefixes = new Set();

  function addTerm(term, weights) {
    weightsByTerm.set(
      term,
      weightsByTerm.get(term)?.concat(weights) ?? weights,
    );
    let spaceIndex = term.indexOf(' ');
    while (spaceIndex !== -1) {
      phrasePrefixes.add(term.slice(0, spaceIndex));
      spaceIndex = term.indexOf(' ', spaceIndex + 1);
    }
  }

  parseTerms(lexicon.neutral).forEach(term => addTerm(term, []));
  AREAS.forEach((area, areaIndex) => {
    for (const [tier, termList] of Object.entries(lexicon[area])) {
      const weights = [{ areaIndex, weight: TIER_WEIGHTS[tier] }];
      parseTerms(termList).forEach(term => addTerm(term, weights));
    }
  });

  return { weightsByTerm, phrasePrefixes };
}
