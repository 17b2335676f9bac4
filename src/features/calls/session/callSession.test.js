import { createErrorBody, mockApi } from '../../../../test/mockApi';
import { CodedError } from '../../../api/errors';
import {
  CALL_JOINS_PATH,
  createFakeCallServer,
} from '../../../../test/calls/fakeCallServer';
import { CALL_HEARTBEAT_INTERVAL_MS } from './callConnection';

let server;
let client;

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

beforeEach(() => {
  jest.useFakeTimers();
  server = createFakeCallServer();
  client = server.createDevice('client');
});

describe('joining', () => {
  it('requests one join for a double tap', async () => {
    await Promise.all([client.joinCall(), client.joinCall()]);

    expect(mockApi.history.post).toHaveLength(1);
  });

  it('stays in the lobby without the microphone', async () => {
    client.platform.webrtc.deniedPermissions.add('microphone');

    await client.joinCall();

    expect(client.session.getState().status).toBe('lobby');
    expect(mockApi.history.post).toEqual([]);
  });

  describe('while the camera opens', () => {
    let grantCameraPermission;
    let lawyer;

    beforeEach(async () => {
      const cameraPermission = new Promise(resolve => {
        grantCameraPermission = () => resolve(true);
      });
      client.platform.webrtc.requestPermission.mockImplementation(
        async name => name === 'microphone' || cameraPermission,
      );
      lawyer = server.createDevice('lawyer');
      client.joinCall();
      await lawyer.joinCall();
      await flushPromises();
    });

    it('connects to the peer', () => {
      expect(client.session.getState().status).toBe('connected');
    });

    it('starts the audio session', () => {
      expect(client.platform.callAudio.startSession).toHaveBeenCalled();
    });

    it('sends the video once it is open', async () => {
      grantCameraPermission();
      await flushPromises();

      expect(client.transports[0].localStreams.video).not.toBeNull();
    });

    it('leaves no device or audio session open after a hang-up', async () => {
      client.session.hangUp();
      grantCameraPermission();
      await flushPromises();

      expect(client.platform.webrtc.openStreams.size).toBe(0);
      expect(client.platform.callAudio.stopSession).toHaveBeenCalled();
    });
  });

  it('releases the devices when the request fails', async () => {
    mockApi.onPost(CALL_JOINS_PATH).networkError();

    await client.joinCall();

    expect(client.session.getState().endReason).toBe('failed');
    expect(client.platform.webrtc.openStreams.size).toBe(0);
  });

  it('refetches the consultation when the server refuses the join', async () => {
    mockApi
      .onPost(CALL_JOINS_PATH)
      .reply(409, createErrorBody('call_not_open'));

    await client.joinCall();

    expect(client.onConsultationStale).toHaveBeenCalledTimes(1);
  });
});

describe('ending', () => {
  it('releases the devices, transport, audio session and timers on hang-up', async () => {
    const lawyer = server.createDevice('lawyer');
    await Promise.all([client.joinCall(), lawyer.joinCall()]);
    await flushPromises();

    client.session.hangUp();
    lawyer.session.hangUp();
    await flushPromises();

    expect(client.platform.webrtc.openStreams.size).toBe(0);
    expect(client.transports).toMatchObject([{ isClosed: true }]);
    expect(client.platform.callAudio.stopSession).toHaveBeenCalled();
    expect(jest.getTimerCount()).toBe(0);
  });

  it('stops the audio session once for two hang-ups', async () => {
    await client.joinCall();

    client.session.hangUp();
    client.session.hangUp();

    expect(client.platform.callAudio.stopSession).toHaveBeenCalledTimes(1);
  });

  it('starts nothing after a hang-up during the join request', async () => {
    mockApi.onPost(CALL_JOINS_PATH).reply(() => {
      client.session.hangUp();
      return [201, {}];
    });

    await client.joinCall();

    expect(client.socket.request).not.toHaveBeenCalled();
    expect(client.platform.callAudio.startSession).not.toHaveBeenCalled();
  });

  it.each([
    ['call_replaced', 'replaced'],
    ['call_token_expired', 'closed'],
    ['call_not_open', 'closed'],
    ['call_token_invalid', 'failed'],
    ['timeout', null],
  ])(
    'answers a frame error with code=%s with endReason=%s',
    async (code, expectedReason) => {
      await client.joinCall();

      client.socket.request.mockRejectedValue(new CodedError(code));
      await jest.advanceTimersByTimeAsync(CALL_HEARTBEAT_INTERVAL_MS);

      expect(client.session.getState().endReason).toBe(expectedReason);
    },
  );
});

describe('audio routing', () => {
  it.each([
    ['video', true],
    ['voice', false],
  ])('starts a %s call with isSpeakerOn=%s', async (type, isVideo) => {
    const { session, platform, joinCall } = server.createDevice('client', {
      type,
    });

    await joinCall();

    expect(platform.callAudio.startSession).toHaveBeenCalledWith(
      expect.objectContaining({ isVideo }),
    );
    expect(session.getState().isSpeakerOn).toBe(isVideo);
  });

  it.each([
    ['video', false, 'earpiece'],
    ['video', true, 'speaker'],
    ['voice', false, 'default'],
    ['voice', true, 'speaker'],
  ])(
    'routes a %s call with isSpeakerOn=%s to route=%s',
    (type, isSpeakerOn, expectedRoute) => {
      const { session, platform } = server.createDevice('client', { type });

      session.setSpeakerOn(isSpeakerOn);

      expect(platform.callAudio.setRoute).toHaveBeenCalledWith(expectedRoute);
    },
  );
});
