import { countDaysUntil } from './calendar.js';
import {
  hasNearbyProceeding,
  isLimit,
  isPast,
  isPendingDate,
} from './deadlineCues.js';
import {
  ENGLISH_DAY_OF_MONTH,
  parseNumber,
  TURKISH_DAY_OF_MONTH,
} from './numbers.js';
import { compilePattern } from './patterns.js';

const MONTH_NAMES = [
  'january|jan|ocak|ocag',
  'february|febuary|feb|subat',
  'march|mart|mar',
  'april|apr|nisan',
  'mayis|may',
  'june|jun|haziran',
  'july|jul|temmuz',
  'august|aug|agustos',
  'september|sept|sep|eylul',
  'october|oct|ekim',
  'november|nov|kasim',
  'december|dec|aralik|aralig',
];
const MONTH = `(${MONTH_NAMES.join('|')})`;
const DAY = `(\\d{1,2}|(?<=the )${ENGLISH_DAY_OF_MONTH}|(?<=[iu]n )${TURKISH_DAY_OF_MONTH})(?:st|nd|rd|th)?`;
const OPTIONAL_YEAR = '(?:,? ((?:19|20)\\d\\d))?';
const CASE_SUFFIX = '(?:s?[iu]n?)?(?:[dty]?[ae]n?(?:ki)?)?\\b';
const MAX_PAST_DAY_COUNT = 300;

function parseMonth(name) {
  return MONTH_NAMES.findIndex(names => names.split('|').includes(name)) + 1;
}

/** Takes the parts as typed. Without a year, a date early in the year may mean next year. */
function countDaysUntilDate(today, { day, month, year }) {
  const date = { day: parseNumber(day), month: Number(month) };
  if (date.day < 1 || date.day > 31 || date.month < 1 || date.month > 12) {
    return NaN;
  }
  if (year) {
    const fullYear = Number(year.padStart(4, '20'));
    return countDaysUntil(today, { ...date, year: fullYear });
  }
  return [today.year - 1, today.year, today.year + 1]
    .map(nearYear => countDaysUntil(today, { ...date, year: nearYear }))
    .find(dayCount => dayCount >= -MAX_PAST_DAY_COUNT);
}

/** Reads day first, unless only the US order gives a valid month. */
function countDaysUntilNumericDate([first, second, year], today) {
  const [day, month] = Number(second) > 12 ? [second, first] : [first, second];
  return countDaysUntilDate(today, { day, month, year });
}

/** "2/5" with no year may be in the US order, so it counts as the earlier of its future readings. */
function countDaysUntilAmbiguousDate([first, second], today) {
  const dayCounts = [
    countDaysUntilDate(today, { day: first, month: second }),
    countDaysUntilDate(today, { day: second, month: first }),
  ];
  const futureDayCounts = dayCounts.filter(dayCount => dayCount >= 0);
  return futureDayCounts.length > 0
    ? Math.min(...futureDayCounts)
    : dayCounts[0];
}

/** A future date needs no cue. Without a year, the tense must not place it in an earlier one. */
function isFutureDate(mention) {
  const hasYear = Boolean(mention.groups.at(-1));
  return (
    hasYear ||
    isLimit(mention) ||
    hasNearbyProceeding(mention) ||
    !isPast(mention)
  );
}

/** @type {import('./deadlines.js').TimeRule[]} */
export const DATE_RULES = [
  {
    // 2027-02-05
    pattern: /\b(\d{4})-(\d\d)-(\d\d)/g,
    countDays: ([year, month, day], today) =>
      countDaysUntilDate(today, { day, month, year }),
    isDeadline: () => true,
  },
  {
    // 05.02.2027, 5/2/27
    pattern: /\b(\d\d?)[./-](\d\d?)[./-](\d{4}|\d\d)(?!\d)/g,
    countDays: countDaysUntilNumericDate,
    isDeadline: () => true,
  },
  {
    // 05 02 2027
    pattern: /\b(\d\d?) (\d\d) (20\d\d)(?!\d)/g,
    countDays: countDaysUntilNumericDate,
    isDeadline: () => true,
  },
  {
    // 5th of February, 20 Şubat'ta
    pattern: compilePattern`\b${DAY} ?(?:of )?${MONTH}${OPTIONAL_YEAR}${CASE_SUFFIX}`,
    countDays: ([day, monthName, year], today) =>
      countDaysUntilDate(today, { day, month: parseMonth(monthName), year }),
    isDeadline: isFutureDate,
  },
  {
    // Feb. 5, şubatın 5'inde
    pattern: compilePattern`\b${MONTH}(?:\.|[iu]n| ayinin| the)? ${DAY}${OPTIONAL_YEAR}${CASE_SUFFIX}`,
    countDays: ([monthName, day, year], today) =>
      countDaysUntilDate(today, { day, month: parseMonth(monthName), year }),
    isDeadline: isFutureDate,
  },
  {
    // on 5/2. Without the English preposition, it is a fraction.
    pattern:
      /(?<=\b(?:on|by|until|is|for|due) )(\d\d?)\/(\d)(?![\d%/]|[.,]\d| of\b)/g,
    countDays: countDaysUntilAmbiguousDate,
    isDeadline: isPendingDate,
  },
  {
    // 05.02. With a one-digit month, it is a decimal.
    pattern:
      /(?<!saat |at |[\d$£€.,])(\d\d?)[./](\d\d)(?![\d%]|[.,]\d| ?(?:tl|am|pm)\b)/g,
    countDays: countDaysUntilNumericDate,
    isDeadline: isPendingDate,
  },
  {
    // the 5th, ayın 5'inde
    pattern: compilePattern`(?<=\b(?:on|by|until|till|before|after|is|for) )the (\d\d?(?=st|nd|rd|th)|${ENGLISH_DAY_OF_MONTH}(?=[,.]|$| at\b| of this))\w*\b(?! (?:floor|time|day|amendment))|(?<!\bher )\bayin (\d\d?(?!\d)|${TURKISH_DAY_OF_MONTH})\w*`,
    countDays([englishDay, turkishDay], today) {
      const day = parseNumber(englishDay ?? turkishDay);
      const month = day < today.day ? today.month + 1 : today.month;
      return countDaysUntil(today, { month, day });
    },
    isDeadline: isPendingDate,
  },
];
