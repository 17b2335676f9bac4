import { countDaysUntil, DAYS_PER_WEEK } from './calendar.js';
import {
  hasCue,
  hasNearbyTimeLimit,
  isDemandedDate,
  isLimit,
  isPendingDate,
  isProceedingDate,
} from './deadlineCues.js';
import { compilePattern } from './patterns.js';

const WEEKDAY_NAMES = [
  'monday|pazartesi',
  'tuesday|tues|sali',
  'wednesday|wensday|weds|carsamba',
  'thursday|thurs|persembe',
  'friday|fri|cuma',
  'saturday|cumartesi',
  'sunday|pazar',
];
const WEEKDAY = `(${WEEKDAY_NAMES.join('|')})(?:y?[aeiu]|ki|(?<=day)s(?= (?:hearing|trial|court|eviction|deadline|sitting|auction|mediation|the day))|d[ae]n(?= (?:once|evvel|sonra)))?\\b`;
const NEXT_WEEK =
  '(?:(?:next|coming) weeks?|haftaya|(?:gelecek|onumuzdeki) hafta(?:ya|nin|ki)?|hafta basina)';

function parseWeekday(name) {
  return WEEKDAY_NAMES.findIndex(names => names.split('|').includes(name));
}

function countDaysUntilWeekday(name, today) {
  return (parseWeekday(name) - today.weekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}

function countDaysUntilNextWeek(today) {
  return DAYS_PER_WEEK - today.weekday;
}

/** For an expression that can only mean the future. */
function isLimitOrCued(mention) {
  return isLimit(mention) || hasCue(mention);
}

/**
 * A vague expression counts as its earliest day, so that no close deadline is missed.
 *
 * @type {import('./deadlines.js').TimeRule[]}
 */
export const RELATIVE_DAY_RULES = [
  {
    // Routines: "Monday to Friday", "her cuma", "cumartesi günleri".
    pattern: compilePattern`\b(?:${WEEKDAY_NAMES.join('|')})(?: to | through | thru | ?- ?|d[ae]n )${WEEKDAY}|\bher (?!\w+day)${WEEKDAY}|\b${WEEKDAY} gunleri`,
    countDays: () => NaN,
    isDeadline: () => false,
  },
  {
    pattern: compilePattern`\b${NEXT_WEEK} (?:on )?${WEEKDAY}|\b${WEEKDAY} (?:of )?next week`,
    countDays: ([nameAfter, nameBefore], today) =>
      countDaysUntilNextWeek(today) + parseWeekday(nameAfter ?? nameBefore),
    isDeadline: isLimitOrCued,
  },
  {
    pattern: compilePattern`\b(?:(?:this coming|this|next|bu|onumuzdeki|gelecek) )?${WEEKDAY}`,
    countDays: ([name], today) => countDaysUntilWeekday(name, today),
    isDeadline: isPendingDate,
  },
  {
    // Without a preposition or a time, "wed" is the normalized "we'd".
    pattern: /\bwed\b(?:(?<=\b(?:on|by|this|coming|until) wed)|(?= \d))/g,
    countDays: (_groups, today) => countDaysUntilWeekday('wednesday', today),
    isDeadline: isPendingDate,
  },
  {
    pattern:
      /\b(?:day after (?:tomorrow|next)|obur(?:su)? ?gun\w*|yarindan sonra)\b/g,
    countDays: () => 2,
    isDeadline: isLimitOrCued,
  },
  {
    pattern:
      /\b(?:tom+or+ows?|tmrw?|yarin(?:a|ki|dan|mis)?(?! (?:bir|obur) ?gun))\b/g,
    countDays: () => 1,
    isDeadline: isLimitOrCued,
  },
  {
    pattern:
      /\b(?:(?<!days from )todays?|tonight|midnight|(?:only )?hours away|this (?:afternoon|evening)|end of (?:the )?day|eod|(?<=by )(?:noon|morning|\d\d? ?pm(?! (?:on|every)\b))|(?<!sabahtan )(?:ogle(?:ne?|ye)|saat \w+[ae])(?= kadar)|ogleden (?:once|sonra)|birazdan|saatler(?= kaldi)|close of business|mesai (?:bitimine|bitmeden)|bu ?gun(?:mus|ku|e)?|bu (?:aksam|gece)\w*|aksama(?<!sabahtan aksama))\b/g,
    countDays: () => 0,
    isDeadline: isDemandedDate,
  },
  {
    pattern:
      /\b(?:(?:in|until|for) the (?:morning|am)|sabah(?:a|ki)?|any (?:day|minute|moment)|her an)\b/g,
    countDays: () => 1,
    isDeadline: isProceedingDate,
  },
  {
    // A time limit that is ending, or that has just ended.
    pattern:
      /\b(?:about to (?:run out|expire|end|pass)|(?:almost|nearly) (?:up|over|expired)|running out|(?:was|passed|expired|ended) yesterday|(?:dolmak|bitmek|gecmek) uzere|dun (?:doldu|bitti)|son (?:gunu?m|gunundeyi[mz]|haftasindayi[mz])|az kaldi)\b/g,
    countDays: () => 0,
    isDeadline: hasNearbyTimeLimit,
  },
  {
    // An order to leave at once.
    pattern:
      /\b(?:(?:get out|move out|vacate) (?:immediately|right now|at once)|(?:hemen|derhal) (?:\w+ )?(?:cik|bosalt)(?:in)?)\b/g,
    countDays: () => 0,
    isDeadline: () => true,
  },
  {
    pattern:
      /\b(?:end of (?:the |this )?week|this week(?:end)?|the weekend|within the week|bu hafta(?: sonu\w*|nin)?|hafta ?(?:sonuna|ortasina|bitmeden))\b/g,
    countDays: (_groups, today) => countDaysUntilNextWeek(today) - 1,
    isDeadline: isDemandedDate,
  },
  {
    pattern: /\bweek after next\b/g,
    countDays: (_groups, today) =>
      countDaysUntilNextWeek(today) + DAYS_PER_WEEK,
    isDeadline: isLimitOrCued,
  },
  {
    pattern: compilePattern`\b${NEXT_WEEK}\b`,
    countDays: (_groups, today) => countDaysUntilNextWeek(today),
    isDeadline: isLimitOrCued,
  },
  {
    pattern:
      /\b(?:end of (?:the |this )?month|month(?: i)?s out|ay (?:bitmeden|cikmadan)|(?:bu )?ay(?:in)? ?sonu(?:na|nda)?)\b/g,
    countDays: (_groups, today) =>
      countDaysUntil(today, { month: today.month + 1, day: 0 }),
    isDeadline: isPendingDate,
  },
  {
    pattern: /\b(?:next month|(?:gelecek|onumuzdeki) ay(?:in)?|ay ?basina)\b/g,
    countDays: (_groups, today) =>
      countDaysUntil(today, { month: today.month + 1, day: 1 }),
    isDeadline: isProceedingDate,
  },
];
