import { EventEmitter } from 'node:events';

/** A socket whose `request` is a mock, and whose `emit` plays the server's events. */
export function createFakeSocket() {
  const emitter = new EventEmitter().setMaxListeners(0);
  let isConnected = true;

  return {
    request: jest.fn(async () => ({})),
    reconnect: jest.fn(),
    close: jest.fn(),
    isConnected: () => isConnected,
    subscribe(type, handler) {
      emitter.on(type, handler);
      return () => {
        emitter.off(type, handler);
      };
    },
    emit(type, data) {
      emitter.emit(type, data);
    },
    setConnected(value) {
      isConnected = value;
      emitter.emit(value ? 'connected' : 'disconnected');
    },
  };
}
