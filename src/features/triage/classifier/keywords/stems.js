const MIN_ENGLISH_STEM_LENGTH = 3;
const ENGLISH_INFLECTIONS = [
  [/s$/, ''],
  [/(s|x|ch|sh)es$/, '$1'],
  [/ie[sd]$/, 'y'],
  [/(ed|ing)$/, 'e'],
  [/(ed|ing)$/, ''],
  [/(.)\1(ed|ing)$/, '$1'],
];
const ENGLISH_INFLECTED_ENDING = /(s|ed|ing)$/;

const MIN_TURKISH_STEM_LENGTH = 2;
const MAX_TURKISH_STEM_LENGTH = 16;
const TURKISH_HARD_CONSONANTS = { b: 'p', d: 't', g: 'k' };
const TURKISH_VOWELS = new Set('aeiou');
const TURKISH_PROGRESSIVE = /[iu]yor/;

/** Returns the forms that `word` may have in the lexicon, starting with `word` itself. */
export function listEnglishStems(word) {
  if (!ENGLISH_INFLECTED_ENDING.test(word)) {
    return [word];
  }
  const stems = ENGLISH_INFLECTIONS.filter(([ending]) => ending.test(word))
    .map(([ending, replacement]) => word.replace(ending, replacement))
    .filter(stem => stem.length >= MIN_ENGLISH_STEM_LENGTH);
  return [word, ...stems];
}

/**
 * Returns the prefixes of `word`, longest first, because Turkish inflects by suffixes alone. It also undoes
 * the two changes that a suffix makes to a stem: softening (senet, senedi) and vowel loss (öde, ödüyor).
 */
export function listTurkishStems(word) {
  const progressiveIndex = word.search(TURKISH_PROGRESSIVE);
  const maxLength = Math.min(word.length - 1, MAX_TURKISH_STEM_LENGTH);
  const stems = [word];

  for (let length = maxLength; length >= MIN_TURKISH_STEM_LENGTH; length -= 1) {
    const prefix = word.slice(0, length);
    const hardConsonant = TURKISH_HARD_CONSONANTS[word[length - 1]];
    if (length === progressiveIndex) {
      stems.push(`${prefix}a`, `${prefix}e`);
    }
    stems.push(prefix);
    if (hardConsonant && TURKISH_VOWELS.has(word[length])) {
      stems.push(prefix.slice(0, -1) + hardConsonant);
    }
  }
  return stems;
}
