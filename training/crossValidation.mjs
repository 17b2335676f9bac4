import { createEvidenceCollector } from '../src/features/triage/classifier/areaClassifier.js';
import { trainEmbedding } from './trainEmbedding.mjs';

const FOLD_COUNT = 4;

/** Splits by situation, so that no validation text has a close paraphrase among the training texts. */
export function splitFolds(examples) {
  return Array.from({ length: FOLD_COUNT }, (_value, foldIndex) => {
    const isHeldOut = ({ situationIndex }) =>
      situationIndex % FOLD_COUNT === foldIndex;
    return {
      trainingExamples: examples.filter(example => !isHeldOut(example)),
      validationExamples: examples.filter(isHeldOut),
    };
  });
}

/** Returns each corpus example with the `evidence` of a model that was not trained on its situation. */
export function collectOutOfFoldEvidence(
  { corpusExamples, lexiconExamples, lexiconIndexes },
  random,
) {
  return splitFolds(corpusExamples).flatMap(
    ({ trainingExamples, validationExamples }) => {
      const collectEvidence = createEvidenceCollector({
        embedding: trainEmbedding(
          { corpusExamples: trainingExamples, lexiconExamples },
          random,
        ),
        lexiconIndexes,
      });
      return validationExamples.map(example => ({
        ...example,
        evidence: collectEvidence(example.text),
      }));
    },
  );
}
