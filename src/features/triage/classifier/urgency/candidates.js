import { isPast } from './deadlineCues.js';
import {
  areOverlapping,
  getSurroundingText,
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

/** Omits a passage whose event the rules dismissed: they judge a negation better than the model does. */
function listPassageCandidates(sentences, events) {
  const dismissedEvents = events.filter(({ isConfirmed }) => !isConfirmed);
  return sentences
    .flatMap(splitPassages)
    .filter(
      passage =>
        !dismissedEvents.some(({ mention }) =>
          areOverlapping(mention, passage),
        ),
    )
    .flatMap(mention => [
      { kind: 'urgent', urgency: 'high', mention, context: mention.text },
      { kind: 'notice', urgency: 'medium', mention, context: mention.text },
    ]);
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
