import { applyRules } from './findings.js';
import { findModelSignals } from './modelSignals.js';
import { quoteMention } from './sentences.js';

/**
 * Every signal of the rules counts. The trained model adds the wordings that they do not list.
 *
 * @param {string} text
 * @param {{ now: Date | number | string }} options Relative dates count from the day in Türkiye at `now`.
 * @returns {{ urgency: 'low' | 'medium' | 'high', quote: string | null }} `quote` holds the words of `text`
 *   that raised the urgency.
 */
export function assessUrgency(text, { now }) {
  const ruleResult = applyRules(text, now);
  const findings = [...ruleResult.deadlines, ...ruleResult.events];
  const signals = [
    ...findings.filter(({ isConfirmed }) => isConfirmed),
    ...findModelSignals(ruleResult),
  ];
  const signal =
    signals.find(({ urgency }) => urgency === 'high') ?? signals[0];

  return signal
    ? { urgency: signal.urgency, quote: quoteMention(signal.mention) }
    : { urgency: 'low', quote: null };
}
