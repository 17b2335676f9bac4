import { writeFileSync } from 'node:fs';

import { decideArea } from '../src/features/triage/classifier/areaClassifier.js';
import { serializeEmbedding } from '../src/features/triage/classifier/embedding/serialization.js';
import { OFF_TOPIC } from '../src/features/triage/classifier/labels.js';
import { collectOutOfFoldEvidence } from './crossValidation.mjs';
import {
  LANGUAGE_CODES,
  listLexiconExamples,
  readCorpus,
} from './datasets.mjs';
import { fitCalibration } from './fitCalibration.mjs';
import { printTable, summarizeLanguage } from './metrics.mjs';
import { createRandom } from './random.mjs';
import { trainEmbedding } from './trainEmbedding.mjs';

const SEED = 1136;
const MODEL_PATH = 'src/features/triage/classifier/model.generated.js';
const SIGNIFICANT_DIGIT_COUNT = 5;

function writeModel(model) {
  const roundNumber = (_key, value) =>
    typeof value === 'number'
      ? Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT))
      : value;
  writeFileSync(
    MODEL_PATH,
    '// Written by `npm run classifier:train`. Do not edit.\n' +
      `export const MODEL = ${JSON.stringify(model, roundNumber)};\n`,
  );
}

function printCrossValidation(examples, coefficients) {
  const cases = examples.map(({ language, label, evidence }) => ({
    language,
    area: label === OFF_TOPIC ? null : label,
    acceptableAreas: [label],
    evidence,
    result: decideArea(evidence, coefficients),
  }));
  printTable(
    'Cross-validation, grouped by situation',
    LANGUAGE_CODES,
    language =>
      summarizeLanguage(cases.filter(item => item.language === language)),
  );
}

const random = createRandom(SEED);
const dataset = {
  corpusExamples: readCorpus(),
  lexiconExamples: listLexiconExamples(),
};
const outOfFoldExamples = collectOutOfFoldEvidence(dataset, random);
const coefficients = fitCalibration(outOfFoldExamples, random);
const embedding = trainEmbedding(dataset, random);

writeModel({ coefficients, embedding: serializeEmbedding(embedding) });
printCrossValidation(outOfFoldExamples, coefficients);
console.log(
  `Wrote ${MODEL_PATH}: ${embedding.ngrams.length} n-grams from ${dataset.corpusExamples.length} texts`,
);
