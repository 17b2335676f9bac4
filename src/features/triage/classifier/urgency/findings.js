import { getCalendarDay } from './calendar.js';
import { findDeadlines } from './deadlines.js';
import { findEvents } from './events.js';
import { splitSentences } from './sentences.js';

/**
 * An event or a time expression that the rules found.
 *
 * @typedef {object} Finding
 * @property {'high' | 'medium'} urgency The level that it sets if it counts.
 * @property {import('./sentences.js').Mention} mention
 * @property {boolean} isConfirmed False for a negated, hypothetical, old or concluded event, and for a time with no deadline cue.
 */

/** Applies the regular expressions and the date extraction to `text`. */
export function applyRules(text, now) {
  const today = getCalendarDay(now);
  const sentences = splitSentences(text);
  return {
    sentences,
    deadlines: findDeadlines(sentences, today),
    events: findEvents(sentences, today),
  };
}
