// `npm run classifier:train -- [area | urgency]`. See docs/triage.md.
import { decideArea } from '../src/features/triage/classifier/areaClassifier.js';
import { serializeEmbedding } from '../src/features/triage/classifier/embedding/serialization.js';
import { OFF_TOPIC } from '../src/features/triage/classifier/labels.js';
import { collectOutOfFoldEvidence } from './crossValidation.mjs';
import {
  LANGUAGE_CODES,
  listLexiconExamples,
  readAreaCorpus,
  readUrgencyCorpus,
} from './datasets.mjs';
import { fitCalibration } from './fitCalibration.mjs';
import { indexLexicons } from './lexicons.mjs';
import { printTable, summarizeLanguage } from './metrics.mjs';
import { createRandom } from './random.mjs';
import { trainEmbedding } from './trainEmbedding.mjs';
import { trainUrgencyModel } from './trainUrgencyModel.mjs';
import { writeModel } from './writeModel.mjs';

const SEED = 1136;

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

function buildAreaModel() {
  const random = createRandom(SEED);
  const dataset = {
    corpusExamples: readAreaCorpus(),
    lexiconExamples: listLexiconExamples(),
    lexiconIndexes: indexLexicons(),
  };
  const outOfFoldExamples = collectOutOfFoldEvidence(dataset, random);
  const coefficients = fitCalibration(outOfFoldExamples, random);
  const embedding = serializeEmbedding(trainEmbedding(dataset, random));

  printCrossValidation(outOfFoldExamples, coefficients);
  writeModel(
    { coefficients, embedding, lexiconIndexes: dataset.lexiconIndexes },
    { fileName: 'areaModel.generated.js', exportName: 'AREA_MODEL_JSON' },
  );
}

function buildUrgencyModel() {
  const examples = [...readAreaCorpus(), ...readUrgencyCorpus()];
  writeModel(
    serializeEmbedding(trainUrgencyModel(examples, createRandom(SEED))),
    { fileName: 'urgencyModel.generated.js', exportName: 'URGENCY_MODEL_JSON' },
  );
}

const [modelName] = process.argv.slice(2);
switch (modelName) {
  case undefined:
    buildAreaModel();
    buildUrgencyModel();
    break;
  case 'area':
    buildAreaModel();
    break;
  case 'urgency':
    buildUrgencyModel();
    break;
  default:
    console.error(
      `Expected model=area or model=urgency, got model=${modelName}.`,
    );
    process.exitCode = 2;
}
