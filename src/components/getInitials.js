const TITLE_PATTERN = /^((av|dr|prof|doç)\.\s*)+/i;

/** Returns the initials of the first and last word of `name`, without titles: "Av. İpek Su Öz" → "İÖ". */
export function getInitials(name) {
  const [firstWord, ...otherWords] = name
    .trim()
    .replace(TITLE_PATTERN, '')
    .split(/\s+/);
  const lastWord = otherWords.at(-1) ?? '';

  return (firstWord.charAt(0) + lastWord.charAt(0)).toLocaleUpperCase('tr');
}
