import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import {
  AppState,
  PermissionsAndroid,
  Platform,
  Vibration,
} from 'react-native';
import BackgroundService from 'react-native-background-actions';
import InCallManager from 'react-native-incall-manager';

const ANDROID_12_API_LEVEL = 31;
const VIBRATION_PATTERN_MS = [0, 1000, 1000];
// The expo-notifications config plugin generates this drawable.
const NOTIFICATION_ICON = { name: 'notification_icon', type: 'drawable' };
const FORCE_SPEAKER_FLAGS = { speaker: true, earpiece: false, default: null };

let appStateSubscription = null;

const waitUntilStopped = () => new Promise(() => {});

/** Stays pending if the session stops first. */
function waitUntilAppIsActive() {
  return new Promise(resolve => {
    appStateSubscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        resolve();
      }
    });
  });
}

export const callAudio = {
  /** Android 12 and later route audio to a Bluetooth headset only with this permission. */
  async requestHeadsetPermission() {
    if (Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL) {
      await PermissionsAndroid.request(
        PermissionsAndroid.PERMISSIONS.BLUETOOTH_CONNECT,
      );
    }
  },

  /**
   * Starts the audio session, keeps the screen awake, and starts the foreground
   * service without which Android mutes the microphone in the background.
   */
  async startSession({ isVideo, notification }) {
    InCallManager.start({ media: isVideo ? 'video' : 'audio' });
    activateKeepAwakeAsync('call');
    // Android throws when an app in the background starts a microphone service.
    if (AppState.currentState === 'background') {
      await waitUntilAppIsActive();
    }
    await BackgroundService.start(waitUntilStopped, {
      taskName: 'call',
      taskTitle: notification.title,
      taskDesc: notification.body,
      taskIcon: NOTIFICATION_ICON,
      foregroundServiceType: ['microphone'],
    });
  },

  stopSession() {
    appStateSubscription?.remove();
    appStateSubscription = null;
    InCallManager.stop();
    deactivateKeepAwake('call');
    BackgroundService.stop();
  },

  /**
   * @param {'speaker' | 'earpiece' | 'default'} route The default is a connected
   *   headset, or else the loudspeaker for video and the earpiece for voice.
   */
  setRoute(route) {
    InCallManager.setForceSpeakerphoneOn(FORCE_SPEAKER_FLAGS[route]);
  },

  /** Rings and vibrates for an incoming request; returns the function that stops it. */
  startRingtone() {
    InCallManager.startRingtone('_DEFAULT_');
    Vibration.vibrate(VIBRATION_PATTERN_MS, true);
    activateKeepAwakeAsync('ringtone');
    return () => {
      InCallManager.stopRingtone();
      Vibration.cancel();
      deactivateKeepAwake('ringtone');
    };
  },

  /** Plays the tone that a caller hears; returns the function that stops it. */
  startRingback() {
    InCallManager.startRingback('_DTMF_');
    activateKeepAwakeAsync('ringback');
    return () => {
      InCallManager.stopRingback();
      deactivateKeepAwake('ringback');
    };
  },
};
