import { OFF_TOPIC } from '../src/features/triage/classifier/labels.js';

const WORD_DROPOUT_PROBABILITY = 0.2;
const TYPO_PROBABILITY = 0.05;
const DIGRESSION_PROBABILITY = 0.5;
const MAX_DIGRESSION_RATIO = 0.6;
const MIN_DROPOUT_WORD_COUNT = 8;
const MIN_TYPO_WORD_LENGTH = 5;

/** Deletes, doubles or transposes a letter. */
function addTypo(word, random) {
  const index = 1 + random.nextInteger(word.length - 2);
  const [first, second] = word.slice(index);
  const replacement = random.pickItem([
    second,
    first + first + second,
    second + first,
  ]);
  return word.slice(0, index) + replacement + word.slice(index + 2);
}

/**
 * Creates a function that returns an untidy variant of an example's words: with omissions, misspellings and a
 * passage from an unrelated text of `examples`.
 */
export function createAugmenter(examples, random) {
  function pickDigression({ words, language }) {
    let source;
    do {
      source = random.pickItem(examples);
    } while (source.language !== language);
    const length = random.nextInteger(words.length * MAX_DIGRESSION_RATIO);
    const start = random.nextInteger(Math.max(1, source.words.length - length));
    return source.words.slice(start, start + length);
  }

  return function augmentWords(example) {
    const { words, label } = example;
    const keptWords =
      words.length < MIN_DROPOUT_WORD_COUNT
        ? words
        : words.filter(() => !random.nextBoolean(WORD_DROPOUT_PROBABILITY));
    const digression =
      label !== OFF_TOPIC && random.nextBoolean(DIGRESSION_PROBABILITY)
        ? pickDigression(example)
        : [];
    return [...keptWords, ...digression].map(word =>
      word.length >= MIN_TYPO_WORD_LENGTH &&
      random.nextBoolean(TYPO_PROBABILITY)
        ? addTypo(word, random)
        : word,
    );
  };
}
