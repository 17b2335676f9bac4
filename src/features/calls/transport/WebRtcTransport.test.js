import { createFakeWebrtc } from '../../../../test/platform/webrtc';
import {
  ICE_RESTART_DELAY_MS,
  ICE_RESTART_INTERVAL_MS,
  WebRtcTransport,
} from './WebRtcTransport';

const ICE_SERVERS = [{ urls: ['turn:turn.terazi.test'] }];

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

function createEndpoint(options) {
  const webrtc = createFakeWebrtc();
  const callbacks = {
    onNegotiation: jest.fn(),
    onConnectionChange: jest.fn(),
    onRemoteVideo: jest.fn(),
    onError: jest.fn(),
  };
  const transport = new WebRtcTransport({
    webrtc,
    iceServers: ICE_SERVERS,
    isVideo: true,
    ...callbacks,
    ...options,
  });
  return {
    ...callbacks,
    webrtc,
    transport,
    connection: webrtc.peerConnections[0],
  };
}

async function deliverNegotiation(sender, recipient) {
  await flushPromises();
  recipient.transport.applyNegotiation(sender.onNegotiation.mock.lastCall[0]);
  await flushPromises();
}

async function connectEndpoints() {
  const offerer = createEndpoint({ isOfferer: true });
  const answerer = createEndpoint({ isOfferer: false });
  await deliverNegotiation(offerer, answerer);
  await deliverNegotiation(answerer, offerer);
  offerer.connection.emitConnectionState('connected');
  answerer.connection.emitConnectionState('connected');
  return { offerer, answerer };
}

beforeEach(() => jest.useFakeTimers());

describe('negotiation', () => {
  it('uses only the given ICE servers', () => {
    const { connection } = createEndpoint({ isOfferer: true });

    expect(connection.configuration.iceServers).toEqual(ICE_SERVERS);
  });

  it('makes one offer when both sides start at the same time', async () => {
    const offerer = createEndpoint({ isOfferer: true });
    const answerer = createEndpoint({ isOfferer: false });
    await flushPromises();

    expect(offerer.onNegotiation).toHaveBeenCalledTimes(1);
    expect(answerer.onNegotiation).not.toHaveBeenCalled();
  });

  it('offers no video in a voice call', () => {
    const { connection } = createEndpoint({ isOfferer: true, isVideo: false });

    expect(connection.transceivers).toMatchObject([
      { receiver: { track: { kind: 'audio' } } },
    ]);
  });

  it('adds candidates that were gathered before the offer was delivered', async () => {
    const offerer = createEndpoint({ isOfferer: true });
    const answerer = createEndpoint({ isOfferer: false });
    await flushPromises();
    offerer.connection.emitCandidate('first');
    offerer.connection.emitCandidate('second');

    await deliverNegotiation(offerer, answerer);

    expect(answerer.connection.remoteCandidates).toEqual(['first', 'second']);
  });

  it('applies a repeated negotiation once', async () => {
    const { offerer, answerer } = await connectEndpoints();
    answerer.connection.emitCandidate('first');

    await deliverNegotiation(answerer, offerer);
    await deliverNegotiation(answerer, offerer);

    expect(offerer.connection.remoteCandidates).toEqual(['first']);
    expect(offerer.onError).not.toHaveBeenCalled();
  });

  it('reports a description that the connection rejects', async () => {
    const { transport, onError } = createEndpoint({ isOfferer: false });

    transport.applyNegotiation({
      round: 1,
      description: { type: 'answer' },
      candidates: [],
    });
    await flushPromises();

    expect(onError).toHaveBeenCalledTimes(1);
  });

  it('answers with the tracks that were set before the offer', async () => {
    const offerer = createEndpoint({ isOfferer: true });
    const answerer = createEndpoint({ isOfferer: false });
    const audio = await answerer.webrtc.getUserMedia({ audio: true });
    answerer.transport.setLocalStreams({ audio, video: null });

    await deliverNegotiation(offerer, answerer);

    expect(answerer.connection.transceivers).toMatchObject([
      { direction: 'sendrecv', sender: { track: audio.getTracks()[0] } },
      { direction: 'sendrecv', sender: { track: null } },
    ]);
  });
});

describe('ICE restart', () => {
  it('completes one restart when both sides lose the connection at once', async () => {
    const { offerer, answerer } = await connectEndpoints();

    offerer.connection.emitConnectionState('disconnected');
    answerer.connection.emitConnectionState('disconnected');
    await jest.advanceTimersByTimeAsync(ICE_RESTART_DELAY_MS);
    await deliverNegotiation(offerer, answerer);
    await deliverNegotiation(answerer, offerer);

    expect([offerer.connection, answerer.connection]).toMatchObject([
      { iceRestartCount: 1, signalingState: 'stable' },
      { iceRestartCount: 0, signalingState: 'stable' },
    ]);
  });

  it('is skipped when the connection recovers by itself', async () => {
    const { offerer } = await connectEndpoints();

    offerer.connection.emitConnectionState('disconnected');
    offerer.connection.emitConnectionState('connected');
    await jest.advanceTimersByTimeAsync(ICE_RESTART_INTERVAL_MS);

    expect(offerer.connection.iceRestartCount).toBe(0);
  });

  it('is repeated when an answered restart does not connect', async () => {
    const { offerer, answerer } = await connectEndpoints();
    offerer.connection.emitConnectionState('disconnected');
    await jest.advanceTimersByTimeAsync(ICE_RESTART_DELAY_MS);
    await deliverNegotiation(offerer, answerer);
    await deliverNegotiation(answerer, offerer);

    await jest.advanceTimersByTimeAsync(ICE_RESTART_INTERVAL_MS);

    expect(offerer.connection.iceRestartCount).toBe(2);
  });

  it('is not repeated while its offer has no answer', async () => {
    const { offerer } = await connectEndpoints();
    offerer.connection.emitConnectionState('disconnected');
    await jest.advanceTimersByTimeAsync(ICE_RESTART_DELAY_MS);

    offerer.connection.emitConnectionState('failed');
    await jest.advanceTimersByTimeAsync(ICE_RESTART_INTERVAL_MS);

    expect(offerer.connection.iceRestartCount).toBe(1);
  });
});

it('runs no callback after it is closed during negotiation', async () => {
  const { transport, onNegotiation, onError } = createEndpoint({
    isOfferer: true,
  });
  await Promise.resolve();

  transport.close();
  await flushPromises();

  expect(onNegotiation).not.toHaveBeenCalled();
  expect(onError).not.toHaveBeenCalled();
});
