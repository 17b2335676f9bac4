/**
 * The media path between one join of each participant. The implementations are
 * `WebRtcTransport` and, for tests, `FakeCallTransport`.
 *
 * @typedef {object} CallTransport
 * @property {(negotiation: object) => void} applyNegotiation Takes the latest
 *   negotiation of the peer's transport. It tolerates repeats and gaps.
 * @property {(streams: LocalStreams) => void} setLocalStreams Sets what is sent.
 * @property {() => void} close Ends the connection. No callback runs afterwards.
 */

/**
 * @typedef {object} LocalStreams
 * @property {MediaStream | null} audio
 * @property {MediaStream | null} video
 */

/**
 * @typedef {object} CallTransportOptions
 * @property {object} webrtc The platform's WebRTC adapter.
 * @property {RTCIceServer[]} iceServers
 * @property {boolean} isOfferer True for exactly one of the two transports.
 * @property {boolean} isVideo
 * @property {(negotiation: object) => void} onNegotiation Receives JSON for the
 *   peer's transport. Each value replaces all earlier ones.
 * @property {(isConnected: boolean) => void} onConnectionChange
 * @property {(stream: MediaStream) => void} onRemoteVideo Remote audio plays by itself.
 * @property {(error: Error) => void} onError The transport cannot recover.
 */

export {};
