const COMBINING_MARKS = /[\u0300-\u036f]/g;

/**
 * Lower-cases `text` and removes diacritics, so that "İSTANBUL", "ıstanbul" and
 * "istanbul" compare equal. Decomposition handles every Turkish letter but "ı".
 */
export function foldText(text) {
  return text
    .normalize('NFKD')
    .replace(COMBINING_MARKS, '')
    .toLowerCase()
    .replace(/ı/g, 'i');
}
