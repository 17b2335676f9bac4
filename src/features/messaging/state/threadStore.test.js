import { CONSULTATION_ID } from '../../../../test/consultationFixtures';
import {
  clientKeyring,
  otherKeyring,
} from '../../../../test/encryptionFixtures';
import { createFakeSocket } from '../../../../test/fakeSocket';
import {
  createClientStorage,
  createMessage,
  createMessages,
  mockMessages,
} from '../../../../test/messagingFixtures';
import { mockApi } from '../../../../test/mockApi';
import { CLIENT_ID } from '../../../../test/userFixtures';
import { createThreadStore } from './threadStore';

function createTestStore(options) {
  return createThreadStore({
    storage: createClientStorage(),
    socket: createFakeSocket(),
    keyring: clientKeyring,
    userId: CLIENT_ID,
    ...options,
  });
}

async function createSynchronizedStore(messages, options) {
  mockMessages(messages);
  const store = createTestStore(options);
  await store.synchronizeThread(CONSULTATION_ID);
  return store;
}

const getTexts = store =>
  store.getMessages(CONSULTATION_ID).map(message => message.text);

describe('thread store', () => {
  it('adds the next message without a request', async () => {
    const store = createTestStore();

    await store.addMessage(await createMessage({ sequence: 1 }));

    expect(getTexts(store)).toEqual(['Message 1']);
    expect(mockApi.history.get).toEqual([]);
  });

  it('fetches the message of a dropped event', async () => {
    const messages = await createMessages(3);
    mockMessages(messages);
    const store = createTestStore();

    await store.addMessage(messages[0]);
    await store.addMessage(messages[2]);

    expect(getTexts(store)).toEqual(['Message 1', 'Message 2', 'Message 3']);
  });

  it('adds a message once when its event and acknowledgement both arrive', async () => {
    const message = await createMessage({
      sequence: 1,
      keyring: clientKeyring,
    });
    const store = createTestStore();

    await Promise.all([store.addMessage(message), store.addMessage(message)]);

    expect(getTexts(store)).toEqual(['Message 1']);
  });

  it('fills a gap of more than one page when older messages are loaded', async () => {
    const messages = await createMessages(70);
    const store = await createSynchronizedStore(messages.slice(0, 2));
    mockMessages(messages);

    await store.synchronizeThread(CONSULTATION_ID);
    expect(getTexts(store)[0]).toBe('Message 21');

    await store.loadOlderMessages(CONSULTATION_ID);
    expect(getTexts(store)).toHaveLength(70);
  });

  it('loads older messages from the cache while the server is unreachable', async () => {
    const storage = createClientStorage();
    const onlineStore = await createSynchronizedStore(
      await createMessages(100),
      { storage },
    );
    await onlineStore.loadOlderMessages(CONSULTATION_ID);
    mockApi.reset();

    const restartedStore = createTestStore({ storage });
    await restartedStore.loadThread(CONSULTATION_ID);
    await restartedStore.loadOlderMessages(CONSULTATION_ID);

    expect(getTexts(restartedStore)).toHaveLength(100);
  });

  it('sends one delivery receipt for a page', async () => {
    const socket = createFakeSocket();

    await createSynchronizedStore(await createMessages(3), { socket });

    expect(socket.request.mock.calls).toEqual([
      ['message.delivered', { consultationId: CONSULTATION_ID, sequence: 3 }],
    ]);
  });

  it('keeps a delivery receipt when an earlier response arrives after it', async () => {
    const deliveredAt = '2027-02-01T10:00:00Z';
    const store = await createSynchronizedStore([
      await createMessage({ sequence: 1, keyring: clientKeyring }),
    ]);

    await store.applyDeliveryReceipt({
      consultationId: CONSULTATION_ID,
      sequence: 1,
      deliveredAt,
    });
    await store.synchronizeThread(CONSULTATION_ID);

    expect(store.getMessages(CONSULTATION_ID)).toMatchObject([{ deliveredAt }]);
  });

  it('decrypts a cached locked message once its key is restored', async () => {
    const storage = createClientStorage();
    const lockedStore = await createSynchronizedStore(await createMessages(1), {
      storage,
      keyring: otherKeyring,
    });

    const restoredStore = createTestStore({ storage });
    await restoredStore.loadThread(CONSULTATION_ID);

    expect([getTexts(lockedStore), getTexts(restoredStore)]).toEqual([
      [null],
      ['Message 1'],
    ]);
  });

  it('ignores plaintext that the server adds to a message', async () => {
    const [message] = await createMessages(1);

    const store = await createSynchronizedStore([
      { ...message, text: 'Not from the sender' },
    ]);

    expect(getTexts(store)).toEqual(['Message 1']);
  });

  it('shows fetched messages when the storage fails', async () => {
    const rejectOperation = () => Promise.reject(new Error('Storage is full'));
    const storage = { getItem: rejectOperation, setItem: rejectOperation };

    const store = await createSynchronizedStore(await createMessages(1), {
      storage,
    });

    expect(getTexts(store)).toEqual(['Message 1']);
  });
});
