import { readFileSync } from 'node:fs';

import { AREAS } from '../src/config/areas.js';
import { LABELS } from '../src/features/triage/classifier/labels.js';
import { tokenizeText } from '../src/features/triage/classifier/tokenize.js';
import { SIGNAL_KINDS } from '../src/features/triage/classifier/urgency/candidates.js';
import { LEXICONS, parseTerms } from './lexicons.mjs';

export const LANGUAGE_CODES = Object.keys(LEXICONS);
/** The instant for which the urgency labels hold. */
export const LABELLING_TIME = new Date('2027-02-01T10:00:00+03:00');

// An omitted kind is unknown: a text about an arrest may or may not mention a deadline too.
const SIGNAL_LABELS_BY_FILE = {
  danger: { urgent: true },
  detention: { urgent: true },
  short_limit_document: { urgent: true },
  notice: { urgent: false, notice: true, deadline: false },
  deadline: { urgent: false, deadline: true },
  none: { urgent: false, notice: false, deadline: false },
};
const TAGGED_LINE = /^(?:\[(?<tags>[a-z ]+)\] )?(?<text>.*)/;

/** `filePath` is relative to the repository root, where npm runs its scripts. */
function readLines(filePath) {
  return readFileSync(filePath, 'utf8').split(/\r?\n/).filter(Boolean);
}

/** Returns `{ line, situationIndex }` for each line under a `#` heading. */
function readSituations(filePath) {
  const items = [];
  let situationIndex = -1;
  for (const line of readLines(filePath)) {
    if (line.startsWith('#')) {
      situationIndex += 1;
    } else {
      items.push({ line, situationIndex });
    }
  }
  return items;
}

function readJsonLines(filePath) {
  return readLines(filePath).map(line => JSON.parse(line));
}

function parseAreaLine(line) {
  const { tags = '', text } = line.match(TAGGED_LINE).groups;
  return {
    text,
    words: tokenizeText(text),
    signalLabels: Object.fromEntries(
      SIGNAL_KINDS.map(kind => [kind, tags.includes(kind)]),
    ),
  };
}

/** Returns the texts that have an area `label`. Their `signalLabels` train the urgency model too. */
export function readAreaCorpus() {
  return LANGUAGE_CODES.flatMap(language =>
    LABELS.flatMap(label =>
      readSituations(`training/corpus/area/${language}/${label}.txt`).map(
        ({ line, situationIndex }) => ({
          ...parseAreaLine(line),
          language,
          label,
          situationIndex,
        }),
      ),
    ),
  );
}

/** @returns {{ text: string, signalLabels: Record<string, boolean> }[]} */
export function readUrgencyCorpus() {
  return LANGUAGE_CODES.flatMap(language =>
    Object.entries(SIGNAL_LABELS_BY_FILE).flatMap(([name, signalLabels]) =>
      readSituations(`training/corpus/urgency/${language}/${name}.txt`).map(
        ({ line }) => ({ text: line, signalLabels }),
      ),
    ),
  );
}

/** Returns each decisive or strong term as an example, which teaches the embedding words that the corpus lacks. */
export function listLexiconExamples() {
  return LANGUAGE_CODES.flatMap(language =>
    AREAS.flatMap(label => {
      const { decisive, strong } = LEXICONS[language][label];
      return [decisive, strong]
        .flatMap(parseTerms)
        .map(term => ({ words: tokenizeText(term), language, label }));
    }),
  );
}

/** @returns {{ text: string, area: string | null, acceptableAreas: string[], urgency: string }[]} */
export function readAreaEvaluationSet(language) {
  return readJsonLines(`training/evaluation/area/${language}.jsonl`);
}

/** @returns {{ text: string, urgency: string }[]} */
export function readUrgencyEvaluationSet(language) {
  return readJsonLines(`training/evaluation/urgency/${language}.jsonl`);
}

/** Like the evaluation set, but for tuning: its errors may be read. */
export function readUrgencyDevelopmentSet(language) {
  return readJsonLines(`training/development/${language}.jsonl`);
}
