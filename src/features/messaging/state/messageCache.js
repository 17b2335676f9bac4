import { encodeUtf8 } from '../../../crypto/utf8';
import { mergeMessages } from '../utils/sequences';

// Android's AsyncStorage holds 2 MB per value and 6 MB in total, and base64 adds a third.
const MAX_CACHE_SIZE_BYTES = 2_000_000;
const MESSAGES_PER_CHUNK = 25;
const CHUNKS_PER_PAGE = 3;
const INDEX_KEY = 'messageCache/index';

const getChunkIndex = sequence =>
  Math.floor((sequence - 1) / MESSAGES_PER_CHUNK);

const getChunkKey = ({ consultationId, chunkIndex }) =>
  `messageCache/${consultationId}/${chunkIndex}`;

/** Splits the index `entries` into those with the newest messages that fit the limit, and the rest. */
function partitionBySizeLimit(entries) {
  const newestFirst = [...entries].sort(
    (a, b) => b.lastSentAtMs - a.lastSentAtMs,
  );
  let totalSizeBytes = 0;
  const keptEntries = newestFirst.filter(entry => {
    totalSizeBytes += entry.sizeBytes;
    return totalSizeBytes <= MAX_CACHE_SIZE_BYTES;
  });
  return { keptEntries, evictedEntries: newestFirst.slice(keptEntries.length) };
}

/** Keeps the newest decrypted messages in `storage`, in chunks. Calls must not overlap. */
export function createMessageCache(storage) {
  const readList = async key => (await storage.getItem(key)) ?? [];

  async function updateChunk(chunk, newMessages) {
    const key = getChunkKey(chunk);
    const messages = mergeMessages(await readList(key), newMessages);
    const entry = {
      ...chunk,
      sizeBytes: encodeUtf8(JSON.stringify(messages)).length,
      lastSentAtMs: Date.parse(messages.at(-1).sentAt),
    };
    const otherEntries = (await readList(INDEX_KEY)).filter(
      other => getChunkKey(other) !== key,
    );
    const { keptEntries, evictedEntries } = partitionBySizeLimit([
      entry,
      ...otherEntries,
    ]);

    // In this order an interruption leaves no chunk that the index does not count.
    for (const evictedEntry of evictedEntries) {
      await storage.removeItem(getChunkKey(evictedEntry));
    }
    await storage.setItem(INDEX_KEY, keptEntries);
    if (keptEntries.includes(entry)) {
      await storage.setItem(key, messages);
    }
  }

  return {
    /** Resolves with the last cached messages before the sequence `before`. They can have gaps. */
    async readPage(consultationId, before = Infinity) {
      const entries = (await readList(INDEX_KEY))
        .filter(
          entry =>
            entry.consultationId === consultationId &&
            entry.chunkIndex <= getChunkIndex(before - 1),
        )
        .sort((a, b) => a.chunkIndex - b.chunkIndex)
        .slice(-CHUNKS_PER_PAGE);
      const chunks = await Promise.all(
        entries.map(entry => readList(getChunkKey(entry))),
      );
      return chunks.flat().filter(message => message.sequence < before);
    },

    async writeMessages(consultationId, messages) {
      const chunkIndexes = new Set(
        messages.map(message => getChunkIndex(message.sequence)),
      );
      for (const chunkIndex of chunkIndexes) {
        await updateChunk(
          { consultationId, chunkIndex },
          messages.filter(
            message => getChunkIndex(message.sequence) === chunkIndex,
          ),
        );
      }
    },
  };
}
