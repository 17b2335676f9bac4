import { getErrorCode } from '../../../api/errors';
import { getEntryStatus } from './outbox';

export const RETRY_MIN_DELAY_MS = 1000;
export const RETRY_MAX_DELAY_MS = 30_000;
const TRANSIENT_ERROR_CODES = [
  'network',
  'timeout',
  'server_unavailable',
  'error',
  'throttled',
];

/** Returns the oldest entry to send. A paused entry blocks the later ones of its consultation. */
function findNextEntry(entries) {
  const pausedConsultationIds = entries
    .filter(entry => getEntryStatus(entry) === 'paused')
    .map(entry => entry.consultation.id);
  return entries.find(
    entry =>
      getEntryStatus(entry) === 'sending' &&
      !pausedConsultationIds.includes(entry.consultation.id),
  );
}

/**
 * Sends the entries of `outbox` one at a time while `socket` is connected, and retries a
 * transient failure with exponential backoff. Returns the function that stops it.
 *
 * @param {object} options
 * @param {(entry: import('./outbox').OutboxEntry) => Promise<void>} options.sendEntry
 */
export function startOutboxSender({ outbox, socket, sendEntry }) {
  let isStopped = false;
  let isFlushing = false;
  let retryTimer = null;
  let retryDelayMs = RETRY_MIN_DELAY_MS;

  const getNextEntry = () =>
    !isStopped && socket.isConnected() && findNextEntry(outbox.getEntries());

  async function processEntry(entry) {
    try {
      await sendEntry(entry);
    } catch (error) {
      const errorCode = getErrorCode(error);
      if (TRANSIENT_ERROR_CODES.includes(errorCode)) {
        throw error;
      }
      await outbox.setErrorCode(entry.id, errorCode);
      return;
    }
    await outbox.removeEntry(entry.id);
  }

  async function flushEntries() {
    if (isFlushing || retryTimer) {
      return;
    }
    isFlushing = true;
    try {
      for (let entry = getNextEntry(); entry; entry = getNextEntry()) {
        await processEntry(entry);
        retryDelayMs = RETRY_MIN_DELAY_MS;
      }
    } catch {
      retryTimer = setTimeout(retryNow, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, RETRY_MAX_DELAY_MS);
    } finally {
      isFlushing = false;
    }
  }

  function retryNow() {
    clearTimeout(retryTimer);
    retryTimer = null;
    flushEntries();
  }

  const unsubscribeFromOutbox = outbox.subscribe(flushEntries);
  const unsubscribeFromSocket = socket.subscribe('connected', retryNow);
  outbox.loadEntries();

  return function stopOutboxSender() {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribeFromOutbox();
    unsubscribeFromSocket();
  };
}
