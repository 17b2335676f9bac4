/** Joins `patterns` into one that matches any of them at the start of a word. */
export function joinPatterns(patterns, flags) {
  const alternatives = patterns.map(pattern => pattern.source).join('|');
  return new RegExp(`\\b(?:${alternatives})`, flags);
}

/** A template tag that compiles a global regular expression from shared fragments. */
export function compilePattern(strings, ...fragments) {
  return new RegExp(String.raw(strings, ...fragments), 'g');
}
