import {
  computeProbabilities,
  listCalibrationFeatures,
} from '../src/features/triage/classifier/calibration.js';
import { LABELS } from '../src/features/triage/classifier/labels.js';
import { addScaledVector } from '../src/features/triage/classifier/vectors.js';

const EPOCH_COUNT = 60;
const LEARNING_RATE = 0.02;

/** Fits the calibration coefficients to `examples`, each `{ evidence, label }`, by maximum likelihood. */
export function fitCalibration(examples, random) {
  const samples = examples.map(({ evidence, label }) => ({
    featuresByLabel: listCalibrationFeatures(evidence),
    label,
  }));
  const coefficients = samples[0].featuresByLabel[0].map(() => 0);

  for (let epoch = 0; epoch < EPOCH_COUNT; epoch += 1) {
    const stepSize = LEARNING_RATE * (1 - epoch / EPOCH_COUNT);
    for (const { featuresByLabel, label } of random.shuffleItems(samples)) {
      const probabilities = computeProbabilities(featuresByLabel, coefficients);
      featuresByLabel.forEach((features, labelIndex) => {
        const target = LABELS[labelIndex] === label ? 1 : 0;
        const error = target - probabilities[labelIndex];
        addScaledVector(coefficients, features, error * stepSize);
      });
    }
  }
  return coefficients;
}
