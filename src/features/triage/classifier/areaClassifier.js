import { AREAS } from '../../../config/areas.js';
import {
  computeProbabilities,
  listCalibrationFeatures,
} from './calibration.js';
import { computeLogits, isKnownWord } from './embedding/embeddingModel.js';
import { createKeywordScorer } from './keywords/keywordScorer.js';
import { LABELS, OFF_TOPIC } from './labels.js';
import { tokenizeText } from './tokenize.js';

const MIN_CONFIDENCE = 0.4;
export const MAX_ALTERNATIVE_COUNT = 2;
const MIN_ALTERNATIVE_PROBABILITY = 0.002;
const MIN_ALTERNATIVE_KEYWORD_SCORE = 1;

/** Creates a function that returns the `Evidence` in a text. */
export function createEvidenceCollector({ embedding, lexiconIndexes }) {
  const scoreKeywords = createKeywordScorer(lexiconIndexes, word =>
    isKnownWord(embedding, word),
  );
  return function collectEvidence(text) {
    const words = tokenizeText(text);
    return {
      embeddingLogits: computeLogits(embedding, words),
      keywordScores: scoreKeywords(words),
      distinctWordCount: new Set(words).size,
    };
  };
}

/**
 * Returns the probability of the top area, given that the text is off topic or belongs to one of the areas that
 * the user would see. Leaving out the others keeps a long story that touches many areas above `MIN_CONFIDENCE`.
 */
function computeConfidence(candidates, offTopicProbability) {
  const totalProbability = candidates
    .slice(0, 1 + MAX_ALTERNATIVE_COUNT)
    .reduce((sum, { probability }) => sum + probability, offTopicProbability);
  return candidates[0].probability / totalProbability;
}

/** Turns `Evidence` into `{ area, altAreas, confidence }`. */
export function decideArea(evidence, coefficients) {
  const probabilities = computeProbabilities(
    listCalibrationFeatures(evidence),
    coefficients,
  );
  const candidates = AREAS.map((area, index) => ({
    area,
    probability: probabilities[index],
    keywordScore: evidence.keywordScores[index],
  })).sort((a, b) => b.probability - a.probability);

  const confidence = computeConfidence(
    candidates,
    probabilities[LABELS.indexOf(OFF_TOPIC)],
  );
  const area = confidence >= MIN_CONFIDENCE ? candidates[0].area : null;
  const altAreas = candidates
    .filter(
      candidate =>
        candidate.area !== area &&
        (candidate.keywordScore >= MIN_ALTERNATIVE_KEYWORD_SCORE ||
          (area !== null &&
            candidate.probability >= MIN_ALTERNATIVE_PROBABILITY)),
    )
    .slice(0, MAX_ALTERNATIVE_COUNT)
    .map(candidate => candidate.area);

  return { area, altAreas, confidence };
}
