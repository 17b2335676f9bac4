import {
  applyLinearLayer,
  createInputs,
  poolVectors,
} from '../src/features/triage/classifier/embedding/embeddingModel.js';
import {
  createTokenLookup,
  weighTokens,
} from '../src/features/triage/classifier/embedding/ngrams.js';
import { LABELS } from '../src/features/triage/classifier/labels.js';
import {
  addScaledVector,
  computeSoftmax,
} from '../src/features/triage/classifier/vectors.js';
import { createAugmenter } from './augmentation.mjs';
import {
  countNgramDocuments,
  createVocabulary,
  listFrequentNgrams,
} from './vocabulary.mjs';

const EMBEDDING_DIMENSION = LABELS.length;
const MAX_NGRAM_COUNT = 54_000;
const EPOCH_COUNT = 6;
const VECTOR_LEARNING_RATE = 6;
const LAYER_LEARNING_RATE = 0.001;
const LEXICON_EXAMPLE_WEIGHT = 0.4;
const INVERSE_FREQUENCY_EXPONENT = 3;

/** Each label starts on an axis of its own, so that the zero vectors get a gradient. */
function createLinearLayer() {
  return LABELS.map((_label, labelIndex) => {
    const weights = new Float64Array(EMBEDDING_DIMENSION);
    weights[labelIndex] = 1;
    return { weights, bias: 0 };
  });
}

/** Selects the n-grams of the lexicon and the most frequent ones of the corpus. */
function selectVocabulary({ corpusExamples, lexiconExamples }) {
  const countDocuments = examples =>
    countNgramDocuments(examples.map(({ words }) => weighTokens(words)));
  const documentCounts = countDocuments(corpusExamples);
  const ngrams = new Set([
    ...countDocuments(lexiconExamples).keys(),
    ...listFrequentNgrams(documentCounts),
  ]);
  return createVocabulary([...ngrams].slice(0, MAX_NGRAM_COUNT), {
    documentCounts,
    corpusSize: corpusExamples.length,
  });
}

/** Takes one step of gradient descent on the cross-entropy of one example. */
function updateModel(model, { inputs, label, stepSize, rowLearningRates }) {
  const { vectors, linearLayer } = model;
  const textVector = poolVectors(model, inputs);
  const probabilities = computeSoftmax(
    applyLinearLayer(linearLayer, textVector),
  );

  const vectorUpdate = new Float64Array(EMBEDDING_DIMENSION);
  linearLayer.forEach((unit, labelIndex) => {
    const target = LABELS[labelIndex] === label ? 1 : 0;
    const error = (target - probabilities[labelIndex]) * stepSize;
    addScaledVector(vectorUpdate, unit.weights, error);
    addScaledVector(unit.weights, textVector, error * LAYER_LEARNING_RATE);
    unit.bias += error * LAYER_LEARNING_RATE;
  });

  for (const { rows, weight } of inputs) {
    for (const row of rows) {
      const offset = row * EMBEDDING_DIMENSION;
      const scale = weight * rowLearningRates[row];
      for (let index = 0; index < EMBEDDING_DIMENSION; index += 1) {
        vectors[offset + index] += vectorUpdate[index] * scale;
      }
    }
  }
}

/** Trains n-gram vectors and a linear layer by stochastic gradient descent, on freshly augmented examples. */
export function trainEmbedding({ corpusExamples, lexiconExamples }, random) {
  const { ngrams, findRow, inverseFrequencies } = selectVocabulary({
    corpusExamples,
    lexiconExamples,
  });
  // Frequent n-grams learn slowly, which has the effect of TF-IDF weighting.
  const rowLearningRates = inverseFrequencies.map(
    inverseFrequency =>
      VECTOR_LEARNING_RATE * inverseFrequency ** INVERSE_FREQUENCY_EXPONENT,
  );
  const model = {
    ngrams,
    findRow,
    vectors: new Float32Array(ngrams.length * EMBEDDING_DIMENSION),
    zeroPoint: 0,
    linearLayer: createLinearLayer(),
  };
  const lookUpToken = createTokenLookup(findRow);
  const augmentWords = createAugmenter(corpusExamples, random);
  const weightedExamples = [
    ...corpusExamples.map(example => ({ example, weight: 1 })),
    ...lexiconExamples.map(example => ({
      example,
      weight: LEXICON_EXAMPLE_WEIGHT,
    })),
  ];

  for (let epoch = 0; epoch < EPOCH_COUNT; epoch += 1) {
    const decay = 1 - epoch / EPOCH_COUNT;
    for (const { example, weight } of random.shuffleItems(weightedExamples)) {
      updateModel(model, {
        inputs: createInputs(weighTokens(augmentWords(example)), lookUpToken),
        label: example.label,
        stepSize: weight * decay,
        rowLearningRates,
      });
    }
  }
  return model;
}
