import { ENGLISH_EVENTS } from './englishEvents.js';
import { compilePattern } from './patterns.js';
import { joinSentences } from './sentences.js';
import { TURKISH_EVENTS } from './turkishEvents.js';

/**
 * An event that sets an urgency level without a date.
 *
 * @typedef {object} EventRule
 * @property {'high' | 'medium'} urgency
 * @property {RegExp} pattern
 * @property {RegExp} [object] Must match inside the match of `pattern`. A word list compiles faster here than inline.
 * @property {RegExp[]} cues Each must match near `pattern`, in any order: "took my son" needs the police.
 */

const ENGLISH_MARKER =
  /\b(?:the|my|and|was|were|are|to|of|for|with|they|she|we|have|has|got|arrested|detained)\b/;
const TURKISH_MARKER =
  /\b(?:ve|bir|bu|ama|icin|ne|mi|var|yok|beni?|bana)\b|\b(?:odeme|icra|teblig|ihtar|goz ?alti|tutuk|yakalama|sinir ?disi)|[iu]yor|[lnr]d[iu]\b/;

/** An entry of `entriesByUrgency` is a pattern, or `{ pattern, object, cues }`. */
function createRules(entriesByUrgency) {
  return Object.entries(entriesByUrgency).flatMap(([urgency, entries]) =>
    entries.map(entry => ({
      urgency,
      pattern: compilePattern`\b(?:${(entry.pattern ?? entry).source})`,
      object: entry.object,
      cues: entry.cues ?? [],
    })),
  );
}

// Created on first use: compiling the patterns is most of the urgency rules' load time.
let englishRules = null;
let turkishRules = null;

/**
 * Omits a language's rules only when `sentences` hold markers of the other language alone.
 *
 * @returns {EventRule[]}
 */
export function selectEventRules(sentences) {
  const text = joinSentences(sentences);
  const hasEnglish = ENGLISH_MARKER.test(text);
  const hasTurkish = TURKISH_MARKER.test(text);
  const rules = [];
  if (hasEnglish || !hasTurkish) {
    englishRules ??= createRules(ENGLISH_EVENTS);
    rules.push(...englishRules);
  }
  if (hasTurkish || !hasEnglish) {
    turkishRules ??= createRules(TURKISH_EVENTS);
    rules.push(...turkishRules);
  }
  return rules;
}
