import { getServerNow } from '../../../api/serverClock';
import { generateUuid } from '../../../crypto/random';
import { createStore } from '../../../utils/createStore';
import { createTaskQueue } from '../../../utils/createTaskQueue';

const OUTBOX_KEY = 'outbox';
const KEY_ERROR_CODES = [
  'key_replaced',
  'peer_key_changed',
  'peer_key_missing',
];

/**
 * @typedef {object} OutboxEntry
 * @property {string} id The id of the message.
 * @property {object} consultation Its id, and its participants with their keys.
 * @property {string} text
 * @property {number} queuedAt Epoch milliseconds.
 * @property {string | null} errorCode Why the last attempt was refused.
 */

/** A `paused` entry waits until the peer's new key is accepted; a `failed` one, until the user acts. */
export function getEntryStatus({ errorCode }) {
  if (!errorCode) {
    return 'sending';
  }
  return KEY_ERROR_CODES.includes(errorCode) ? 'paused' : 'failed';
}

function selectKeyFields({ id, client, lawyer }) {
  const selectKey = participant =>
    participant && { id: participant.id, key: participant.key };
  return { id, client: selectKey(client), lawyer: selectKey(lawyer) };
}

async function readEntries(storage) {
  return (await storage.getItem(OUTBOX_KEY)) ?? [];
}

export async function countUnsentMessages(storage) {
  return (await readEntries(storage)).length;
}

/** Holds the unsent messages, oldest first. A change is stored before it is published. */
export function createOutbox(storage) {
  const store = createStore({ entries: [] });
  const enqueueTask = createTaskQueue();

  const getEntries = () => store.getState().entries;

  function updateEntries(transformEntries) {
    return enqueueTask(async () => {
      const entries = transformEntries(await readEntries(storage));
      await storage.setItem(OUTBOX_KEY, entries);
      store.setState({ entries });
    });
  }

  function updateMatchingEntries(isMatch, changes) {
    return updateEntries(entries =>
      entries.map(entry => (isMatch(entry) ? { ...entry, ...changes } : entry)),
    );
  }

  return {
    getEntries,
    subscribe: store.subscribe,

    loadEntries: () =>
      enqueueTask(async () =>
        store.setState({ entries: await readEntries(storage) }),
      ),

    addEntry({ consultation, text }) {
      const entry = {
        id: generateUuid(),
        consultation: selectKeyFields(consultation),
        text,
        queuedAt: getServerNow(),
        errorCode: null,
      };
      return updateEntries(entries => [...entries, entry]);
    },

    removeEntry: id =>
      updateEntries(entries => entries.filter(entry => entry.id !== id)),

    /** An `errorCode` of null queues the entry again. */
    setErrorCode: (id, errorCode) =>
      updateMatchingEntries(entry => entry.id === id, { errorCode }),

    /** Queues the paused entries of `consultation` again, with its current keys. */
    resumeEntries: consultation =>
      updateMatchingEntries(
        entry =>
          entry.consultation.id === consultation.id &&
          getEntryStatus(entry) !== 'failed',
        { consultation: selectKeyFields(consultation), errorCode: null },
      ),
  };
}
