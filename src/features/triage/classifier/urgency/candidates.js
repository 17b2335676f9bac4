import { isPast } from './deadlineCues.js';
import {
  areOverlapping,
  getSurroundingText,
  splitClauses,
  splitPassages,
} from './sentences.js';

/** What the urgency model recognizes, in the order of its outputs. */
export const SIGNAL_KINDS = ['urgent', 'notice', 'deadline'];

/**
 * A part of a text that the model may accept as a signal.
 *
 * @typedef {object} Candidate
 * @property {'urgent' | 'notice' | 'deadline'} kind `urgent` is detention, danger or a short-limit document.
 * @property {'high' | 'medium'} urgency The level that it would set.
 * @property {import('./sentences.js').Mention} mention The words to quote.
 * @property {string} context The normalized words that the model reads.
 */

const DEADLINE_CONTEXT_WORD_COUNT = 7;
// Stands for every time expression, so that the model learns from the words around it.
const TIME_PLACEHOLDER = ' xtime ';

function listDeadlineCandidates(deadlines) {
  return deadlines
    .filter(({ mention }) => !isPast(mention))
    .map(({ urgency, mention }) => ({
      kind: 'deadline',
      urgency,
      mention,
      context: getSurroundingText(
        { ...mention, text: TIME_PLACEHOLDER },
        DEADLINE_CONTEXT_WORD_COUNT,
      ),
    }));
}

function createEventCandidate(kind, mention) {
  const urgency = kind === 'urgent' ? 'high' : 'medium';
  return { kind, urgency, mention, context: mention.text };
}

/**
 * The rules judge a negation better than the model does. So a passage with an event that they dismissed is no notice,
 * and only its other clauses can be urgent.
 */
function listPassageCandidates(sentences, events) {
  const dismissedEvents = events.filter(({ isConfirmed }) => !isConfirmed);
  const isDismissed = part =>
    dismissedEvents.some(({ mention }) => areOverlapping(mention, part));

  return sentences.flatMap(splitPassages).flatMap(passage =>
    isDismissed(passage)
      ? splitClauses(passage)
          .filter(clause => !isDismissed(clause))
          .map(clause => createEventCandidate('urgent', clause))
      : ['urgent', 'notice'].map(kind => createEventCandidate(kind, passage)),
  );
}

/**
 * Takes the result of `applyRules`.
 *
 * @returns {Candidate[]}
 */
export function listCandidates({ sentences, deadlines, events }) {
  return [
    ...listDeadlineCandidates(deadlines),
    ...listPassageCandidates(sentences, events),
  ];
}
