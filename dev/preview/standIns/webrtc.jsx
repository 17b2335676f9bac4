import { useEffect, useRef } from 'react';
import { View } from 'react-native';

const PERMISSION_CONSTRAINTS = {
  camera: { video: true },
  microphone: { audio: true },
};

/** Plays remote audio without a media element on screen, as the phone does. */
class AutoplayPeerConnection extends RTCPeerConnection {
  constructor(configuration) {
    super(configuration);
    const audioElement = new Audio();
    audioElement.autoplay = true;
    this.addEventListener('track', ({ track }) => {
      if (track.kind === 'audio') {
        audioElement.srcObject = new MediaStream([track]);
      }
    });
  }
}

function VideoView({ stream, mirrored = false, style }) {
  const videoRef = useRef(null);

  useEffect(() => {
    videoRef.current.srcObject = stream;
  }, [stream]);

  return (
    <View style={style}>
      <video
        ref={videoRef}
        aria-hidden
        autoPlay
        muted
        playsInline
        style={{
          position: 'absolute',
          width: '100%',
          height: '100%',
          objectFit: 'cover',
          transform: mirrored ? 'scaleX(-1)' : 'none',
        }}
      />
    </View>
  );
}

function getUserMedia(constraints) {
  return navigator.mediaDevices.getUserMedia(constraints);
}

function releaseStream(stream) {
  stream.getTracks().forEach(track => track.stop());
}

async function requestPermission(name) {
  const { state } = await navigator.permissions.query({ name });
  if (state !== 'prompt') {
    return state === 'granted';
  }
  // A browser prompts only when the device is opened.
  try {
    releaseStream(await getUserMedia(PERMISSION_CONSTRAINTS[name]));
    return true;
  } catch (error) {
    return error.name !== 'NotAllowedError';
  }
}

export const webrtc = {
  MediaStream,
  RTCPeerConnection: AutoplayPeerConnection,
  VideoView,
  requestPermission,
  openPermissionSettings: () =>
    alert("Allow the camera and microphone in the browser's site settings."),
  getUserMedia,
  releaseStream,
};
