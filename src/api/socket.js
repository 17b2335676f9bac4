import ReconnectingWebSocket from 'partysocket/ws';

import { CodedError } from './errors';

export const HEARTBEAT_INTERVAL_MS = 20_000;
export const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;
// partysocket's default of 4 seconds is too short for TLS on a weak mobile network.
export const CONNECTION_TIMEOUT_MS = 15_000;
const RECONNECT_MIN_DELAY_MS = 500;
const RECONNECT_MAX_DELAY_MS = 10_000;
const UNAUTHORIZED_CLOSE_CODE = 4401;

/**
 * Creates the authenticated, reconnecting connection described in
 * docs/socket.md. Besides the server's events, subscribers receive `connected`
 * and `disconnected`.
 *
 * @param {object} options
 * @param {string} options.url
 * @param {string} options.token
 * @param {() => void} options.onUnauthorized Called when the server rejects `token`.
 */
export function createSocket({ url, token, onUnauthorized }) {
  const connection = new ReconnectingWebSocket(url, null, {
    startClosed: true,
    maxEnqueuedMessages: 0,
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    // The jitter spreads the reconnections that follow a server restart.
    minReconnectionDelay: RECONNECT_MIN_DELAY_MS * (1 + Math.random()),
    maxReconnectionDelay: RECONNECT_MAX_DELAY_MS,
    reconnectionDelayGrowFactor: 2,
    shouldReconnectOnClose: event => event.code !== UNAUTHORIZED_CLOSE_CODE,
  });
  const subscriptions = new Set();
  const pendingRequests = new Map();
  let requestCount = 0;
  let isAuthenticated = false;
  let heartbeatTimer;

  function emitEvent(type, data) {
    for (const subscription of [...subscriptions]) {
      if (subscription.type === type) {
        subscription.handler(data);
      }
    }
  }

  function removePendingRequest(requestId) {
    const pendingRequest = pendingRequests.get(requestId);
    pendingRequests.delete(requestId);
    clearTimeout(pendingRequest?.timer);
    return pendingRequest;
  }

  function rejectRequest(requestId, code, message) {
    removePendingRequest(requestId)?.reject(new CodedError(code, message));
  }

  /** Sends a frame and resolves with the data of its acknowledgement. */
  function request(type, data) {
    return new Promise((resolve, reject) => {
      if (!isAuthenticated) {
        throw new CodedError('network', `Socket is closed for type=${type}`);
      }
      requestCount += 1;
      const requestId = String(requestCount);
      const timer = setTimeout(() => {
        rejectRequest(requestId, 'timeout', `No reply to type=${type}`);
        // After a network change the connection can be dead without closing.
        connection.reconnect();
      }, ACKNOWLEDGEMENT_TIMEOUT_MS);
      pendingRequests.set(requestId, { resolve, reject, timer });
      connection.send(JSON.stringify({ type, data, requestId }));
    });
  }

  function sendHeartbeat() {
    // A timeout reconnects, and the next heartbeat repeats a refused one.
    request('presence', {}).catch(() => {});
  }

  function handleAuthenticated() {
    isAuthenticated = true;
    sendHeartbeat();
    heartbeatTimer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
    emitEvent('connected');
  }

  connection.onopen = () => {
    connection.send(JSON.stringify({ type: 'auth', data: { token } }));
  };

  connection.onmessage = event => {
    const { type, data, requestId } = JSON.parse(event.data);
    if (type === 'auth.ok') {
      handleAuthenticated();
    } else if (type === 'ack') {
      removePendingRequest(requestId)?.resolve(data);
    } else if (type === 'error') {
      rejectRequest(requestId, data.errors[0].code, data.errors[0].detail);
    } else {
      emitEvent(type, data);
    }
  };

  connection.onclose = ({ code }) => {
    clearInterval(heartbeatTimer);
    for (const requestId of [...pendingRequests.keys()]) {
      rejectRequest(requestId, 'network', `Socket closed with code=${code}`);
    }
    if (isAuthenticated) {
      isAuthenticated = false;
      emitEvent('disconnected');
    }
    if (code === UNAUTHORIZED_CLOSE_CODE) {
      onUnauthorized();
    }
  };

  return {
    request,
    isConnected: () => isAuthenticated,
    /** Opens a new connection now, replacing the current one. */
    reconnect: () => connection.reconnect(),
    close: () => connection.close(),
    /** Calls `handler` with the data of each `type` event; returns the unsubscribe function. */
    subscribe(type, handler) {
      const subscription = { type, handler };
      subscriptions.add(subscription);
      return () => {
        subscriptions.delete(subscription);
      };
    },
  };
}
