import { createFakeSocket } from '../../../../test/fakeSocket';
import { createClientStorage } from '../../../../test/messagingFixtures';
import { CodedError } from '../../../api/errors';
import { countUnsentMessages, createOutbox } from './outbox';
import {
  RETRY_MAX_DELAY_MS,
  RETRY_MIN_DELAY_MS,
  startOutboxSender,
} from './outboxSender';

const CONSULTATION = { id: 'first' };

const createError = code =>
  new CodedError(code, `Test error with code=${code}`);

describe('outbox sender', () => {
  let storage;
  let outbox;
  let socket;
  let sendEntry;

  beforeEach(() => {
    jest.useFakeTimers();
    storage = createClientStorage();
    outbox = createOutbox(storage);
    socket = createFakeSocket();
    sendEntry = jest.fn(async () => {});
  });

  const queueTexts = (texts, consultation = CONSULTATION) =>
    Promise.all(texts.map(text => outbox.addEntry({ consultation, text })));

  const getAttemptedTexts = () =>
    sendEntry.mock.calls.map(([entry]) => entry.text);

  async function startSender() {
    const stopSender = startOutboxSender({ outbox, socket, sendEntry });
    await jest.advanceTimersByTimeAsync(0);
    return stopSender;
  }

  it('keeps the order when the first attempt after reconnecting fails', async () => {
    socket.setConnected(false);
    await startSender();
    await queueTexts(['A', 'B', 'C']);
    sendEntry.mockRejectedValueOnce(createError('timeout'));

    socket.setConnected(true);
    await jest.advanceTimersByTimeAsync(RETRY_MIN_DELAY_MS);

    expect(getAttemptedTexts()).toEqual(['A', 'A', 'B', 'C']);
  });

  it('sends the stored entries after a restart, with their original ids', async () => {
    await queueTexts(['A']);
    const [entry] = outbox.getEntries();

    outbox = createOutbox(storage);
    await startSender();

    expect(sendEntry.mock.calls).toEqual([[entry]]);
  });

  it('removes an entry from the storage only once it is sent', async () => {
    await queueTexts(['A', 'B']);
    sendEntry.mockResolvedValueOnce().mockRejectedValue(createError('network'));

    await startSender();

    expect(await countUnsentMessages(storage)).toBe(1);
  });

  it('doubles the retry delay up to the maximum', async () => {
    const startMs = Date.now();
    const attemptSeconds = [];
    sendEntry.mockImplementation(async () => {
      attemptSeconds.push((Date.now() - startMs) / 1000);
      throw createError('error');
    });
    await queueTexts(['A']);

    await startSender();
    await jest.advanceTimersByTimeAsync(100_000);

    expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
  });

  it('retries without a delay when the socket reconnects', async () => {
    await queueTexts(['A']);
    sendEntry.mockRejectedValueOnce(createError('network'));
    await startSender();

    socket.setConnected(true);

    expect(getAttemptedTexts()).toEqual(['A', 'A']);
  });

  it('keeps a refused entry and sends the next', async () => {
    await queueTexts(['A', 'B']);
    sendEntry.mockRejectedValueOnce(createError('action_not_permitted'));

    await startSender();

    expect(outbox.getEntries()).toMatchObject([
      { text: 'A', errorCode: 'action_not_permitted' },
    ]);
  });

  it('pauses only the consultation whose key was replaced', async () => {
    await queueTexts(['A', 'B']);
    await queueTexts(['C'], { id: 'second' });
    sendEntry.mockRejectedValueOnce(createError('key_replaced'));

    await startSender();

    expect(getAttemptedTexts()).toEqual(['A', 'C']);
  });

  it('resumes paused entries in order', async () => {
    await queueTexts(['A', 'B']);
    sendEntry.mockRejectedValueOnce(createError('key_replaced'));
    await startSender();

    await outbox.resumeEntries(CONSULTATION);
    await jest.advanceTimersByTimeAsync(0);

    expect(getAttemptedTexts()).toEqual(['A', 'A', 'B']);
  });

  it('does not retry after it is stopped', async () => {
    await queueTexts(['A']);
    sendEntry.mockRejectedValue(createError('network'));
    const stopSender = await startSender();

    stopSender();
    await jest.advanceTimersByTimeAsync(RETRY_MAX_DELAY_MS);

    expect(getAttemptedTexts()).toEqual(['A']);
  });
});
