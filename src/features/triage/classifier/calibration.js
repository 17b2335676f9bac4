import { LABELS, OFF_TOPIC } from './labels.js';
import { computeDotProduct, computeSoftmax } from './vectors.js';

/**
 * What the two scorers found in a text.
 *
 * @typedef {object} Evidence
 * @property {number[]} embeddingLogits One per label.
 * @property {number[]} keywordScores One per area.
 * @property {number} distinctWordCount
 */

/** Returns, for each label, the values that the calibration coefficients multiply. */
export function listCalibrationFeatures({
  embeddingLogits,
  keywordScores,
  distinctWordCount,
}) {
  const keywordTotal = keywordScores.reduce((sum, score) => sum + score);
  return LABELS.map((label, index) => {
    const keywordScore = keywordScores[index] ?? 0;
    const offTopicIndicator = label === OFF_TOPIC ? 1 : 0;
    return [
      embeddingLogits[index],
      Math.sqrt(keywordScore),
      keywordScore / (keywordTotal + 1),
      offTopicIndicator,
      offTopicIndicator * Math.log1p(distinctWordCount),
    ];
  });
}

/** Returns the probability of each label. */
export function computeProbabilities(featuresByLabel, coefficients) {
  return computeSoftmax(
    featuresByLabel.map(features => computeDotProduct(features, coefficients)),
  );
}
