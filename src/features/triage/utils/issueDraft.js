import { MAX_ALTERNATIVE_COUNT } from '../classifier/areaClassifier';
import { classifyIssue } from '../classifier/classifyIssue';

/** @returns {import('../api/issueDraftStorage').IssueDraft} */
export function createIssueDraft({ id, text, now }) {
  const { area, altAreas, urgency } = classifyIssue(text, { now });
  return {
    id,
    text: text.trim(),
    area,
    suggestedArea: area,
    altAreas,
    urgency,
    createdAt: new Date(now).toISOString(),
  };
}

/** Returns the classifier's areas other than the current one, so that a manual choice can be undone. */
export function listAlternativeAreas({ area, suggestedArea, altAreas }) {
  return [suggestedArea, ...altAreas]
    .filter(candidate => candidate !== null && candidate !== area)
    .slice(0, MAX_ALTERNATIVE_COUNT);
}
