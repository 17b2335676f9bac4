import { execFileSync } from 'node:child_process';

import { printTableHeader } from '../benchmarks/timing.mjs';
import { AREAS } from '../src/config/areas.js';
import { createEvidenceCollector } from '../src/features/triage/classifier/areaClassifier.js';
import { AREA_MODEL_JSON } from '../src/features/triage/classifier/areaModel.generated.js';
import { classifyIssue } from '../src/features/triage/classifier/classifyIssue.js';
import { deserializeEmbedding } from '../src/features/triage/classifier/embedding/serialization.js';
import { countValues } from '../src/features/triage/classifier/vectors.js';
import {
  LABELLING_TIME,
  LANGUAGE_CODES,
  readAreaEvaluationSet,
  readUrgencyDevelopmentSet,
  readUrgencyEvaluationSet,
} from './datasets.mjs';
import {
  formatRate,
  printTable,
  summarizeAccuracy,
  summarizeLanguage,
} from './metrics.mjs';

const { embedding, lexiconIndexes } = JSON.parse(AREA_MODEL_JSON);
const collectEvidence = createEvidenceCollector({
  embedding: deserializeEmbedding(embedding),
  lexiconIndexes,
});
const casesByLanguage = Object.fromEntries(
  LANGUAGE_CODES.map(language => [
    language,
    readAreaEvaluationSet(language).map(item => ({
      ...item,
      evidence: collectEvidence(item.text),
      result: classifyIssue(item.text, { now: LABELLING_TIME }),
    })),
  ]),
);

function summarizeUrgency(items) {
  const cases = items.map(item => ({
    ...item,
    result: classifyIssue(item.text, { now: LABELLING_TIME }),
  }));
  const highCases = cases.filter(({ urgency }) => urgency === 'high');
  const isRatedHigh = ({ result }) => result.urgency === 'high';
  const foundCount = highCases.filter(isRatedHigh).length;
  return {
    texts: cases.length,
    right: formatRate(cases, item => item.result.urgency === item.urgency),
    'high texts': highCases.length,
    'high missed': highCases.length - foundCount,
    'wrongly high': cases.filter(isRatedHigh).length - foundCount,
  };
}

function printConfusions(language) {
  const counts = countValues(
    casesByLanguage[language]
      .filter(
        ({ area, acceptableAreas, result }) =>
          result.area !== area && !acceptableAreas.includes(result.area),
      )
      .map(
        ({ area, result }) =>
          `${area ?? 'off topic'} -> ${result.area ?? 'undecided'}`,
      ),
  );
  const confusions = [...counts.keys()].sort(
    (a, b) => counts.get(b) - counts.get(a),
  );
  printTable(`Confusions, ${language}`, confusions, confusion => ({
    texts: counts.get(confusion),
  }));
}

for (const language of LANGUAGE_CODES) {
  printTable(`Top area acceptable, ${language}`, AREAS, area =>
    summarizeAccuracy(
      casesByLanguage[language].filter(item => item.area === area),
    ),
  );
  printConfusions(language);
}
printTable('Top area acceptable', LANGUAGE_CODES, language =>
  summarizeLanguage(casesByLanguage[language]),
);
for (const [setName, readSet] of [
  ['urgency evaluation set', readUrgencyEvaluationSet],
  ['area evaluation set', readAreaEvaluationSet],
  ['development set', readUrgencyDevelopmentSet],
]) {
  printTable(`Urgency, ${setName}`, LANGUAGE_CODES, language =>
    summarizeUrgency(readSet(language)),
  );
}
printTableHeader();
execFileSync(
  process.execPath,
  [...process.execArgv, '--jitless', 'benchmarks/classification.mjs'],
  { stdio: 'inherit' },
);
