import { hasCue, isDemandedDate, isPast } from './deadlineCues.js';
import { compilePattern, joinPatterns } from './patterns.js';

// prettier-ignore
const NUMBER_WORDS = {
  a: 1, an: 1, one: 1, two: 2, three: 3, four: 4, five: 5, six: 6, seven: 7, eight: 8, nine: 9, ten: 10,
  eleven: 11, twelve: 12, thirteen: 13, fourteen: 14, fifteen: 15, sixteen: 16, seventeen: 17,
  eighteen: 18, nineteen: 19, twenty: 20, thirty: 30, forty: 40, fifty: 50, sixty: 60, seventy: 70, ninety: 90,
  'a couple of': 2, 'a couple': 2, 'a few': 3, few: 3,
  bir: 1, iki: 2, uc: 3, dort: 4, bes: 5, alti: 6, yedi: 7, sekiz: 8, dokuz: 9, on: 10,
  yirmi: 20, otuz: 30, kirk: 40, elli: 50, altmis: 60, yetmis: 70, doksan: 90,
  birkac: 3, 'bir kac': 3,
};
// prettier-ignore
const DAYS_PER_UNIT = {
  hour: 1 / 24, hr: 1 / 24, h: 1 / 24, day: 1, week: 7, fortnight: 14, month: 30,
  saat: 1 / 24, gun: 1, hafta: 7, ay: 30,
};

const NUMBER_WORD = Object.keys(NUMBER_WORDS)
  .sort((a, b) => b.length - a.length)
  .join('|');
const NUMBER_WORD_PATTERN = compilePattern`${NUMBER_WORD}`;
const AMOUNT = `(\\d{1,3}|(?:${NUMBER_WORD})(?:[ -]?(?:${NUMBER_WORD}))?)`;
const UNIT = `(${Object.keys(DAYS_PER_UNIT).join('|')})s?`;
const TURKISH_SUFFIX =
  '(u|l[iu]k|[iu]?m(?:[iu]z)?|[dty]?[ae]|[dt][ae]n(?= az)|mus|dur|)';
const DURATION_PATTERN = compilePattern`\b${AMOUNT}(?: \(\w+\))?[ -]?(?:(?:more|business|working|calendar|is) )?${UNIT}${TURKISH_SUFFIX}\b( ago| once| evvel)?`;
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

/** Sums the parts of a compound such as "twenty-one" or "on beş". */
function parseAmount(amount) {
  const words = amount.match(NUMBER_WORD_PATTERN);
  return words
    ? words.reduce((sum, word) => sum + NUMBER_WORDS[word], 0)
    : Number(amount);
}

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
    const dayCount = parseAmount(amount) * DAYS_PER_UNIT[unit];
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
