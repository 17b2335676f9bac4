import { View } from 'react-native';

import { FakePeerConnection } from '../FakePeerConnection';

class FakeMediaStream {
  constructor(tracks) {
    this.tracks = tracks;
  }

  getTracks() {
    return this.tracks;
  }
}

/**
 * Besides the adapter's members: `deniedPermissions`, to which a test adds
 * 'camera' or 'microphone'; `openStreams`, the captures not yet released; and
 * `peerConnections`, in order of creation.
 */
export function createFakeWebrtc() {
  const deniedPermissions = new Set();
  const openStreams = new Set();
  const peerConnections = [];

  return {
    deniedPermissions,
    openStreams,
    peerConnections,
    MediaStream: FakeMediaStream,
    RTCPeerConnection: class extends FakePeerConnection {
      constructor(configuration) {
        super(configuration);
        peerConnections.push(this);
      }
    },
    VideoView: ({ stream }) => (
      <View testID={stream.isLocal ? 'local-video' : 'remote-video'} />
    ),
    requestPermission: jest.fn(async name => !deniedPermissions.has(name)),
    openPermissionSettings: jest.fn(),
    getUserMedia: jest.fn(async ({ video }) => {
      const track = {
        kind: video ? 'video' : 'audio',
        enabled: true,
        ...video,
      };
      const stream = new FakeMediaStream([track]);
      stream.isLocal = true;
      openStreams.add(stream);
      return stream;
    }),
    releaseStream: stream => openStreams.delete(stream),
  };
}
