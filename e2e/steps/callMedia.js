import { expect } from '../support';

const MEDIA_TIMEOUT_MS = 60_000;
const SAMPLE_TIMEOUT_MS = 5000;
// One machine encodes and decodes both sides of a call in software.
const SMALL_VIDEO_CONSTRAINTS = { width: 320, height: 240, frameRate: 5 };

/** Runs in the page before the app, and records its peer connections and captured tracks. */
function recordWebRtcObjects(overrides) {
  window.peerConnections = [];
  window.capturedTracks = [];

  window.RTCPeerConnection = class extends RTCPeerConnection {
    constructor(configuration) {
      super({ ...configuration, ...overrides.configuration });
      window.peerConnections.push(this);
    }
  };
  const { mediaDevices } = navigator;
  const getUserMedia = mediaDevices.getUserMedia.bind(mediaDevices);
  mediaDevices.getUserMedia = async ({ audio, video }) => {
    const stream = await getUserMedia({
      audio,
      video: video && { ...video, ...overrides.videoConstraints },
    });
    window.capturedTracks.push(...stream.getTracks());
    return stream;
  };
}

/** Opens a device of `account` whose media can be inspected. `configuration` and `videoConstraints` override the app's. */
export function openCallDevice(
  openDevice,
  account,
  {
    configuration = {},
    videoConstraints = SMALL_VIDEO_CONSTRAINTS,
    permissions = ['camera', 'microphone'],
  } = {},
) {
  return openDevice({
    account,
    permissions,
    beforeLoad: page =>
      page.addInitScript(recordWebRtcObjects, {
        configuration,
        videoConstraints,
      }),
  });
}

/** Summarizes the WebRTC statistics of the page's latest peer connection. */
export function readCallStatistics(page) {
  return page.evaluate(async () => {
    const report =
      (await window.peerConnections.at(-1)?.getStats()) ?? new Map();
    const findEntry = (type, kind) =>
      [...report.values()].find(
        entry => entry.type === type && entry.kind === kind,
      );
    const transport = findEntry('transport');
    const candidatePair = report.get(transport?.selectedCandidatePairId);
    return {
      videoFrameCount: findEntry('inbound-rtp', 'video')?.framesDecoded ?? 0,
      audioEnergy: findEntry('inbound-rtp', 'audio')?.totalAudioEnergy ?? 0,
      candidateType: report.get(candidatePair?.localCandidateId)?.candidateType,
      fingerprint: report.get(transport?.localCertificateId)?.fingerprint,
    };
  });
}

/** Waits until the `counterName` of `readCallStatistics` grows in each of `pages`. */
export async function expectCounterToGrow(pages, counterName) {
  for (const page of pages) {
    const readCounter = async () =>
      (await readCallStatistics(page))[counterName];
    // A new peer connection counts from zero, so each attempt takes a new initial value.
    await expect(async () => {
      const initialValue = await readCounter();
      await expect
        .poll(readCounter, { message: counterName, timeout: SAMPLE_TIMEOUT_MS })
        .toBeGreaterThan(initialValue);
    }).toPass({ timeout: MEDIA_TIMEOUT_MS });
  }
}

/** Waits until new video frames and audible sound arrive in each of `pages`. */
export async function expectVideoAndAudio(pages) {
  await expectCounterToGrow(pages, 'videoFrameCount');
  await expectCounterToGrow(pages, 'audioEnergy');
}

export function expectDevicesReleased(page) {
  const listTrackStates = () =>
    page.evaluate(() => [
      ...new Set(window.capturedTracks.map(track => track.readyState)),
    ]);
  return expect.poll(listTrackStates).toEqual(['ended']);
}
