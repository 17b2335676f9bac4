import {
  listNgrams,
  weighTokens,
} from '../src/features/triage/classifier/embedding/ngrams.js';
import { countValues } from '../src/features/triage/classifier/vectors.js';

const MAX_NGRAM_COUNT = 54_000;
const MIN_DOCUMENT_COUNT = 2;

function listDistinctNgrams({ words }) {
  const ngrams = weighTokens(words).flatMap(({ token }) => listNgrams(token));
  return [...new Set(ngrams)];
}

/**
 * Selects the n-grams of the lexicon and the most frequent ones of the corpus.
 *
 * @returns `ngrams`, `findRow`, and each row's inverse document frequency, scaled to at most 1.
 */
export function buildVocabulary({ corpusExamples, lexiconExamples }) {
  const documentCounts = countValues(
    corpusExamples.flatMap(listDistinctNgrams),
  );
  const frequentNgrams = [...documentCounts]
    .filter(([, count]) => count >= MIN_DOCUMENT_COUNT)
    .sort((a, b) => b[1] - a[1])
    .map(([ngram]) => ngram);
  const lexiconNgrams = lexiconExamples.flatMap(listDistinctNgrams);
  const ngrams = [...new Set([...lexiconNgrams, ...frequentNgrams])].slice(
    0,
    MAX_NGRAM_COUNT,
  );
  const rowsByNgram = new Map(ngrams.map((ngram, row) => [ngram, row]));

  return {
    ngrams,
    findRow: ngram => rowsByNgram.get(ngram),
    inverseFrequencies: Float32Array.from(
      ngrams,
      ngram =>
        1 -
        Math.log(documentCounts.get(ngram) ?? 1) /
          Math.log(corpusExamples.length),
    ),
  };
}
