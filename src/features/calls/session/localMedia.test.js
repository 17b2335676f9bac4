import * as fc from 'fast-check';
import { AppState } from 'react-native';

import { createFakeWebrtc } from '../../../../test/platform/webrtc';
import { createLocalMedia } from './localMedia';

function setUpMedia({ isVideo = true, deniedPermission } = {}) {
  const webrtc = createFakeWebrtc();
  webrtc.deniedPermissions.add(deniedPermission);
  const listOpenTracks = () =>
    [...webrtc.openStreams].flatMap(stream => stream.getTracks());
  return {
    webrtc,
    listOpenTracks,
    media: createLocalMedia({ webrtc, isVideo }),
  };
}

async function changeAppState(appState) {
  const [, listener] = AppState.addEventListener.mock.lastCall;
  listener(appState);
  await new Promise(setImmediate);
}

it('does not ask for the camera in a voice call', async () => {
  const { media, webrtc } = setUpMedia({ isVideo: false });

  await media.open();

  expect(webrtc.requestPermission.mock.calls).toEqual([['microphone']]);
});

it('keeps the microphone when the camera is denied', async () => {
  const { media } = setUpMedia({ deniedPermission: 'camera' });

  await media.open();

  expect(media.getState()).toMatchObject({
    microphone: { status: 'on' },
    camera: { status: 'denied' },
  });
});

it('does not ask for a denied camera again when reopened', async () => {
  const { media, webrtc } = setUpMedia({ deniedPermission: 'camera' });

  await media.open();
  await media.open();

  expect(webrtc.requestPermission.mock.calls).toEqual([
    ['microphone'],
    ['camera'],
  ]);
});

it('reports a device that fails to start as unavailable', async () => {
  const { media, webrtc } = setUpMedia();
  webrtc.getUserMedia.mockRejectedValue({ name: 'NotReadableError' });

  await media.open();

  expect(media.getState().microphone.status).toBe('unavailable');
});

it('opens each device once for concurrent calls', async () => {
  const { media, listOpenTracks } = setUpMedia();

  await Promise.all([media.open(), media.open()]);

  expect(listOpenTracks()).toMatchObject([
    { kind: 'audio' },
    { kind: 'video' },
  ]);
});

it('stays muted when the microphone is reopened', async () => {
  const { media, listOpenTracks } = setUpMedia({ isVideo: false });
  await media.open();
  media.setMuted(true);

  media.close();
  await media.open();

  expect(listOpenTracks()).toMatchObject([{ enabled: false }]);
});

it.each([
  ['the camera is switched off', media => media.setCameraEnabled(false)],
  ['audio only is chosen', media => media.setAudioOnly(true)],
  ['the app enters the background', () => changeAppState('background')],
])('releases only the camera when %s', async (_, applyChange) => {
  const { media, listOpenTracks } = setUpMedia();
  await media.open();

  await applyChange(media);

  expect(listOpenTracks()).toMatchObject([{ kind: 'audio' }]);
});

it.each([
  [true, 'on'],
  [false, 'off'],
])(
  'returns from the background with isEnabled=%s as status=%s',
  async (isEnabled, expectedStatus) => {
    const { media } = setUpMedia();
    await media.open();
    await media.setCameraEnabled(isEnabled);

    await changeAppState('background');
    await changeAppState('active');

    expect(media.getState().camera.status).toBe(expectedStatus);
  },
);

it('flips to the back camera', async () => {
  const { media, listOpenTracks } = setUpMedia();
  await media.open();

  await media.flipCamera();

  expect(listOpenTracks()).toMatchObject([
    { kind: 'audio' },
    { facingMode: 'environment' },
  ]);
});

it('releases every device on close, whatever is still in progress', async () => {
  const action = fc.constantFrom(
    media => media.open(),
    media => media.close(),
    media => media.flipCamera(),
    media => media.setCameraEnabled(true),
    media => media.setCameraEnabled(false),
    media => media.setAudioOnly(false),
  );
  const step = fc.record({ runAction: action, microtaskCount: fc.nat(12) });

  const property = fc.asyncProperty(fc.array(step), async steps => {
    const { media, listOpenTracks } = setUpMedia();
    const pendingActions = [];
    for (const { runAction, microtaskCount } of steps) {
      pendingActions.push(runAction(media));
      for (let index = 0; index < microtaskCount; index += 1) {
        await Promise.resolve();
      }
    }

    media.close();
    await Promise.all(pendingActions);

    expect(listOpenTracks()).toEqual([]);
  });
  await fc.assert(property, { seed: 1, numRuns: 300 });
});
