/** An RTCPeerConnection without media, which rejects calls made in the wrong signalling state. */
export class FakePeerConnection {
  signalingState = 'stable';
  connectionState = 'new';
  localDescription = null;
  remoteDescription = null;
  remoteCandidates = [];
  transceivers = [];
  iceRestartCount = 0;

  constructor(configuration) {
    this.configuration = configuration;
  }

  addTransceiver(kind, { direction }) {
    const sender = {
      track: null,
      async replaceTrack(track) {
        sender.track = track;
      },
    };
    this.transceivers.push({
      direction,
      sender,
      receiver: { track: { kind } },
    });
  }

  getTransceivers() {
    return this.transceivers;
  }

  async createOffer({ iceRestart }) {
    this.iceRestartCount += iceRestart ? 1 : 0;
    const kinds = this.transceivers.map(({ receiver }) => receiver.track.kind);
    return {
      type: 'offer',
      sdp: JSON.stringify({ kinds, iceRestartCount: this.iceRestartCount }),
    };
  }

  async createAnswer() {
    return { type: 'answer', sdp: this.remoteDescription.sdp };
  }

  async setLocalDescription(description) {
    if (description.type === 'offer') {
      this.changeSignalingState('stable', 'have-local-offer');
    } else {
      this.changeSignalingState('have-remote-offer', 'stable');
    }
    this.localDescription = description;
  }

  async setRemoteDescription(description) {
    if (description.type === 'offer') {
      this.changeSignalingState('stable', 'have-remote-offer');
    } else {
      this.changeSignalingState('have-local-offer', 'stable');
    }
    if (this.transceivers.length === 0) {
      for (const kind of JSON.parse(description.sdp).kinds) {
        this.addTransceiver(kind, { direction: 'recvonly' });
      }
    }
    if (!this.remoteDescription) {
      this.transceivers.forEach(({ receiver }) => this.ontrack(receiver));
    }
    this.remoteDescription = description;
  }

  async addIceCandidate(candidate) {
    if (!this.remoteDescription) {
      throw new Error('addIceCandidate called with remoteDescription=null');
    }
    this.remoteCandidates.push(candidate);
  }

  close() {
    this.signalingState = 'closed';
    this.connectionState = 'closed';
  }

  changeSignalingState(expectedState, nextState) {
    if (this.signalingState !== expectedState) {
      throw new Error(
        `Expected signalingState=${expectedState}, got ${this.signalingState}`,
      );
    }
    this.signalingState = nextState;
  }

  emitCandidate(candidate) {
    this.onicecandidate({ candidate: { toJSON: () => candidate } });
  }

  emitConnectionState(connectionState) {
    this.connectionState = connectionState;
    this.onconnectionstatechange?.();
  }
}
