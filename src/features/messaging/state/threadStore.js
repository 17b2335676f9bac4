import { createStore } from '../../../utils/createStore';
import { createTaskQueue } from '../../../utils/createTaskQueue';
import { fetchMessages } from '../api/messagingApi';
import {
  decryptThreadMessage,
  isDecrypted,
} from '../utils/decryptThreadMessage';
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

  const decryptMessage = (consultationId, message) =>
    decryptThreadMessage({ keyring, userId, consultationId, message });

  async function publishCachedPage(consultationId, before) {
    const cachedMessages = await cache
      .readPage(consultationId, before)
      .catch(() => []);
    const messages = await Promise.all(
      cachedMessages.map(message =>
        isDecrypted(message)
          ? message
          : decryptMessage(consultationId, message),
      ),
    );
    publishMessages(consultationId, messages);
  }

  async function publishAndCacheMessages(consultationId, messages) {
    if (messages.length > 0) {
      publishMessages(consultationId, messages);
      await cache.writeMessages(consultationId, messages).catch(() => {});
    }
  }

  function loadThread(consultationId) {
    return enqueueTask(async () => {
      if (!getMessages(consultationId)) {
        await publishCachedPage(consultationId);
      }
    });
  }

  function storeMessages(consultationId, serverMessages) {
    return enqueueTask(async () => {
      const changedMessages = selectChangedMessages(
        getMessages(consultationId),
        serverMessages,
      );
      const messages = await Promise.all(
        changedMessages.map(message => decryptMessage(consultationId, message)),
      );
      await publishAndCacheMessages(consultationId, messages);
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
      await enqueueTask(() => {
        const deliveredMessages = getMessages(consultationId)
          .filter(
            message =>
              message.senderId === userId &&
              message.sequence <= sequence &&
              !message.deliveredAt,
          )
          .map(message => ({ ...message, deliveredAt }));
        return publishAndCacheMessages(consultationId, deliveredMessages);
      });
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
