import { createEvidenceCollector, decideArea } from './areaClassifier.js';
import { AREA_MODEL_JSON } from './areaModel.generated.js';
import { deserializeEmbedding } from './embedding/serialization.js';
import { assessUrgency } from './urgency/assessUrgency.js';

// Created on first use, so that the app starts without parsing the model.
let classifyArea = null;

function createAreaClassifier() {
  const { coefficients, embedding, lexiconIndexes } =
    JSON.parse(AREA_MODEL_JSON);
  const collectEvidence = createEvidenceCollector({
    embedding: deserializeEmbedding(embedding),
    lexiconIndexes,
  });
  return text => decideArea(collectEvidence(text), coefficients);
}

/**
 * Sorts a description into a legal area and an urgency level, on the device.
 *
 * @param {string} text
 * @param {{ now?: Date | number }} [options] `now` anchors dates such as "by Friday".
 * @returns {{ area: string | null, altAreas: string[], confidence: number, urgency: 'low' | 'medium' | 'high' }}
 *   `area` is null when the calibrated `confidence` in the most likely area is below 0.4.
 */
export function classifyIssue(text, { now = Date.now() } = {}) {
  classifyArea ??= createAreaClassifier();
  return {
    ...classifyArea(text),
    urgency: assessUrgency(text, { now }).urgency,
  };
}
