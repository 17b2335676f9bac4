import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import {
  AppState,
  PermissionsAndroid,
  Platform,
  Vibration,
} from 'react-native';
import BackgroundService from 'react-native-background-actions';
import InCallManager from 'react-native-incall-manager';

import { callAudio } from './callAudio';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-background-actions', () => ({
  start: jest.fn(),
  stop: jest.fn(),
}));
jest.mock('react-native-incall-manager');

const notification = { title: 'Call in progress', body: 'Tap to return.' };

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

it.each([
  [true, 'video'],
  [false, 'audio'],
])('starts a session with isVideo=%s as media=%s', async (isVideo, media) => {
  await callAudio.startSession({ isVideo, notification });

  expect(InCallManager.start).toHaveBeenCalledWith({ media });
});

it('runs a microphone foreground service during a session', async () => {
  await callAudio.startSession({ isVideo: false, notification });

  expect(BackgroundService.start).toHaveBeenCalledWith(
    expect.any(Function),
    expect.objectContaining({
      taskTitle: notification.title,
      foregroundServiceType: ['microphone'],
    }),
  );
});

describe('a session that starts in the background', () => {
  beforeEach(() => {
    AppState.currentState = 'background';
  });

  afterEach(() => {
    AppState.currentState = 'active';
  });

  it('starts the foreground service only when the app is active', async () => {
    const sessionStart = callAudio.startSession({
      isVideo: false,
      notification,
    });
    expect(BackgroundService.start).not.toHaveBeenCalled();

    const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;
    handleAppStateChange('active');
    await sessionStart;

    expect(BackgroundService.start).toHaveBeenCalled();
  });

  it('stops waiting for the app when the session stops', () => {
    const subscription = { remove: jest.fn() };
    AppState.addEventListener.mockReturnValueOnce(subscription);
    callAudio.startSession({ isVideo: false, notification });

    callAudio.stopSession();

    expect(subscription.remove).toHaveBeenCalled();
  });
});

it('stops everything that the session started', async () => {
  await callAudio.startSession({ isVideo: true, notification });

  callAudio.stopSession();

  expect(InCallManager.stop).toHaveBeenCalled();
  expect(BackgroundService.stop).toHaveBeenCalled();
  expect(deactivateKeepAwake).toHaveBeenCalledWith(
    ...activateKeepAwakeAsync.mock.lastCall,
  );
});

it.each([
  ['speaker', true],
  ['earpiece', false],
  ['default', null],
])('selects route=%s with flag=%s', (route, expectedFlag) => {
  callAudio.setRoute(route);

  expect(InCallManager.setForceSpeakerphoneOn).toHaveBeenCalledWith(
    expectedFlag,
  );
});

it('rings with a repeating vibration', () => {
  callAudio.startRingtone();

  expect(InCallManager.startRingtone).toHaveBeenCalledWith('_DEFAULT_');
  expect(Vibration.vibrate).toHaveBeenCalledWith(expect.any(Array), true);
});

it('stops the ringtone and the vibration', () => {
  const stopRingtone = callAudio.startRingtone();

  stopRingtone();

  expect(InCallManager.stopRingtone).toHaveBeenCalled();
  expect(Vibration.cancel).toHaveBeenCalled();
});

it('stops the ringback tone', () => {
  const stopRingback = callAudio.startRingback();

  stopRingback();

  expect(InCallManager.stopRingback).toHaveBeenCalled();
});

it.each([
  ['android', 31, 1],
  ['android', 30, 0],
  ['ios', '18.0', 0],
])(
  'on %s %s makes %i Bluetooth permission requests',
  async (name, version, expectedCount) => {
    jest.replaceProperty(Platform, 'OS', name);
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');

    await callAudio.requestHeadsetPermission();

    expect(PermissionsAndroid.request).toHaveBeenCalledTimes(expectedCount);
  },
);
