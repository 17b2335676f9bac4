import {
  ACKNOWLEDGEMENT_TIMEOUT_MS,
  CONNECTION_TIMEOUT_MS,
  createSocket,
  HEARTBEAT_INTERVAL_MS,
} from './socket';

const LONGEST_RECONNECT_DELAY_MS = 1000;

let connections;

class FakeWebSocket extends EventTarget {
  readyState = 0;
  sentFrames = [];

  constructor(url) {
    super();
    this.url = url;
    connections.push(this);
  }

  send(text) {
    const frame = JSON.parse(text);
    this.sentFrames.push(frame);
    if (frame.type === 'presence') {
      this.receiveFrame({ type: 'ack', requestId: frame.requestId });
    }
  }

  open() {
    this.readyState = 1;
    this.dispatchEvent(new Event('open'));
  }

  close(code) {
    this.readyState = 3;
    this.dispatchEvent(Object.assign(new Event('close'), { code }));
  }

  receiveFrame(frame) {
    this.dispatchEvent(
      new MessageEvent('message', { data: JSON.stringify(frame) }),
    );
  }
}

async function connectSocket({ handshakeDurationMs = 0 } = {}) {
  const onUnauthorized = jest.fn();
  const socket = createSocket({
    url: 'wss://terazi.test/socket',
    token: 'token-1',
    onUnauthorized,
  });
  socket.reconnect();
  await jest.advanceTimersByTimeAsync(handshakeDurationMs);
  const [connection] = connections;
  connection.open();
  connection.receiveFrame({ type: 'auth.ok' });
  return { socket, connection, onUnauthorized };
}

function getLastRequestId(connection) {
  return connection.sentFrames.at(-1).requestId;
}

beforeEach(() => {
  jest.useFakeTimers();
  connections = [];
  globalThis.WebSocket = FakeWebSocket;
});

describe('socket', () => {
  it('sends the token in the first frame, not in the URL', async () => {
    const { connection } = await connectSocket();

    expect(connection.url).toBe('wss://terazi.test/socket');
    expect(connection.sentFrames[0]).toEqual({
      type: 'auth',
      data: { token: 'token-1' },
    });
  });

  it('resolves a request with the data of its acknowledgement', async () => {
    const { socket, connection } = await connectSocket();

    const reply = socket.request('message.send', {});
    connection.receiveFrame({
      type: 'ack',
      requestId: getLastRequestId(connection),
      data: { sequence: 7 },
    });

    await expect(reply).resolves.toEqual({ sequence: 7 });
  });

  it("rejects a request with the server's error code", async () => {
    const { socket, connection } = await connectSocket();

    const reply = socket.request('message.send', {});
    connection.receiveFrame({
      type: 'error',
      requestId: getLastRequestId(connection),
      data: { errors: [{ code: 'throttled' }] },
    });

    await expect(reply).rejects.toMatchObject({ code: 'throttled' });
  });

  it('rejects a pending request when the connection closes', async () => {
    const { socket, connection } = await connectSocket();

    const reply = socket.request('message.send', {});
    connection.close(1006);

    await expect(reply).rejects.toMatchObject({ code: 'network' });
  });

  it('opens a new connection when a request gets no reply', async () => {
    const { socket } = await connectSocket();

    socket.request('message.send', {}).catch(() => {});
    await jest.advanceTimersByTimeAsync(
      ACKNOWLEDGEMENT_TIMEOUT_MS + LONGEST_RECONNECT_DELAY_MS,
    );

    expect(connections).toHaveLength(2);
  });

  it('passes an event to its subscribers until they unsubscribe', async () => {
    const { socket, connection } = await connectSocket();
    const handler = jest.fn();
    const unsubscribe = socket.subscribe('consultation.status', handler);

    connection.receiveFrame({ type: 'consultation.status', data: { id: 1 } });
    unsubscribe();
    connection.receiveFrame({ type: 'consultation.status', data: { id: 2 } });

    expect(handler.mock.calls).toEqual([[{ id: 1 }]]);
  });

  it('sends a heartbeat at once and at every interval', async () => {
    const { connection } = await connectSocket();

    await jest.advanceTimersByTimeAsync(2 * HEARTBEAT_INTERVAL_MS);

    expect(
      connection.sentFrames.filter(frame => frame.type === 'presence'),
    ).toHaveLength(3);
  });

  it('waits for a slow handshake', async () => {
    const { socket } = await connectSocket({
      handshakeDurationMs: CONNECTION_TIMEOUT_MS - 1,
    });

    expect(socket.isConnected()).toBe(true);
  });

  it('reconnects after the connection drops', async () => {
    const { connection } = await connectSocket();

    connection.close(1006);
    await jest.advanceTimersByTimeAsync(LONGEST_RECONNECT_DELAY_MS);

    expect(connections).toHaveLength(2);
  });

  it('ends the session instead of reconnecting when the token is rejected', async () => {
    const { connection, onUnauthorized } = await connectSocket();

    connection.close(4401);
    await jest.advanceTimersByTimeAsync(LONGEST_RECONNECT_DELAY_MS);

    expect(onUnauthorized).toHaveBeenCalledTimes(1);
    expect(connections).toHaveLength(1);
  });
});
