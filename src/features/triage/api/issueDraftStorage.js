/**
 * A classified description. It exists only in the device's encrypted storage.
 *
 * @typedef {object} IssueDraft
 * @property {string} id
 * @property {string} text
 * @property {string | null} area The user's choice, or else `suggestedArea`.
 * @property {string | null} suggestedArea Null when the classifier could not decide.
 * @property {string[]} altAreas
 * @property {'low' | 'medium' | 'high'} urgency
 * @property {string} createdAt When `text` was classified, as an ISO string.
 */

const DRAFT_KEY_PREFIX = 'issueDrafts/';
const UNCLASSIFIED_TEXT_KEY = 'unclassifiedIssueText';

/** @returns {Promise<IssueDraft[]>} Newest first. */
export async function listIssueDrafts(storage) {
  const keys = await storage.listKeys(DRAFT_KEY_PREFIX);
  const drafts = await Promise.all(keys.map(key => storage.getItem(key)));
  // A draft that was deleted after `listKeys` reads as null.
  return drafts
    .filter(Boolean)
    .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
}

export function saveIssueDraft(storage, draft) {
  return storage.setItem(DRAFT_KEY_PREFIX + draft.id, draft);
}

export function deleteIssueDraft(storage, draftId) {
  return storage.removeItem(DRAFT_KEY_PREFIX + draftId);
}

export async function loadUnclassifiedText(storage) {
  return (await storage.getItem(UNCLASSIFIED_TEXT_KEY)) ?? '';
}

export function saveUnclassifiedText(storage, text) {
  return storage.setItem(UNCLASSIFIED_TEXT_KEY, text);
}
