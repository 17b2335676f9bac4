import { createStore } from '../../../utils/createStore';
import { fetchMessages } from '../api/messagingApi';
import { createTaskQueue } from '../utils/createTaskQueue';
import { decryptThreadMessage } from '../utils/decryptThreadMessage';
import {
  getContiguousSuffix,
  getLastSequence,
  mergeMessages,
  selectChangedMessages,
} from '../utils/sequences';
import { createMessageCache } from './messageCache';

/**
 * Holds each consultation's stored messages, decrypted, in sequence order and without gaps.
 * The server is the source of truth, so a failure of the cache is ignored.
 */
export function createThreadStore({ storage, socket, keyring, userId }) {
  const store = createStore({});
  const cache = createMessageCache(storage);
  const enqueueTask = createTaskQueue();

  /** Returns undefined until the thread is loaded from the cache. */
  const getMessages = consultationId => store.getState()[consultationId];

  function publishMessages(consultationId, newMessages) {
    const messages = mergeMessages(
      getMessages(consultationId) ?? [],
      newMessages,
    );
    store.setState({ [consultationId]: getContiguousSuffix(messages) });
  }

  function decryptMessages(consultationId, messages) {
    return Promise.all(
      messages.map(message =>
        decryptThreadMessage({ keyring, userId, consultationId, message }),
      ),
    );
  }

  async function publishCachedPage(consultationId, before) {
    const messages = await cache
      .readPage(consultationId, before)
      .catch(() => []);
    publishMessages(
      consultationId,
      await decryptMessages(consultationId, messages),
    );
  }

  function loadThread(consultationId) {
    return enqueueTask(async () => {
      if (!getMessages(consultationId)) {
        await publishCachedPage(consultationId);
      }
    });
  }

  function storeMessages(consultationId, messages) {
    return enqueueTask(async () => {
      const changedMessages = await decryptMessages(
        consultationId,
        selectChangedMessages(getMessages(consultationId), messages),
      );
      if (changedMessages.length > 0) {
        publishMessages(consultationId, changedMessages);
        await cache
          .writeMessages(consultationId, changedMessages)
          .catch(() => {});
      }
    });
  }

  async function receiveMessages(consultationId, messages) {
    await storeMessages(consultationId, messages);
    if (
      messages.some(
        message => message.senderId !== userId && !message.deliveredAt,
      )
    ) {
      const sequence = getLastSequence(messages);
      // The next synchronization repeats a lost receipt.
      socket
        .request('message.delivered', { consultationId, sequence })
        .catch(() => {});
    }
  }

  async function synchronizeThread(consultationId) {
    await loadThread(consultationId);
    await receiveMessages(
      consultationId,
      await fetchMessages({ consultationId }),
    );
  }

  return {
    getMessages,
    loadThread,
    subscribe: store.subscribe,
    synchronizeThread,

    /** Adds the message of an event or acknowledgement. After a sequence gap it fetches the last page. */
    async addMessage(message) {
      const { consultationId, sequence } = message;
      await loadThread(consultationId);
      if (sequence > getLastSequence(getMessages(consultationId)) + 1) {
        await synchronizeThread(consultationId);
      } else {
        await receiveMessages(consultationId, [message]);
      }
    },

    async applyDeliveryReceipt({ consultationId, sequence, deliveredAt }) {
      await loadThread(consultationId);
      const deliveredMessages = getMessages(consultationId)
        .filter(
          message =>
            message.senderId === userId && message.sequence <= sequence,
        )
        .map(message => ({ ...message, deliveredAt }));
      await storeMessages(consultationId, deliveredMessages);
    },

    /** Prepends a page from the cache, or else from the server. */
    async loadOlderMessages(consultationId) {
      const before = getMessages(consultationId)[0].sequence;
      await enqueueTask(() => publishCachedPage(consultationId, before));
      if (getMessages(consultationId)[0].sequence === before) {
        await storeMessages(
          consultationId,
          await fetchMessages({ consultationId, before }),
        );
      }
    },
  };
}
