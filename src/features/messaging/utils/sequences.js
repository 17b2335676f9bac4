function indexBySequence(messages) {
  return new Map(messages.map(message => [message.sequence, message]));
}

/** Returns both lists as one, in sequence order. `newMessages` replace their earlier copies. */
export function mergeMessages(messages, newMessages) {
  const messagesBySequence = indexBySequence(messages);
  for (const message of newMessages) {
    messagesBySequence.set(message.sequence, message);
  }
  return [...messagesBySequence.values()].sort(
    (a, b) => a.sequence - b.sequence,
  );
}

/** Returns the messages after the last sequence gap. Earlier ones are loaded again on scroll. */
export function getContiguousSuffix(messages) {
  let startIndex = messages.length - 1;
  while (
    startIndex > 0 &&
    messages[startIndex - 1].sequence === messages[startIndex].sequence - 1
  ) {
    startIndex -= 1;
  }
  return messages.slice(startIndex);
}

export function getLastSequence(messages) {
  return messages.at(-1)?.sequence ?? 0;
}

/** Returns the `candidates` that are not in `messages`, or that add a delivery time. */
export function selectChangedMessages(messages, candidates) {
  const messagesBySequence = indexBySequence(messages);
  return candidates.filter(candidate => {
    const message = messagesBySequence.get(candidate.sequence);
    return !message || (candidate.deliveredAt && !message.deliveredAt);
  });
}
