import { createEvidenceCollector, decideArea } from './areaClassifier.js';
import { deserializeEmbedding } from './embedding/serialization.js';
import { MODEL } from './model.generated.js';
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
  collectEvidence ??= createEvidenceCollector(
    deserializeEmbedding(MODEL.embedding),
  );
  return {
    ...decideArea(collectEvidence(text), MODEL.coefficients),
    urgency: assessUrgency(text, { now }).urgency,
  };
}
