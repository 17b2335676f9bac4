import { compilePattern } from './patterns.js';

// prettier-ignore
const CARDINALS = {
  a: 1, an: 1, one: 1, two: 2, three: 3, four: 4, five: 5, six: 6, seven: 7, eight: 8, nine: 9, ten: 10,
  eleven: 11, twelve: 12, thirteen: 13, fourteen: 14, fifteen: 15, sixteen: 16, seventeen: 17,
  eighteen: 18, nineteen: 19, twenty: 20, thirty: 30, forty: 40, fifty: 50, sixty: 60, seventy: 70, ninety: 90,
  'a single': 1, 'a couple of': 2, 'a couple': 2, 'a few': 3, few: 3, 'and a half': 0.5,
  bir: 1, iki: 2, uc: 3, dort: 4, dord: 4, bes: 5, alti: 6, yedi: 7, sekiz: 8, dokuz: 9, on: 10,
  yirmi: 20, otuz: 30, kirk: 40, elli: 50, altmis: 60, yetmis: 70, doksan: 90,
  birkac: 3, 'bir kac': 3, bucuk: 0.5, yarim: 0.5,
};
// prettier-ignore
const ENGLISH_ORDINALS = {
  first: 1, second: 2, third: 3, fourth: 4, fifth: 5, sixth: 6, seventh: 7, eighth: 8, ninth: 9, tenth: 10,
  eleventh: 11, twelfth: 12, thirteenth: 13, fourteenth: 14, fifteenth: 15, sixteenth: 16, seventeenth: 17,
  eighteenth: 18, nineteenth: 19, twentieth: 20, thirtieth: 30,
};
const VALUES_BY_WORD = { ...CARDINALS, ...ENGLISH_ORDINALS };

/** Longer words come first, so that "six" does not match the start of "sixteen". */
function joinWords(valuesByWord) {
  return Object.keys(valuesByWord)
    .sort((a, b) => b.length - a.length)
    .join('|');
}

const CARDINAL = joinWords(CARDINALS);
const NUMBER_WORD_PATTERN = compilePattern`${joinWords(VALUES_BY_WORD)}`;

// Pattern fragments without capture groups.
export const AMOUNT = `\\d{1,3}|(?:${CARDINAL})(?:[ -]?(?:${CARDINAL}))?`;
export const ENGLISH_DAY_OF_MONTH = `(?:twenty[ -]|thirty[ -])?(?:${joinWords(ENGLISH_ORDINALS)})`;
/** The lookahead is the possessive suffix: "ayın on beşinde". */
export const TURKISH_DAY_OF_MONTH =
  '(?:(?:on ?|yirmi ?|otuz ?)?(?:bir|iki|uc|dord|bes|alti|yedi|sekiz|dokuz)|on|yirmi|otuz)(?=s?[iu](?:n(?:[iu]|d?[ae]n?)|\\b))';

/** Reads digits, or sums the words of a compound such as "twenty-one" or "on beş". */
export function parseNumber(text) {
  const words = text.match(NUMBER_WORD_PATTERN);
  return words
    ? words.reduce((sum, word) => sum + VALUES_BY_WORD[word], 0)
    : Number(text);
}
