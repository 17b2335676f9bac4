/** Keeps the keyboard and autofill from correcting or learning the words of a recovery code. */
export const SECRET_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  importantForAutofill: 'no',
  spellCheck: false,
};
