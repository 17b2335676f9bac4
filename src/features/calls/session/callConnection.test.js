import { CONSULTATION_ID } from '../../../../test/consultationFixtures';
import { otherKeyring } from '../../../../test/encryptionFixtures';
import { createFakeCallServer } from '../../../../test/calls/fakeCallServer';
import {
  CALL_HEARTBEAT_INTERVAL_MS,
  CONNECTION_TIMEOUT_MS,
} from './callConnection';
import { PEER_TIMEOUT_MS } from './remotePeer';

let server;
let client;
let lawyer;

const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const getStatus = device => device.session.getState().status;

function listFrames(device, frameType) {
  return device.socket.request.mock.calls
    .filter(([type]) => type === frameType)
    .map(([, data]) => data);
}

async function joinDevices(...devices) {
  await Promise.all(devices.map(device => device.joinCall()));
  await flushPromises();
}

function expectOneConnection(...devices) {
  for (const device of devices) {
    expect(getStatus(device)).toBe('connected');
    expect(device.transports.filter(({ isClosed }) => !isClosed)).toHaveLength(
      1,
    );
  }
}

beforeEach(() => {
  jest.useFakeTimers();
  server = createFakeCallServer();
  client = server.createDevice('client');
  lawyer = server.createDevice('lawyer');
});

describe('joining', () => {
  it('waits for the peer without a timeout', async () => {
    await joinDevices(client);
    await jest.advanceTimersByTimeAsync(CONNECTION_TIMEOUT_MS * 2);

    expect(getStatus(client)).toBe('waiting');
  });

  it('connects when the client joins first', async () => {
    await joinDevices(client);
    await joinDevices(lawyer);

    expectOneConnection(client, lawyer);
  });

  it('connects when the lawyer joins first', async () => {
    await joinDevices(lawyer);
    await joinDevices(client);

    expectOneConnection(client, lawyer);
  });

  it('connects when both join at the same time', async () => {
    await joinDevices(client, lawyer);

    expectOneConnection(client, lawyer);
  });

  it('waits again when the peer hangs up', async () => {
    await joinDevices(client, lawyer);

    lawyer.session.hangUp();
    await flushPromises();

    expect(getStatus(client)).toBe('waiting');
  });

  it('connects over a new transport when the peer rejoins', async () => {
    await joinDevices(client, lawyer);

    lawyer.session.hangUp();
    await joinDevices(lawyer);

    expectOneConnection(client, lawyer);
    expect(client.transports).toHaveLength(2);
  });

  it('stays with the latest join while an earlier one still signals', async () => {
    const secondClient = server.createDevice('client');
    await joinDevices(client, lawyer);

    await joinDevices(secondClient);
    await jest.advanceTimersByTimeAsync(CALL_HEARTBEAT_INTERVAL_MS);

    expectOneConnection(secondClient, lawyer);
    expect(lawyer.transports).toHaveLength(2);
  });

  it('ends when the same user joins from another device', async () => {
    await joinDevices(client);

    client.socket.emit('call.joined', {
      consultationId: CONSULTATION_ID,
      joinNumber: 2,
    });

    expect(client.session.getState().endReason).toBe('replaced');
  });
});

describe('faults', () => {
  it('connects at the next heartbeat after signals were lost', async () => {
    const relayFrame = client.socket.request.getMockImplementation();
    client.socket.request.mockImplementation(async () => {});
    await joinDevices(client, lawyer);

    client.socket.request.mockImplementation(relayFrame);
    await jest.advanceTimersByTimeAsync(CALL_HEARTBEAT_INTERVAL_MS);

    expectOneConnection(client, lawyer);
  });

  it('stays connected while only the socket is down', async () => {
    await joinDevices(client, lawyer);

    client.socket.setConnected(false);
    await jest.advanceTimersByTimeAsync(CONNECTION_TIMEOUT_MS);

    expectOneConnection(client, lawyer);
  });

  it('receives the missed state of the peer when the socket reconnects', async () => {
    await joinDevices(client, lawyer);
    client.socket.setConnected(false);
    lawyer.session.localMedia.setMuted(true);
    await flushPromises();

    client.socket.setConnected(true);
    await flushPromises();

    expect(client.session.getState().peerMedia.isMuted).toBe(true);
  });

  it('replaces the socket connection when the media drops', async () => {
    await joinDevices(client, lawyer);

    client.transports[0].setConnected(false);

    expect(client.socket.reconnect).toHaveBeenCalledTimes(1);
  });

  it('fails when the media to a present peer does not return', async () => {
    await joinDevices(client, lawyer);

    client.transports[0].setConnected(false);
    await jest.advanceTimersByTimeAsync(CONNECTION_TIMEOUT_MS);

    expect(client.session.getState().endReason).toBe('failed');
  });

  it('waits again when the peer disappears without hanging up', async () => {
    await joinDevices(client, lawyer);

    lawyer.socket.setConnected(false);
    client.transports[0].setConnected(false);
    await jest.advanceTimersByTimeAsync(PEER_TIMEOUT_MS);

    expect(getStatus(client)).toBe('waiting');
  });
});

describe('encryption', () => {
  it('sends the server no readable negotiation', async () => {
    await joinDevices(client, lawyer);

    const frames = listFrames(client, 'call.signal');
    const decodedText = frames
      .map(({ ciphertext }) => Buffer.from(ciphertext, 'base64'))
      .join();

    expect(lawyer.transports[0].remoteNegotiation).toEqual({
      sdp: 'fake offer',
    });
    expect(JSON.stringify(frames) + decodedText).not.toContain('fake offer');
  });

  it('opens no transport to a peer with another key', async () => {
    await joinDevices(client);

    await lawyer.joinCall({ keyring: otherKeyring });
    await flushPromises();

    expect(client.transports).toEqual([]);
    expect(client.onConsultationStale).toHaveBeenCalled();
  });

  it('ignores a replayed offer that was addressed to an earlier join', async () => {
    const envelopes = [];
    lawyer.socket.subscribe('call.signal', envelope =>
      envelopes.push(envelope),
    );
    await joinDevices(client, lawyer);
    client.socket.setConnected(false);
    lawyer.session.hangUp();
    await joinDevices(lawyer);

    [...envelopes].forEach(envelope =>
      lawyer.socket.emit('call.signal', envelope),
    );
    await flushPromises();

    expect(lawyer.transports[1].remoteNegotiation).toBeNull();
  });
});

it('reports attendance on joining, connecting, each interval and hanging up', async () => {
  await joinDevices(client, lawyer);
  await jest.advanceTimersByTimeAsync(CALL_HEARTBEAT_INTERVAL_MS);
  client.session.hangUp();
  await jest.advanceTimersByTimeAsync(CALL_HEARTBEAT_INTERVAL_MS);

  const reports = listFrames(client, 'call.heartbeat').map(
    ({ isConnected }) => isConnected,
  );

  expect(reports).toEqual([false, true, true, false]);
});

it('sends no video to a peer who chose audio only', async () => {
  await joinDevices(client, lawyer);

  await lawyer.session.localMedia.setAudioOnly(true);
  await flushPromises();

  expect(client.transports[0].localStreams).toEqual({
    audio: expect.anything(),
    video: null,
  });
});
