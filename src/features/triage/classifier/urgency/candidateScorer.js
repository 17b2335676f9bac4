import {
  applyLinearLayer,
  createInputs,
  poolVectors,
} from '../embedding/embeddingModel.js';
import { createTokenLookup, listBigrams } from '../embedding/ngrams.js';
import { SIGNAL_KINDS } from './candidates.js';
import { markNegatedWords } from './negation.js';

const BIGRAM_WEIGHT = 0.7;
// Added to the word count, so that a fragment such as "so scared" weighs less than a sentence.
const LENGTH_SMOOTHING = 20;
/** The weight of the whole text beside a candidate's own words. It tells a hypothetical or old story from a current one. */
export const WHOLE_TEXT_WEIGHT = 0.5;

/** Returns `{ token, weight }` for each distinct word, and each pair of words up to two positions apart. */
export function weighContextTokens(normalizedText) {
  const words = markNegatedWords(normalizedText.replace(/\d/g, '0'));
  const bigrams = [...listBigrams(words, 1), ...listBigrams(words, 2)];
  const weight = 1 / Math.sqrt(words.length + LENGTH_SMOOTHING);
  return [
    ...Array.from(new Set(words), token => ({ token, weight })),
    ...Array.from(new Set(bigrams), token => ({
      token,
      weight: weight * BIGRAM_WEIGHT,
    })),
  ];
}

/**
 * Creates a function that returns the log-odds that a candidate of `normalizedText` is a real signal.
 *
 * @param {import('../embedding/embeddingModel.js').EmbeddingModel} model
 */
export function createCandidateScorer(model, normalizedText) {
  const lookUpToken = createTokenLookup(model.findRow);
  const logitsByContext = new Map();

  function getLogits(context) {
    if (!logitsByContext.has(context)) {
      const inputs = createInputs(weighContextTokens(context), lookUpToken);
      logitsByContext.set(
        context,
        applyLinearLayer(model.linearLayer, poolVectors(model, inputs)),
      );
    }
    return logitsByContext.get(context);
  }

  return function scoreCandidate({ kind, context }) {
    const kindIndex = SIGNAL_KINDS.indexOf(kind);
    return (
      getLogits(context)[kindIndex] +
      getLogits(normalizedText)[kindIndex] * WHOLE_TEXT_WEIGHT
    );
  };
}
