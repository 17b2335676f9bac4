import {
  listCandidates,
  SIGNAL_KINDS,
} from '../src/features/triage/classifier/urgency/candidates.js';
import { weighContextTokens } from '../src/features/triage/classifier/urgency/candidateScorer.js';
import { applyRules } from '../src/features/triage/classifier/urgency/findings.js';
import {
  joinSentences,
  splitSentences,
} from '../src/features/triage/classifier/urgency/sentences.js';
import { LABELLING_TIME } from './datasets.mjs';

/**
 * One text, with its label for one signal kind.
 *
 * @typedef {object} UrgencySample
 * @property {number} kindIndex
 * @property {boolean} isPositive
 * @property {object[][]} featureLists The weighted tokens of the whole text, then those of each candidate.
 */

function createSamples(text, signalLabels) {
  const ruleResult = applyRules(text, LABELLING_TIME);
  const textTokens = weighContextTokens(joinSentences(ruleResult.sentences));
  const candidates = listCandidates(ruleResult);
  return Object.entries(signalLabels).flatMap(([kind, isPositive]) => {
    const candidateTokens = candidates
      .filter(candidate => candidate.kind === kind)
      .map(({ context }) => weighContextTokens(context));
    if (candidateTokens.length === 0) {
      return [];
    }
    return {
      kindIndex: SIGNAL_KINDS.indexOf(kind),
      isPositive,
      featureLists: [textTokens, ...candidateTokens],
    };
  });
}

/**
 * A label that is false for a text is false for each of its sentences, which become ordinary short texts to learn from.
 *
 * @returns {UrgencySample[]}
 */
export function listUrgencySamples({ text, signalLabels }) {
  const sentences = splitSentences(text);
  const negativeLabels = Object.fromEntries(
    Object.entries(signalLabels).filter(([, isPositive]) => !isPositive),
  );
  const sentenceSamples =
    sentences.length > 1
      ? sentences.flatMap(({ original }) =>
          createSamples(original, negativeLabels),
        )
      : [];
  return [...createSamples(text, signalLabels), ...sentenceSamples];
}
