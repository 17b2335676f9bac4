import { Linking } from 'react-native';
import {
  mediaDevices,
  MediaStream,
  permissions,
  RTCPeerConnection,
  RTCView,
} from 'react-native-webrtc';

/** Draws the video of `stream`. An `overlay` is drawn above other video views. */
function VideoView({ stream, mirrored = false, overlay = false, style }) {
  return (
    <RTCView
      streamURL={stream.toURL()}
      mirror={mirrored}
      objectFit="cover"
      zOrder={overlay ? 1 : 0}
      style={style}
    />
  );
}

export const webrtc = {
  MediaStream,
  RTCPeerConnection,
  VideoView,

  /**
   * @param {'camera' | 'microphone'} name
   * @returns {Promise<boolean>} Whether the permission is granted.
   */
  requestPermission: name => permissions.request({ name }),

  openPermissionSettings: () => Linking.openSettings(),

  getUserMedia: constraints => mediaDevices.getUserMedia(constraints),

  /** Frees the stream and its capture device, which `track.stop()` only disables. */
  releaseStream: stream => stream.release(),
};
