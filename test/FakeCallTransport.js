/**
 * A transport without media. It connects once it has the peer's negotiation.
 *
 * @implements {import('../src/features/calls/transport/CallTransport').CallTransport}
 */
export class FakeCallTransport {
  localStreams = { audio: null, video: null };
  remoteNegotiation = null;
  isClosed = false;

  constructor(options) {
    this.options = options;
    if (options.isOfferer) {
      Promise.resolve({ sdp: 'fake offer' }).then(options.onNegotiation);
    }
  }

  applyNegotiation(negotiation) {
    if (this.remoteNegotiation) {
      return;
    }
    this.remoteNegotiation = negotiation;
    if (!this.options.isOfferer) {
      this.options.onNegotiation({ sdp: 'fake answer' });
    }
    if (this.options.isVideo) {
      this.options.onRemoteVideo(new this.options.webrtc.MediaStream([]));
    }
    this.setConnected(true);
  }

  setLocalStreams(streams) {
    this.localStreams = streams;
  }

  close() {
    this.isClosed = true;
  }

  /** Simulates the loss or recovery of the media path. */
  setConnected(isConnected) {
    this.options.onConnectionChange(isConnected);
  }
}
