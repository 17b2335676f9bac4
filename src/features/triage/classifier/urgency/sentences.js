import { normalizeText } from '../tokenize.js';
import { correctKeywords } from './spelling.js';

// A full stop before a digit may end an abbreviation: "Feb. 5".
const SENTENCE_BOUNDARY = /[!?;\n]|\.\s(?!\d)/;
export const CLAUSE_BOUNDARY = /[,:]| (?:but|and|so|ama|fakat|ancak|ve) /;
const OUTER_PUNCTUATION = /^[("“'‘]+|[)"”'’.,:]+$/g;
const CONTEXT_LENGTH = 90;
const MAX_PASSAGE_WORD_COUNT = 20;

/**
 * Words that a pattern matched, with the normalized text on each side.
 *
 * @typedef {object} Mention
 * @property {string} text
 * @property {string} before
 * @property {string} after
 * @property {string[]} groups The pattern's capture groups.
 * @property {{ original: string, normalized: string }} sentence
 * @property {number} index Where `text` starts in `sentence.normalized`.
 */

export function splitSentences(text) {
  return text
    .split(SENTENCE_BOUNDARY)
    .map(part => part.trim().replace(/\s+/g, ' '))
    .filter(Boolean)
    .map(original => ({
      original,
      normalized: correctKeywords(normalizeText(original)),
    }));
}

/** @returns {Mention[]} */
export function findMentions(sentence, globalPattern) {
  const { normalized } = sentence;
  // `matchAll` copies the pattern, and most sentences have no match.
  if (normalized.search(globalPattern) === -1) {
    return [];
  }
  return Array.from(normalized.matchAll(globalPattern), match => {
    const [text, ...groups] = match;
    const { index } = match;
    const endIndex = index + text.length;
    return {
      text,
      before: normalized.slice(Math.max(0, index - CONTEXT_LENGTH), index),
      after: normalized.slice(endIndex, endIndex + CONTEXT_LENGTH),
      groups,
      sentence,
      index,
    };
  });
}

export function areOverlapping(first, second) {
  return (
    first.sentence === second.sentence &&
    first.index < second.index + second.text.length &&
    second.index < first.index + first.text.length
  );
}

/** Returns `mention` with up to `wordCount` words on each side. */
export function getSurroundingText({ text, before, after }, wordCount) {
  const wordsBefore = before.split(' ').slice(-wordCount - 1);
  const wordsAfter = after.split(' ').slice(0, wordCount + 1);
  return wordsBefore.join(' ') + text + wordsAfter.join(' ');
}

/** Returns the words of `mention` as the user typed them. Normalization keeps word positions. */
export function quoteMention({ text, sentence, index }) {
  const startIndex = sentence.normalized.slice(0, index).split(' ').length - 1;
  return sentence.original
    .split(' ')
    .slice(startIndex, startIndex + text.trim().split(' ').length)
    .join(' ')
    .replace(OUTER_PUNCTUATION, '');
}

/**
 * Returns a short sentence whole, and a long one as passages that overlap by half, since some people never punctuate.
 *
 * @returns {Mention[]}
 */
export function splitPassages(sentence) {
  const words = sentence.normalized.split(' ');
  const stride = MAX_PASSAGE_WORD_COUNT / 2;
  const passageCount = Math.max(1, Math.ceil(words.length / stride) - 1);
  return Array.from({ length: passageCount }, (_value, passageIndex) => {
    const startIndex = passageIndex * stride;
    return {
      text: words
        .slice(startIndex, startIndex + MAX_PASSAGE_WORD_COUNT)
        .join(' '),
      sentence,
      index: [...words.slice(0, startIndex), ''].join(' ').length,
    };
  });
}

/** @returns {Mention[]} */
export function splitClauses({ text, sentence, index }) {
  let endIndex = index;
  return text.split(CLAUSE_BOUNDARY).map(clause => {
    const startIndex = sentence.normalized.indexOf(clause, endIndex);
    endIndex = startIndex + clause.length;
    return { text: clause, sentence, index: startIndex };
  });
}

/** Returns the normalized text of all `sentences`, with a comma between two. */
export function joinSentences(sentences) {
  return sentences.map(({ normalized }) => normalized).join(', ');
}
