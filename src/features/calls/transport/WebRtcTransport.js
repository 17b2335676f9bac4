import { createTaskQueue } from '../../../utils/createTaskQueue';

// A brief loss of packets ends without an ICE restart.
export const ICE_RESTART_DELAY_MS = 2000;
export const ICE_RESTART_INTERVAL_MS = 10_000;

/**
 * A peer-to-peer connection with DTLS-SRTP keys of its own.
 *
 * Its negotiation is `{ round, description, candidates }`. A round is one offer
 * and its answer: the first connects, and each later one restarts ICE. Only the
 * offerer starts a round, so offers never collide. Candidates travel with their
 * description, so none arrives before it.
 *
 * @implements {import('./CallTransport').CallTransport}
 */
export class WebRtcTransport {
  #options;
  #connection;
  #localStreams = { audio: null, video: null };
  #remoteVideo = null;
  #local = { round: 0, description: null, candidates: [] };
  #remote = { round: 0, candidateCount: 0 };
  #enqueueTask = createTaskQueue();
  #restartTimer;
  #isClosed = false;

  /** @param {import('./CallTransport').CallTransportOptions} options */
  constructor(options) {
    this.#options = options;
    const connection = new options.webrtc.RTCPeerConnection({
      iceServers: options.iceServers,
      bundlePolicy: 'max-bundle',
    });
    connection.onicecandidate = event => this.#handleCandidate(event.candidate);
    connection.ontrack = event => this.#handleTrack(event.track);
    connection.onconnectionstatechange = () => this.#handleConnectionState();
    this.#connection = connection;

    if (options.isOfferer) {
      // With a transceiver for each kind, switching a track needs no new round.
      for (const kind of options.isVideo ? ['audio', 'video'] : ['audio']) {
        connection.addTransceiver(kind, { direction: 'sendrecv' });
      }
      this.#enqueueOperation(() => this.#sendOffer({ iceRestart: false }));
    }
  }

  applyNegotiation({ round, description, candidates }) {
    this.#enqueueOperation(async () => {
      if (round > this.#remote.round) {
        await this.#applyDescription(round, description);
      }
      if (round === this.#remote.round) {
        await this.#applyCandidates(candidates);
      }
    });
  }

  setLocalStreams(streams) {
    this.#localStreams = streams;
    this.#attachLocalTracks().catch(error => this.#reportError(error));
  }

  close() {
    this.#isClosed = true;
    clearTimeout(this.#restartTimer);
    if (this.#remoteVideo) {
      this.#options.webrtc.releaseStream(this.#remoteVideo);
    }
    this.#connection.onicecandidate = null;
    this.#connection.ontrack = null;
    this.#connection.onconnectionstatechange = null;
    this.#connection.close();
  }

  #enqueueOperation(operation) {
    this.#enqueueTask(async () => {
      if (!this.#isClosed) {
        await operation();
      }
    }).catch(error => this.#reportError(error));
  }

  #reportError(error) {
    if (!this.#isClosed) {
      this.#options.onError(error);
    }
  }

  async #sendOffer(offerOptions) {
    const offer = await this.#connection.createOffer(offerOptions);
    await this.#sendDescription(this.#local.round + 1, offer);
  }

  async #sendAnswer(round) {
    for (const transceiver of this.#connection.getTransceivers()) {
      transceiver.direction = 'sendrecv';
    }
    await this.#attachLocalTracks();
    await this.#sendDescription(round, await this.#connection.createAnswer());
  }

  async #sendDescription(round, { type, sdp }) {
    // Assigned first: gathering can start before setLocalDescription resolves.
    this.#local = { round, description: { type, sdp }, candidates: [] };
    await this.#connection.setLocalDescription({ type, sdp });
    if (!this.#isClosed) {
      this.#options.onNegotiation(this.#local);
    }
  }

  async #applyDescription(round, description) {
    this.#remote = { round, candidateCount: 0 };
    await this.#connection.setRemoteDescription(description);
    if (this.#options.isOfferer) {
      this.#scheduleIceRestart(ICE_RESTART_INTERVAL_MS);
    } else {
      await this.#sendAnswer(round);
    }
  }

  async #applyCandidates(candidates) {
    const newCandidates = candidates.slice(this.#remote.candidateCount);
    this.#remote.candidateCount += newCandidates.length;
    // One unusable candidate does not prevent a connection through the others.
    await Promise.allSettled(
      newCandidates.map(candidate =>
        this.#connection.addIceCandidate(candidate),
      ),
    );
  }

  #attachLocalTracks() {
    return Promise.all(
      this.#connection.getTransceivers().map(({ sender, receiver }) => {
        const stream = this.#localStreams[receiver.track.kind];
        return sender.replaceTrack(stream?.getTracks()[0] ?? null);
      }),
    );
  }

  #handleCandidate(candidate) {
    if (candidate) {
      const candidates = [...this.#local.candidates, candidate.toJSON()];
      this.#local = { ...this.#local, candidates };
      this.#options.onNegotiation(this.#local);
    }
  }

  #handleTrack(track) {
    if (track.kind === 'video') {
      this.#remoteVideo = new this.#options.webrtc.MediaStream([track]);
      this.#options.onRemoteVideo(this.#remoteVideo);
    }
  }

  #handleConnectionState() {
    const { connectionState } = this.#connection;
    const isLost = ['disconnected', 'failed'].includes(connectionState);
    if (isLost && this.#options.isOfferer) {
      this.#scheduleIceRestart(ICE_RESTART_DELAY_MS);
    }
    this.#options.onConnectionChange(connectionState === 'connected');
  }

  #scheduleIceRestart(delayMs) {
    clearTimeout(this.#restartTimer);
    this.#restartTimer = setTimeout(
      () => this.#enqueueOperation(() => this.#restartIce()),
      delayMs,
    );
  }

  async #restartIce() {
    const isConnected = this.#connection.connectionState === 'connected';
    const isAwaitingAnswer = this.#local.round > this.#remote.round;
    if (!isConnected && !isAwaitingAnswer) {
      await this.#sendOffer({ iceRestart: true });
    }
  }
}
