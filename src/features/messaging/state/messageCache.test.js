import { createClientStorage } from '../../../../test/messagingFixtures';
import { createMessageCache } from './messageCache';

const KILOBYTE_TEXT = 'a'.repeat(1024);

function createCachedMessages({ count, text = KILOBYTE_TEXT, startMs = 0 }) {
  return Array.from({ length: count }, (_, index) => ({
    sequence: index + 1,
    text,
    sentAt: new Date(startMs + index * 1000).toISOString(),
  }));
}

describe('message cache', () => {
  let storage;
  let cache;

  beforeEach(() => {
    storage = createClientStorage();
    cache = createMessageCache(storage);
  });

  it('keeps the newest of 3,000 messages of 1 KB within the storage limits', async () => {
    await cache.writeMessages('a', createCachedMessages({ count: 3000 }));

    expect((await cache.readPage('a')).at(-1).sequence).toBe(3000);
    expect(await cache.readPage('a', 1000)).toEqual([]);
  });

  it('evicts no draft and no unsent message', async () => {
    await storage.setItem('outbox', [{ text: 'Unsent' }]);
    await storage.setItem('composerDrafts/a', 'Draft');

    await cache.writeMessages('a', createCachedMessages({ count: 3000 }));

    expect(await storage.getItem('outbox')).toEqual([{ text: 'Unsent' }]);
    expect(await storage.getItem('composerDrafts/a')).toBe('Draft');
  });

  it('does not evict a recent thread for the history of an older one', async () => {
    await cache.writeMessages(
      'recent',
      createCachedMessages({ count: 1, startMs: Date.now() }),
    );

    await cache.writeMessages('older', createCachedMessages({ count: 3000 }));

    expect(await cache.readPage('recent')).toHaveLength(1);
  });

  it('stores a page of the longest messages', async () => {
    await cache.writeMessages(
      'a',
      createCachedMessages({ count: 50, text: '😀'.repeat(8000) }),
    );

    expect(await cache.readPage('a')).toHaveLength(50);
  });

  it('reads one page of a long thread', async () => {
    await cache.writeMessages('a', createCachedMessages({ count: 500 }));

    const page = await cache.readPage('a', 201);

    expect([page[0].sequence, page.at(-1).sequence]).toEqual([126, 200]);
  });
});
