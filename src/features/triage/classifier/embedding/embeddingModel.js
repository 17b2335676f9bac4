import { computeDotProduct } from '../vectors.js';
import { getWordNgram, lookUpToken, weighTokens } from './ngrams.js';

export const EMBEDDING_DIMENSION = 12;

/**
 * @typedef {object} EmbeddingModel
 * @property {(ngram: string) => number | undefined} findRow
 * @property {Float32Array | Uint8Array} vectors One row of `EMBEDDING_DIMENSION` values per n-gram.
 * @property {number} zeroPoint The value in `vectors` that stands for zero.
 * @property {{ weights: number[], bias: number }[]} linearLayer One unit per label.
 */

/** Sums the n-gram vectors of `inputs`, each `{ rows, weight }`, into the vector of a text. */
export function poolVectors({ vectors, zeroPoint }, inputs) {
  const textVector = new Float64Array(EMBEDDING_DIMENSION);
  for (const { rows, weight } of inputs) {
    for (const row of rows) {
      const offset = row * EMBEDDING_DIMENSION;
      for (let index = 0; index < EMBEDDING_DIMENSION; index += 1) {
        textVector[index] += (vectors[offset + index] - zeroPoint) * weight;
      }
    }
  }
  return textVector;
}

export function applyLinearLayer(linearLayer, textVector) {
  return linearLayer.map(
    ({ weights, bias }) => computeDotProduct(weights, textVector) + bias,
  );
}

/** Returns the inputs of `poolVectors`. `findToken` is `lookUpToken` bound to a vocabulary. */
export function createInputs(words, findToken) {
  return weighTokens(words).map(({ token, weight }) => {
    const { rows, scale } = findToken(token);
    return { rows, weight: weight * scale };
  });
}

/** Returns one logit per label. */
export function computeLogits(model, words) {
  const inputs = createInputs(words, token =>
    lookUpToken(token, model.findRow),
  );
  return applyLinearLayer(model.linearLayer, poolVectors(model, inputs));
}

export function isKnownWord(model, word) {
  return model.findRow(getWordNgram(word)) !== undefined;
}
