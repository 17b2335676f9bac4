import { readFileSync } from 'node:fs';

import { AREAS } from '../src/config/areas.js';
import { LANGUAGES } from '../src/features/triage/classifier/keywords/keywordScorer.js';
import { parseTerms } from '../src/features/triage/classifier/keywords/lexiconIndex.js';
import { LABELS } from '../src/features/triage/classifier/labels.js';
import { tokenizeText } from '../src/features/triage/classifier/tokenize.js';

export const LANGUAGE_CODES = Object.keys(LANGUAGES);

/** `filePath` is relative to the repository root, where npm runs its scripts. */
function readLines(filePath) {
  return readFileSync(filePath, 'utf8').split(/\r?\n/).filter(Boolean);
}

function readCorpusFile(language, label) {
  const examples = [];
  let situationIndex = -1;
  for (const line of readLines(`training/corpus/${language}/${label}.txt`)) {
    if (line.startsWith('#')) {
      situationIndex += 1;
    } else {
      const words = tokenizeText(line);
      examples.push({ text: line, words, language, label, situationIndex });
    }
  }
  return examples;
}

export function readCorpus() {
  return LANGUAGE_CODES.flatMap(language =>
    LABELS.flatMap(label => readCorpusFile(language, label)),
  );
}

/** Returns each decisive or strong term as an example, which teaches the embedding words that the corpus lacks. */
export function listLexiconExamples() {
  return LANGUAGE_CODES.flatMap(language =>
    AREAS.flatMap(label => {
      const { decisive, strong } = LANGUAGES[language].lexicon[label];
      return [decisive, strong]
        .flatMap(parseTerms)
        .map(term => ({ words: tokenizeText(term), language, label }));
    }),
  );
}

/** @returns {{ text: string, area: string | null, acceptableAreas: string[], urgency: string }[]} */
export function readEvaluationSet(language) {
  return readLines(`training/evaluation/${language}.jsonl`).map(line =>
    JSON.parse(line),
  );
}
