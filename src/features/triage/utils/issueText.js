export const MIN_ISSUE_LENGTH = 20;
export const MAX_ISSUE_LENGTH = 4000;

/** Surrounding white space does not count. */
export function getIssueLength(text) {
  return text.trim().length;
}

/** @returns {'tooShort' | 'tooLong' | null} */
export function getIssueLengthError(text) {
  const length = getIssueLength(text);
  if (length < MIN_ISSUE_LENGTH) {
    return 'tooShort';
  }
  return length > MAX_ISSUE_LENGTH ? 'tooLong' : null;
}
