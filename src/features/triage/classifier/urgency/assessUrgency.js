import { getCalendarDay } from './calendar.js';
import { findDeadlineSignals } from './deadlines.js';
import { findEventSignals } from './events.js';
import { quoteMention, splitSentences } from './sentences.js';

/**
 * @param {string} text
 * @param {{ now: Date | number | string }} options Relative dates count from the day in Türkiye at `now`.
 * @returns {{ urgency: 'low' | 'medium' | 'high', quote: string | null }} `quote` holds the words of `text`
 *   that raised the urgency.
 */
export function assessUrgency(text, { now }) {
  const today = getCalendarDay(now);
  const sentences = splitSentences(text);
  const signals = [
    ...findDeadlineSignals(sentences, today),
    ...findEventSignals(sentences, today),
  ];
  const signal =
    signals.find(({ urgency }) => urgency === 'high') ?? signals[0];

  return signal
    ? { urgency: signal.urgency, quote: quoteMention(signal.mention) }
    : { urgency: 'low', quote: null };
}
