import { execFileSync } from 'node:child_process';

import { AREAS } from '../src/config/areas.js';
import { createEvidenceCollector } from '../src/features/triage/classifier/areaClassifier.js';
import { classifyIssue } from '../src/features/triage/classifier/classifyIssue.js';
import { deserializeEmbedding } from '../src/features/triage/classifier/embedding/serialization.js';
import { MODEL } from '../src/features/triage/classifier/model.generated.js';
import { countValues } from '../src/features/triage/classifier/vectors.js';
import { LANGUAGE_CODES, readEvaluationSet } from './datasets.mjs';
import {
  formatRate,
  printTable,
  summarizeAccuracy,
  summarizeLanguage,
} from './metrics.mjs';

// The instant for which the evaluation set's urgency labels hold.
const NOW = new Date('2027-02-01T10:00:00+03:00');

const collectEvidence = createEvidenceCollector(
  deserializeEmbedding(MODEL.embedding),
);
const casesByLanguage = Object.fromEntries(
  LANGUAGE_CODES.map(language => [
    language,
    readEvaluationSet(language).map(item => ({
      ...item,
      evidence: collectEvidence(item.text),
      result: classifyIssue(item.text, { now: NOW }),
    })),
  ]),
);

function summarizeUrgency(cases) {
  const highCases = cases.filter(({ urgency }) => urgency === 'high');
  const isRatedHigh = ({ result }) => result.urgency === 'high';
  const foundCount = highCases.filter(isRatedHigh).length;
  return {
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
printTable('Urgency', LANGUAGE_CODES, language =>
  summarizeUrgency(casesByLanguage[language]),
);
execFileSync(
  process.execPath,
  [...process.execArgv, '--jitless', 'benchmarks/classification.mjs'],
  { stdio: 'inherit' },
);
