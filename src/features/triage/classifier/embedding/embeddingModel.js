import { computeDotProduct } from '../vectors.js';
import { createTokenLookup, getWordNgram, weighTokens } from './ngrams.js';

/**
 * @typedef {object} EmbeddingModel
 * @property {(ngram: string) => number | undefined} findRow
 * @property {Float32Array | Uint8Array} vectors One row per n-gram, with as many values as `linearLayer` has units.
 * @property {number} zeroPoint The value in `vectors` that stands for zero.
 * @property {{ weights: number[], bias: number }[]} linearLayer One unit per label.
 */

/** Sums the n-gram vectors of `inputs`, each `{ rows, weight }`, into the vector of a text. */
export function poolVectors({ vectors, zeroPoint, linearLayer }, inputs) {
  const dimension = linearLayer.length;
  const textVector = new Float64Array(dimension);
  for (const { rows, weight } of inputs) {
    for (const row of rows) {
      const offset = row * dimension;
      for (let index = 0; index < dimension; index += 1) {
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

/** Turns `{ token, weight }` items into the inputs of `poolVectors`. */
export function createInputs(weightedTokens, lookUpToken) {
  return weightedTokens.map(({ token, weight }) => {
    const { rows, scale } = lookUpToken(token);
    return { rows, weight: weight * scale };
  });
}

/** Returns one logit per label. */
export function computeLogits(model, words) {
  const inputs = createInputs(
    weighTokens(words),
    createTokenLookup(model.findRow),
  );
  return applyLinearLayer(model.linearLayer, poolVectors(model, inputs));
}

export function isKnownWord(model, word) {
  return model.findRow(getWordNgram(word)) !== undefined;
}
