import { deserializeEmbedding } from '../embedding/serialization.js';
import { URGENCY_MODEL_JSON } from '../urgencyModel.generated.js';
import { listCandidates } from './candidates.js';
import { createCandidateScorer } from './candidateScorer.js';
import { joinSentences } from './sentences.js';

// The logit that a candidate needs, set on the development set. It rises with the length of the text, because
// each further passage is another chance of a false match. A missed High costs most, so `urgent` rises slowly.
const THRESHOLDS_BY_KIND = {
  urgent: { minLogit: -0.75, lengthFactor: 0.5 },
  notice: { minLogit: 0, lengthFactor: 2.25 },
  deadline: { minLogit: -0.5, lengthFactor: 0 },
};
const REFERENCE_TEXT_LENGTH = 100;

// Created on first use, so that the app starts without decoding the model.
let model = null;

function getThreshold(kind, textLength) {
  const { minLogit, lengthFactor } = THRESHOLDS_BY_KIND[kind];
  return (
    minLogit + lengthFactor * Math.log1p(textLength / REFERENCE_TEXT_LENGTH)
  );
}

/** Returns `{ urgency, mention }` for each signal that the trained model finds, by descending logit. Takes the result of `applyRules`. */
export function findModelSignals(ruleResult) {
  model ??= deserializeEmbedding(JSON.parse(URGENCY_MODEL_JSON));
  const text = joinSentences(ruleResult.sentences);
  const scoreCandidate = createCandidateScorer(model, text);
  return listCandidates(ruleResult)
    .map(candidate => ({ ...candidate, logit: scoreCandidate(candidate) }))
    .filter(({ kind, logit }) => logit >= getThreshold(kind, text.length))
    .sort((a, b) => b.logit - a.logit);
}
