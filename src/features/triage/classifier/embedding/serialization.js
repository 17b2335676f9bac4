// The bundled form of the embedding. Loading it runs no JavaScript loop, which is slow without a JIT compiler.

// Each vector value is quantized to one printable ASCII character, 32 to 126.
const ZERO_POINT = 79;
const MAX_LEVEL = 47;
const NGRAM_SEPARATOR = ',';

/** The n-grams of a group have one length, so a position in their joined string gives the row. */
function getGroupKey(ngram) {
  return `${ngram.slice(1, 3)}${ngram.length}`;
}

function groupNgrams(ngrams) {
  const groups = {};
  for (const ngram of ngrams) {
    (groups[getGroupKey(ngram)] ??= []).push(ngram);
  }
  return groups;
}

/** Returns a trained model as JSON data. The linear layer absorbs the quantization step. */
export function serializeEmbedding({ ngrams, findRow, vectors, linearLayer }) {
  const dimension = linearLayer.length;
  const step =
    vectors.reduce((max, value) => Math.max(max, Math.abs(value)), 0) /
    MAX_LEVEL;

  function encodeVector(ngram) {
    const offset = findRow(ngram) * dimension;
    const vector = vectors.subarray(offset, offset + dimension);
    return String.fromCharCode(
      ...vector.map(value => ZERO_POINT + Math.round(value / step)),
    );
  }

  const ngramGroups = {};
  const encodedVectors = [];
  for (const [key, group] of Object.entries(groupNgrams(ngrams))) {
    ngramGroups[key] = {
      firstRow: encodedVectors.length,
      ngrams: group.join(NGRAM_SEPARATOR),
    };
    encodedVectors.push(...group.map(encodeVector));
  }

  return {
    ngramGroups,
    vectors: encodedVectors.join(''),
    linearLayer: linearLayer.map(({ weights, bias }) => ({
      weights: Array.from(weights, weight => weight * step),
      bias,
    })),
  };
}

/** @returns {import('./embeddingModel.js').EmbeddingModel} */
export function deserializeEmbedding({ ngramGroups, vectors, linearLayer }) {
  function findRow(ngram) {
    const group = ngramGroups[getGroupKey(ngram)];
    if (!group) {
      return undefined;
    }
    const position = group.ngrams.indexOf(ngram);
    return position === -1
      ? undefined
      : group.firstRow + position / (ngram.length + NGRAM_SEPARATOR.length);
  }

  return {
    findRow,
    vectors: new TextEncoder().encode(vectors),
    zeroPoint: ZERO_POINT,
    linearLayer,
  };
}
