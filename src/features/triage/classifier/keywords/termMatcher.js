/** Ends a lexicon word that matches only as written, with no suffix. */
const EXACT_MARKER = '$';

/**
 * Creates a function that finds lexicon terms in a list of words. The longest term wins at each position and
 * consumes its words, so "vergi cezası" is a tax term and no evidence of "ceza".
 */
export function createTermMatcher(
  { terms: lexiconTerms, phrasePrefixes },
  listStems,
) {
  /** Returns the longest term that continues `prefix` at `wordIndex`, and the index after its last word. */
  function findLongestTerm(formsByWord, wordIndex, prefix = '') {
    let longestMatch = null;
    for (const form of formsByWord[wordIndex] ?? []) {
      const term = prefix + form;
      const phraseMatch =
        phrasePrefixes.has(term) &&
        findLongestTerm(formsByWord, wordIndex + 1, `${term} `);
      if (phraseMatch && phraseMatch.endIndex > (longestMatch?.endIndex ?? 0)) {
        longestMatch = phraseMatch;
      } else if (!longestMatch && lexiconTerms.has(term)) {
        longestMatch = { term, endIndex: wordIndex + 1 };
      }
    }
    return longestMatch;
  }

  return function matchTerms(words) {
    const formsByWord = words.map(word =>
      [word + EXACT_MARKER].concat(listStems(word)),
    );
    const terms = [];
    const unmatchedWords = [];
    let wordIndex = 0;
    while (wordIndex < words.length) {
      const match = findLongestTerm(formsByWord, wordIndex);
      if (match) {
        terms.push(match.term);
        wordIndex = match.endIndex;
      } else {
        unmatchedWords.push(words[wordIndex]);
        wordIndex += 1;
      }
    }
    return { terms, unmatchedWords };
  };
}
