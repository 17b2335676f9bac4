import { listNgrams } from '../src/features/triage/classifier/embedding/ngrams.js';
import { countValues } from '../src/features/triage/classifier/vectors.js';

const MIN_DOCUMENT_COUNT = 2;

/** Returns in how many of `documents`, each a list of `{ token }`, every n-gram occurs. */
export function countNgramDocuments(documents) {
  return countValues(
    documents.flatMap(tokens => [
      ...new Set(tokens.flatMap(({ token }) => listNgrams(token))),
    ]),
  );
}

/** Returns the n-grams that occur in several documents, most frequent first. */
export function listFrequentNgrams(documentCounts) {
  return [...documentCounts]
    .filter(([, count]) => count >= MIN_DOCUMENT_COUNT)
    .sort((a, b) => b[1] - a[1])
    .map(([ngram]) => ngram);
}

/** @returns `ngrams`, `findRow`, and each row's inverse document frequency, scaled to at most 1. */
export function createVocabulary(ngrams, { documentCounts, corpusSize }) {
  const rowsByNgram = new Map(ngrams.map((ngram, row) => [ngram, row]));
  return {
    ngrams,
    findRow: ngram => rowsByNgram.get(ngram),
    inverseFrequencies: Float32Array.from(
      ngrams,
      ngram =>
        1 - Math.log(documentCounts.get(ngram) ?? 1) / Math.log(corpusSize),
    ),
  };
}
