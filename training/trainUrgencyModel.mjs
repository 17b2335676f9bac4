import { createInputs } from '../src/features/triage/classifier/embedding/embeddingModel.js';
import { createTokenLookup } from '../src/features/triage/classifier/embedding/ngrams.js';
import { SIGNAL_KINDS } from '../src/features/triage/classifier/urgency/candidates.js';
import { WHOLE_TEXT_WEIGHT } from '../src/features/triage/classifier/urgency/candidateScorer.js';
import { computeSoftmax } from '../src/features/triage/classifier/vectors.js';
import { listUrgencySamples } from './urgencySamples.mjs';
import {
  countNgramDocuments,
  createVocabulary,
  listFrequentNgrams,
} from './vocabulary.mjs';

const DIMENSION = SIGNAL_KINDS.length;
const MAX_NGRAM_COUNT = 16_000;
const EPOCH_COUNT = 16;
const WEIGHT_LEARNING_RATE = 12;
const BIAS_LEARNING_RATE = 0.01;
const TOKEN_DROPOUT_PROBABILITY = 0.45;
const INVERSE_FREQUENCY_EXPONENT = 2;
const IMPORTANCE_FREQUENCY_EXPONENT = 0.25;

/** The linear layer only adds the biases, which makes the model a logistic regression for each kind. */
function createModel({ ngrams, findRow }) {
  return {
    ngrams,
    findRow,
    vectors: new Float32Array(ngrams.length * DIMENSION),
    zeroPoint: 0,
    linearLayer: SIGNAL_KINDS.map(kind => ({
      weights: SIGNAL_KINDS.map(otherKind => (otherKind === kind ? 1 : 0)),
      bias: 0,
    })),
  };
}

/**
 * Takes one step of gradient descent. Only the text has a label, so its best candidate predicts it, and the
 * candidates share the error by their logits.
 */
function updateModel(model, sample, { stepSize, rowLearningRates }) {
  const { kindIndex, isPositive, featureLists } = sample;
  const unit = model.linearLayer[kindIndex];

  function computeLogit(inputs) {
    let logit = unit.bias;
    for (const { rows, weight } of inputs) {
      for (const row of rows) {
        logit += model.vectors[row * DIMENSION + kindIndex] * weight;
      }
    }
    return logit;
  }

  const [textLogit, ...candidateLogits] = featureLists.map(computeLogit);
  const logit = Math.max(...candidateLogits) + textLogit * WHOLE_TEXT_WEIGHT;
  const error = (Number(isPositive) - 1 / (1 + Math.exp(-logit))) * stepSize;
  const errorShares = [WHOLE_TEXT_WEIGHT, ...computeSoftmax(candidateLogits)];

  unit.bias += error * BIAS_LEARNING_RATE;
  featureLists.forEach((inputs, index) => {
    for (const { rows, weight } of inputs) {
      for (const row of rows) {
        model.vectors[row * DIMENSION + kindIndex] +=
          error * errorShares[index] * weight * rowLearningRates[row];
      }
    }
  });
}

function mapFeatureLists(sample, transform) {
  return { ...sample, featureLists: sample.featureLists.map(transform) };
}

function fitModel(samples, vocabulary, random) {
  const model = createModel(vocabulary);
  const rowLearningRates = vocabulary.inverseFrequencies.map(
    inverseFrequency =>
      WEIGHT_LEARNING_RATE * inverseFrequency ** INVERSE_FREQUENCY_EXPONENT,
  );
  const lookUpToken = createTokenLookup(vocabulary.findRow);
  const inputSamples = samples.map(sample =>
    mapFeatureLists(sample, tokens =>
      createInputs(tokens, lookUpToken).filter(({ rows }) => rows.length > 0),
    ),
  );
  const dropInputs = inputs =>
    inputs.filter(() => !random.nextBoolean(TOKEN_DROPOUT_PROBABILITY));

  for (let epoch = 0; epoch < EPOCH_COUNT; epoch += 1) {
    const stepSize = 1 - epoch / EPOCH_COUNT;
    for (const sample of random.shuffleItems(inputSamples)) {
      updateModel(model, mapFeatureLists(sample, dropInputs), {
        stepSize,
        rowLearningRates,
      });
    }
  }
  return model;
}

/** Ranks the model's n-grams by their largest weight, with a small preference for frequent ones. */
function listImportantNgrams({ ngrams, vectors }, documentCounts) {
  return ngrams
    .map((ngram, row) => {
      const vector = vectors.subarray(row * DIMENSION, (row + 1) * DIMENSION);
      const frequencyFactor =
        documentCounts.get(ngram) ** IMPORTANCE_FREQUENCY_EXPONENT;
      return {
        ngram,
        importance: Math.max(...vector.map(Math.abs)) * frequencyFactor,
      };
    })
    .sort((a, b) => b.importance - a.importance)
    .slice(0, MAX_NGRAM_COUNT)
    .map(({ ngram }) => ngram);
}

/**
 * Trains on every frequent n-gram, then again on as many of the most important ones as the bundle has room for.
 *
 * @param {{ text: string, signalLabels: Record<string, boolean> }[]} examples
 * @returns {import('../src/features/triage/classifier/embedding/embeddingModel.js').EmbeddingModel}
 */
export function trainUrgencyModel(examples, random) {
  const samples = examples.flatMap(listUrgencySamples);
  const documentCounts = countNgramDocuments(
    samples.map(({ featureLists }) => featureLists.flat()),
  );
  const fitNgrams = ngrams =>
    fitModel(
      samples,
      createVocabulary(ngrams, { documentCounts, corpusSize: samples.length }),
      random,
    );

  const fullModel = fitNgrams(listFrequentNgrams(documentCounts));
  return fitNgrams(listImportantNgrams(fullModel, documentCounts));
}
