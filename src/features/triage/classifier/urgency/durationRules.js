import { hasCue, isPast, isProceedingDate } from './deadlineCues.js';
import { compilePattern } from './patterns.js';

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
  hour: 1 / 24, hr: 1 / 24, day: 1, week: 7, fortnight: 14, month: 30,
  saat: 1 / 24, gun: 1, hafta: 7, ay: 30,
};

const NUMBER_WORD = Object.keys(NUMBER_WORDS)
  .sort((a, b) => b.length - a.length)
  .join('|');
const NUMBER_WORD_PATTERN = compilePattern`${NUMBER_WORD}`;
const AMOUNT = `(\\d{1,3}|(?:${NUMBER_WORD})(?:[ -]?(?:${NUMBER_WORD}))?)`;
const UNIT = `(${Object.keys(DAYS_PER_UNIT).join('|')})(?:s|(?<=is gun)u)?`;
const DURATION = `${AMOUNT}(?: \\(\\w+\\))?[ -]?(?:(?:more|business|working|calendar|is) )?${UNIT}`;
const QUALIFIERS =
  '(?:(?:only|just|about|like|another|less than|under|the next) )*';
// "Within 3 days of moving in" and "in 2 hours a day" count from something other than today.
const RELATIVE_TO_OTHER_EVENT =
  /^ (?:of (?:mov|buy|purchas|start|own|us)|a (?:day|week|month)|per )/;

/** Sums the parts of a compound such as "twenty-one" or "on beş". */
function parseAmount(amount) {
  const words = amount.match(NUMBER_WORD_PATTERN);
  return words
    ? words.reduce((sum, word) => sum + NUMBER_WORDS[word], 0)
    : Number(amount);
}

function countDays(groups) {
  const [amount, unit] = groups.filter(Boolean);
  return parseAmount(amount) * DAYS_PER_UNIT[unit];
}

/** "Within" states a limit by itself, so it needs no cue. */
function isPendingPeriod(mention) {
  return !isPast(mention) && !RELATIVE_TO_OTHER_EVENT.test(mention.after);
}

/**
 * A duration is a deadline only in these wordings, so "six days a week" matches none.
 *
 * @type {import('./deadlines.js').TimeRule[]}
 */
export const DURATION_RULES = [
  {
    pattern: compilePattern`\b${DURATION} (?:ago|once|evvel)\b`,
    countDays: groups => -countDays(groups),
    isDeadline: () => false,
  },
  {
    pattern: compilePattern`\b${DURATION}(?:[iu]?m(?:[iu]z)?)? (?:left|remain(?:s|ing)?|to go|kal(?:di|mis)|var)\b(?! (?:of|on my) (?:\w+ )?(?:leave|holiday|vacation|pto))`,
    countDays,
    isDeadline: () => true,
  },
  {
    // "The time limit is 7 days", "I have a week.", "son 2 gün"
    pattern: compilePattern`(?<=\b(?:(?:deadline|limit|period|window|notice|letter|papers?)(?: \w+){0,3} (?:is|says?|of|gives?|allows?)|sure(?:si|m|miz)?(?: sadece)?|icin son) )${DURATION}(?:mus|dur)?\b|(?<=\b(?:have|ive got) ${QUALIFIERS})${DURATION}(?= before| until|[,.]|$)`,
    countDays,
    isDeadline: () => true,
    startsAtNotice: true,
  },
  {
    pattern: compilePattern`(?<=\b(?:gave|given|giving|gives?) (?:(?:me|us|him|her|them) )?${QUALIFIERS})${DURATION}\b(?! (?:off|of|a|per|paid|unpaid|sick|leave|pay|severance|suspension|probation|in jail|notice)\b)`,
    countDays,
    isDeadline: () => true,
    startsAtNotice: true,
  },
  {
    pattern: compilePattern`(?<!\b(?:took|takes?|taken|had|waited|spent|drove) (?:\w+ ){0,2})\b${DURATION} to (?:respond|reply|answer|appeal|object|contest|dispute|pay|leave|move|vacate|get|file|sign|submit|comply|cure|quit|decide|accept|provide|send|return|come up|find|clear|remove)\b`,
    countDays,
    isDeadline: () => true,
    startsAtNotice: true,
  },
  {
    pattern: compilePattern`(?<!\b(?:my|(?:i|we) (?:gave|give)(?: \w+)?|requires?|without|to give)(?: an?)? )\b${DURATION} (?:eviction |written )?(?:notice|deadline|pay or|ultimatum)`,
    countDays,
    isDeadline: () => true,
    startsAtNotice: true,
  },
  {
    pattern: compilePattern`\b${DURATION}(?:l[iu]k)?(?: (?:bir|ek|kesin|yasal|itiraz|cevap|odeme|daha|da|de))* (?:sure(?:m|miz|si|niz|nin)?|muhlet|muddet|vakit|vaktim\w*|zamanim\w*|hakkim|ver(?:di|il|mis|iyor)\w*)\b(?! (?:ile|boyunca|calis))`,
    countDays,
    isDeadline: () => true,
    startsAtNotice: true,
  },
  {
    pattern: compilePattern`\bwithin ${QUALIFIERS}${DURATION}\b`,
    countDays,
    isDeadline: isPendingPeriod,
    startsAtNotice: true,
  },
  {
    pattern: compilePattern`\b${DURATION}(?: (?:icinde|icerisinde|zarfinda)|y?[ae] kadar|(?<=gun|hafta)d[ae]\b(?! (?:bir|iki|\d)))`,
    countDays,
    isDeadline: isPendingPeriod,
    startsAtNotice: true,
  },
  {
    pattern: compilePattern`\bin ${QUALIFIERS}${DURATION}\b|\b${DURATION}e\b`,
    countDays,
    isDeadline: mention => hasCue(mention) && isPendingPeriod(mention),
  },
  {
    pattern: compilePattern`\b${DURATION} (?:from (?:now|today)|away|sonra(?:ya)?)\b`,
    countDays,
    isDeadline: isProceedingDate,
  },
];
