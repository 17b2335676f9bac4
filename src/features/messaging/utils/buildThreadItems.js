import { isSameDay } from 'date-fns/isSameDay';

import { getEntryStatus } from '../state/outbox';
import { isDecrypted } from './decryptThreadMessage';
import { getLastSequence } from './sequences';

/** Decryption authenticates the sender's key. For a locked message only the server's `senderId` is known. */
function isOwnMessage(message, { keyring, userId }) {
  return isDecrypted(message)
    ? keyring.hasKey(message.senderKey.id)
    : message.senderId === userId;
}

/** Returns the props of each `MessageRow`, newest first: the outbox `entries`, then the stored `messages`. */
export function buildThreadItems({
  messages,
  entries,
  keyring,
  userId,
  isUnverified,
}) {
  // A receipt covers the earlier messages too, including those read from the cache after it.
  const lastDeliveredSequence = getLastSequence(
    messages.filter(
      message => message.senderId === userId && message.deliveredAt,
    ),
  );
  const storedItems = messages.map(message => ({
    id: message.id,
    text: message.text,
    document: message.document,
    time: message.sentAt,
    isOwn: isOwnMessage(message, { keyring, userId }),
    isUnverified: isDecrypted(message) && isUnverified(message),
    status: message.sequence <= lastDeliveredSequence ? 'delivered' : 'sent',
  }));

  const storedIds = new Set(messages.map(message => message.id));
  const unsentItems = entries
    .filter(entry => !storedIds.has(entry.id))
    .map(entry => ({
      id: entry.id,
      text: entry.text,
      time: entry.queuedAt,
      isOwn: true,
      status: getEntryStatus(entry),
      errorCode: entry.errorCode,
    }));

  return [...storedItems, ...unsentItems]
    .map((item, index, items) => ({
      ...item,
      startsDay: index === 0 || !isSameDay(item.time, items[index - 1].time),
    }))
    .reverse();
}
