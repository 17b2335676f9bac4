import { createEvidenceCollector, decideArea } from './areaClassifier.js';
import { AREA_MODEL } from './areaModel.generated.js';
import { deserializeEmbedding } from './embedding/serialization.js';
import { assessUrgency } from './urgency/assessUrgency.js';

// Created on first use, so that the app starts without indexing the model.
let collectEvidence = null;

/**
 * Sorts a description into a legal area and an urgency level, on the device.
 *
 * @param {string} text
 * @param {{ now?: Date | number }} [options] `now` anchors dates such as "by Friday".
 * @returns {{ area: string | null, altAreas: string[], confidence: number, urgency: 'low' | 'medium' | 'high' }}
 *   `area` is null when the calibrated `confidence` in the most likely area is below 0.4.
 */
export function classifyIssue(text, { now = Date.now() } = {}) {
  collectEvidence ??= createEvidenceCollector({
    embedding: deserializeEmbedding(AREA_MODEL.embedding),
    lexiconIndexes: AREA_MODEL.lexiconIndexes,
  });
  return {
    ...decideArea(collectEvidence(text), AREA_MODEL.coefficients),
    urgency: assessUrgency(text, { now }).urgency,
  };
}
