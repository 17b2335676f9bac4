import { AppState } from 'react-native';

import { createStore } from '../../../utils/createStore';
import {
  CLOSED_CAPTURE,
  createCaptureDevice,
  hasCaptureFailed,
} from './captureDevice';

const VIDEO_CONSTRAINTS = { width: 960, height: 540, frameRate: 24 };

/** The user's microphone and camera, and their choices about both. */
export function createLocalMedia({ webrtc, isVideo }) {
  const { getState, setState, subscribe } = createStore({
    microphone: CLOSED_CAPTURE,
    camera: CLOSED_CAPTURE,
    isMuted: false,
    isAudioOnly: false,
    isFrontCamera: true,
  });
  let isCameraEnabled = isVideo;
  let appStateSubscription = null;

  const microphoneDevice = createCaptureDevice({
    webrtc,
    name: 'microphone',
    onChange(microphone) {
      muteStream(microphone.stream, getState().isMuted);
      setState({ microphone });
    },
  });
  const cameraDevice = createCaptureDevice({
    webrtc,
    name: 'camera',
    onChange(camera) {
      // After a failure, only the user's next choice asks for the camera again.
      if (hasCaptureFailed(camera)) {
        isCameraEnabled = false;
      }
      setState({ camera });
    },
  });

  async function updateCamera() {
    const { microphone, isAudioOnly, isFrontCamera } = getState();
    if (isCameraEnabled && !isAudioOnly && microphone.status === 'on') {
      const facingMode = isFrontCamera ? 'user' : 'environment';
      await cameraDevice.open({ video: { ...VIDEO_CONSTRAINTS, facingMode } });
    } else {
      cameraDevice.close();
    }
  }

  // Phones suspend the camera in the background, which would freeze the picture.
  function handleAppStateChange(appState) {
    const { status } = getState().camera;
    if (appState === 'background' && status === 'on') {
      cameraDevice.close();
    } else if (appState === 'active' && status === 'off') {
      updateCamera();
    }
  }

  async function openMicrophone() {
    appStateSubscription ??= AppState.addEventListener(
      'change',
      handleAppStateChange,
    );
    await microphoneDevice.open({ audio: true });
  }

  return {
    getState,
    subscribe,
    openMicrophone,

    /** Asks for the microphone and then, for video, the camera. */
    async open() {
      await openMicrophone();
      await updateCamera();
    },

    close() {
      appStateSubscription?.remove();
      appStateSubscription = null;
      microphoneDevice.close();
      cameraDevice.close();
    },

    setMuted(isMuted) {
      muteStream(getState().microphone.stream, isMuted);
      setState({ isMuted });
    },

    async setCameraEnabled(isEnabled) {
      isCameraEnabled = isEnabled;
      setState({ isAudioOnly: false });
      await updateCamera();
    },

    /** Stops the video in both directions, for a slow connection. */
    async setAudioOnly(isAudioOnly) {
      setState({ isAudioOnly });
      await updateCamera();
    },

    async flipCamera() {
      cameraDevice.close();
      setState({ isFrontCamera: !getState().isFrontCamera });
      await updateCamera();
    },
  };
}

function muteStream(stream, isMuted) {
  for (const track of stream?.getTracks() ?? []) {
    track.enabled = !isMuted;
  }
}
