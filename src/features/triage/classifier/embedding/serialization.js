import { indexNgrams } from './ngrams.js';

const NGRAM_SEPARATOR = ',';
const MAX_INT8 = 127;

/** Returns a model as JSON data. The vectors become 8-bit integers, and the linear layer absorbs their scale. */
export function serializeEmbedding({ rowsByNgram, vectors, linearLayer }) {
  const maxMagnitude = vectors.reduce(
    (max, value) => Math.max(max, Math.abs(value)),
    0,
  );
  const step = maxMagnitude / MAX_INT8;
  const levels = Int8Array.from(vectors, value => Math.round(value / step));
  return {
    ngrams: [...rowsByNgram.keys()].join(NGRAM_SEPARATOR),
    vectors: btoa(
      Array.from(new Uint8Array(levels.buffer), byte =>
        String.fromCharCode(byte),
      ).join(''),
    ),
    linearLayer: linearLayer.map(({ weights, bias }) => ({
      weights: Array.from(weights, weight => weight * step),
      bias,
    })),
  };
}

/** @returns {import('./embeddingModel.js').EmbeddingModel} */
export function deserializeEmbedding({ ngrams, vectors, linearLayer }) {
  const bytes = atob(vectors);
  const levels = new Int8Array(bytes.length);
  for (let index = 0; index < bytes.length; index += 1) {
    levels[index] = bytes.charCodeAt(index);
  }
  return {
    rowsByNgram: indexNgrams(ngrams.split(NGRAM_SEPARATOR)),
    vectors: levels,
    linearLayer,
  };
}
