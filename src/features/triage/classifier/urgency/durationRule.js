import { hasCue, isDemandedDate, isPast } from './deadlineCues.js';
import { AMOUNT, parseNumber } from './numbers.js';
import { compilePattern, joinPatterns } from './patterns.js';

// prettier-ignore
const DAYS_PER_UNIT = {
  hour: 1 / 24, hr: 1 / 24, h: 1 / 24, day: 1, sleep: 1, week: 7, fortnight: 14, month: 30,
  saat: 1 / 24, gun: 1, hafta: 7, ay: 30,
};

const UNIT = `(${Object.keys(DAYS_PER_UNIT).join('|')})s?`;
const TURKISH_SUFFIX =
  '(u|l[iu]k|[iu]?m(?:[iu]z)?|[dty]?[ae]|[dt][ae]n(?= az)|mus|dur|)';
const DURATION_PATTERN = compilePattern`\b(${AMOUNT})(?: \(\w+\))?[ -]?(?:(?:more|business|working|calendar|is) )?${UNIT}${TURKISH_SUFFIX}\b( ago| once| evvel)?`;
const TRAILING_QUALIFIERS =
  /(?:\b(?:only|just|about|like|another|less than|under|the next|sadece) |\b\d ?(?:-|or|to) ?)+$/;
const LESS_THAN_SUFFIX = /DURATION[dt][ae]n az/;

// In the wordings below, DURATION stands for the amount and the unit. "Six days a week" matches none of them.

/** A period that someone granted or imposed. */
const GRANTED_PERIOD = joinPatterns([
  /(?:gave|given|giving|gives?) (?:(?:me|us|him|her|them) )?DURATION(?! (?:off|of|a|per|paid|unpaid|sick|leave|pay|severance|suspension|probation|in jail|notice)\b)/,
  /DURATION(?<!\b(?:took|takes?|taken|had|waited|spent|drove) (?:\w+ ){0,2}DURATION) to (?:either |\w+ly )?(?:respond|reply|answer|appeal|object|contest|dispute|pay|leave|move|vacate|get|go|file|sign|submit|comply|cure|quit|decide|accept|provide|send|return|come up|find|clear|remove)\b/,
  /DURATION(?<!\b(?:my|(?:i|we) (?:gave|give)(?: \w+)?|requires?|without|to give)(?: an?)? DURATION) (?:eviction |written )?(?:notice|deadline|pay or|ultimatum)/,
  /(?:deadline|limit|period|window|notice|letter|papers?)(?: \w+){0,3} (?:is|says?|of|allows?) DURATION/,
  /(?:have|(?:i|ive|we) got) DURATION(?: before| until| from| for (?:the|an?|my) (?:objection|appeal|answer|response)| to\b|[,.]|$)|DURATION or (?:else|they|he|she)\b/,
  /DURATION(?:l[iu]k|u)?(?: (?:bir|ek|kesin|yasal|itiraz|cevap|odeme|daha|da|de))* (?:sure(?:m|miz|si|niz|nin)?|muhlet|muddet|vakit|vaktim\w*|zamanim\w*|hakkim|ver(?:di|il|mis|iyor)\w*)\b(?! (?:ile|boyunca|calis))/,
  /sure(?:si|m|miz)? DURATION/,
]);
/** What is left of a period. */
const REMAINING_PERIOD = joinPatterns([
  /DURATION\w* (?:left|remain(?:s|ing)?|kal(?:di|mis)|var)\b(?! (?:of|on my) (?:\w+ )?(?:leave|holiday|vacation|pto))/,
  /(?:icin |^)son DURATION\b|(?:valid|good) for (?:only )?DURATION(?<=\b(?:visa|permit)\b.*)/,
]);
/** A limit, unless the tense shows a past event: "it broke within 3 days". */
const LIMITING_PERIOD = joinPatterns([
  /within DURATION(?! of (?:mov|buy|purchas|start|own|us))/,
  /DURATIONu? (?:icinde|icerisinde|zarfinda)|DURATIONy?[ae] kadar/,
]);
const FUTURE_POINT =
  /DURATION from now|\bin DURATION(?! (?:a (?:day|week|month)|per ))|DURATION(?:e|[dt][ae](?! (?:bir|iki|bit|\d)))\b/;
const LATER_POINT = /DURATION (?:from (?:now|today)|away|sonra)/;

function getWording({ before, after, groups: [_amount, _unit, suffix] }) {
  return `${before.replace(TRAILING_QUALIFIERS, '')}DURATION${suffix}${after}`.replace(
    LESS_THAN_SUFFIX,
    'DURATION',
  );
}

/** @type {import('./deadlines.js').TimeRule} */
export const DURATION_RULE = {
  pattern: DURATION_PATTERN,

  countDays([amount, unit, _suffix, pastMarker]) {
    const dayCount = parseNumber(amount) * DAYS_PER_UNIT[unit];
    return pastMarker ? -dayCount : dayCount;
  },

  isDeadline(mention) {
    const wording = getWording(mention);
    return (
      GRANTED_PERIOD.test(wording) ||
      REMAINING_PERIOD.test(wording) ||
      (LIMITING_PERIOD.test(wording) && !isPast(mention)) ||
      (FUTURE_POINT.test(wording) && hasCue(mention) && !isPast(mention)) ||
      (LATER_POINT.test(wording) && isDemandedDate(mention))
    );
  },

  startsAtNotice(mention) {
    const wording = getWording(mention);
    return GRANTED_PERIOD.test(wording) || LIMITING_PERIOD.test(wording);
  },
};
