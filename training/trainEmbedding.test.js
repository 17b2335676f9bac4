import { computeLogits } from '../src/features/triage/classifier/embedding/embeddingModel';
import {
  deserializeEmbedding,
  serializeEmbedding,
} from '../src/features/triage/classifier/embedding/serialization';
import { LABELS } from '../src/features/triage/classifier/labels';
import { createRandom } from './random.mjs';
import { trainEmbedding } from './trainEmbedding.mjs';

const createExample = (label, text) => ({
  label,
  language: 'en',
  words: text.split(' '),
});
const DATASET = {
  corpusExamples: [
    createExample('tenancy', 'my landlord kept the deposit'),
    createExample('tenancy', 'the landlord wants more rent'),
    createExample('labour', 'my employer kept my wages'),
    createExample('labour', 'the employer wants more hours'),
  ],
  lexiconExamples: [createExample('inheritance', 'probate')],
};

function predictLabel(model, words) {
  const logits = computeLogits(model, words);
  return LABELS[logits.indexOf(Math.max(...logits))];
}

const model = trainEmbedding(DATASET, createRandom(1));

it('gives the same model for the same seed', () => {
  expect(serializeEmbedding(trainEmbedding(DATASET, createRandom(1)))).toEqual(
    serializeEmbedding(model),
  );
});

it('recognizes an unseen form of a word by its character n-grams', () => {
  expect(predictLabel(model, ['landlords'])).toBe('tenancy');
});

it('learns a lexicon term that the corpus lacks', () => {
  expect(predictLabel(model, ['probate'])).toBe('inheritance');
});

it('keeps the logits through serialization', () => {
  const words = ['employer', 'kept', 'the', 'deposit'];
  const restoredModel = deserializeEmbedding(serializeEmbedding(model));

  expect(computeLogits(restoredModel, words)).toEqual(
    computeLogits(model, words).map(logit => expect.closeTo(logit, 1)),
  );
});
