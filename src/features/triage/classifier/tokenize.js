import { foldText } from '../../../utils/text.js';

const APOSTROPHES = /['’‘`´]/g;
const WORD = /[a-z0-9]+/g;

/** Folds `text` and drops apostrophes: "SGK'ya" becomes "sgkya", and "won't" "wont". */
export function normalizeText(text) {
  return foldText(text.replace(APOSTROPHES, ''));
}

export function splitWords(normalizedText) {
  return normalizedText.match(WORD) ?? [];
}

export function tokenizeText(text) {
  return splitWords(normalizeText(text));
}
