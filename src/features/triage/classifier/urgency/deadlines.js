import { DATE_RULES } from './dateRules.js';
import { DURATION_RULE } from './durationRule.js';
import { RELATIVE_DAY_RULES } from './relativeDayRules.js';
import {
  areOverlapping,
  findMentions,
  getSurroundingText,
} from './sentences.js';

/**
 * @typedef {object} TimeRule
 * @property {RegExp} pattern
 * @property {(groups: string[], today: object) => number} countDays Days from today; NaN when there is no date.
 * @property {(mention: import('./sentences.js').Mention) => boolean} isDeadline
 * @property {(mention: import('./sentences.js').Mention) => boolean} [startsAtNotice] Whether the period runs
 *   from the day on which a notice arrived.
 */

// Where two matches overlap, the earlier rule wins.
const TIME_RULES = [...DATE_RULES, DURATION_RULE, ...RELATIVE_DAY_RULES];

const HIGH_URGENCY_MAX_DAYS = 7;
const MEDIUM_URGENCY_MAX_DAYS = 30;
const NOTICE_ARRIVAL =
  /\b(?:received|served|notified|dated|notice|letter|papers|teblig|ihtar|ihbarname|yazi|kagit)/;
const ARRIVAL_CONTEXT_WORD_COUNT = 6;

function findTimeExpressions(sentence, today) {
  const expressions = [];
  for (const rule of TIME_RULES) {
    const newExpressions = findMentions(sentence, rule.pattern)
      .filter(
        mention =>
          !expressions.some(other => areOverlapping(other.mention, mention)),
      )
      .map(mention => ({
        rule,
        mention,
        dayCount: rule.countDays(mention.groups, today),
      }));
    expressions.push(...newExpressions);
  }
  return expressions;
}

/** Returns how many days ago the latest notice arrived, or 0 when the text does not say. */
function countDaysSinceNotice(expressions) {
  const dayCounts = expressions
    .filter(
      ({ dayCount, mention }) =>
        dayCount < 0 &&
        NOTICE_ARRIVAL.test(
          getSurroundingText(mention, ARRIVAL_CONTEXT_WORD_COUNT),
        ),
    )
    .map(({ dayCount }) => -dayCount);
  return dayCounts.length > 0 ? Math.min(...dayCounts) : 0;
}

function countDaysLeft({ rule, mention, dayCount }, daysSinceNotice) {
  const isRunning =
    rule.startsAtNotice?.(mention) && daysSinceNotice <= dayCount;
  return isRunning ? dayCount - daysSinceNotice : dayCount;
}

/** @returns {import('./findings.js').Finding[]} Each time expression that may point into the next 30 days. */
export function findDeadlines(sentences, today) {
  const expressions = sentences.flatMap(sentence =>
    findTimeExpressions(sentence, today),
  );
  const daysSinceNotice = countDaysSinceNotice(expressions);

  return expressions
    .map(expression => ({
      ...expression,
      daysLeft: countDaysLeft(expression, daysSinceNotice),
    }))
    .filter(
      ({ daysLeft }) => daysLeft >= 0 && daysLeft <= MEDIUM_URGENCY_MAX_DAYS,
    )
    .map(({ rule, mention, daysLeft }) => ({
      urgency: daysLeft <= HIGH_URGENCY_MAX_DAYS ? 'high' : 'medium',
      mention,
      isConfirmed: rule.isDeadline(mention),
    }));
}
