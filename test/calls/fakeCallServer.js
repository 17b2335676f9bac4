import { CONSULTATION_PATH } from '../consultationFixtures';
import {
  CLIENT_KEY,
  clientKeyring,
  LAWYER_KEY,
  lawyerKeyring,
} from '../encryptionFixtures';
import { FakeCallTransport } from '../FakeCallTransport';
import { createFakeSocket } from '../fakeSocket';
import { mockApi } from '../mockApi';
import { createFakePlatform } from '../platform';
import { CLIENT_ID, LAWYER_ID } from '../userFixtures';
import { CodedError } from '../../src/api/errors';
import { createCallSession } from '../../src/features/calls/session/callSession';
import { createCallConsultation } from './callFixtures';

export const CALL_JOINS_PATH = `${CONSULTATION_PATH}/call-joins`;

const PARTICIPANTS = {
  client: {
    userId: CLIENT_ID,
    keys: { keyring: clientKeyring, peerKey: LAWYER_KEY },
  },
  lawyer: {
    userId: LAWYER_ID,
    keys: { keyring: lawyerKeyring, peerKey: CLIENT_KEY },
  },
};

/** Returns a `Transport` class, and the array that collects its instances. */
export function createTransportRecorder() {
  const transports = [];
  class Transport extends FakeCallTransport {
    constructor(options) {
      super(options);
      transports.push(this);
    }
  }
  return { Transport, transports };
}

/** Issues joins, and relays signals between the sockets of a client and a lawyer. */
export function createFakeCallServer() {
  const joinsByToken = new Map();
  const socketsByRole = { client: [], lawyer: [] };

  mockApi.onPost(CALL_JOINS_PATH).reply(({ data }) => {
    const number = joinsByToken.size + 1;
    const join = {
      ...JSON.parse(data),
      number,
      token: `token-${number}`,
      iceServers: [],
    };
    joinsByToken.set(join.token, join);
    return [201, join];
  });

  function relaySignal(senderRole, { token, ...fields }) {
    const { id: joinId, number: joinNumber } = joinsByToken.get(token);
    socketsByRole[senderRole === 'client' ? 'lawyer' : 'client']
      .filter(socket => socket.isConnected())
      .forEach(socket =>
        socket.emit('call.signal', { ...fields, joinId, joinNumber }),
      );
  }

  function createSocket(role) {
    const socket = createFakeSocket();
    socket.request.mockImplementation(async (type, data) => {
      if (!socket.isConnected()) {
        throw new CodedError('network', `Socket is closed for type=${type}`);
      }
      if (type === 'call.signal') {
        relaySignal(role, data);
      }
    });
    socketsByRole[role].push(socket);
    return socket;
  }

  /** Returns a device that has a call session and no screen. */
  function createDevice(role, { type } = {}) {
    const { userId, keys } = PARTICIPANTS[role];
    const { Transport, transports } = createTransportRecorder();
    const fakes = {
      platform: createFakePlatform(),
      socket: createSocket(role),
      onConsultationStale: jest.fn(),
    };
    const consultation = createCallConsultation({ type });
    const session = createCallSession({
      ...fakes,
      consultation,
      userId,
      Transport,
    });
    return {
      ...fakes,
      session,
      transports,
      joinCall: keyOverrides => session.joinCall({ ...keys, ...keyOverrides }),
    };
  }

  return { createDevice, createSocket };
}
