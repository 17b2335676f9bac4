/**
 * @typedef {object} Capture
 * @property {'off' | 'opening' | 'on' | 'denied' | 'unavailable'} status
 * @property {MediaStream | null} stream
 */

export const CLOSED_CAPTURE = { status: 'off', stream: null };

export function isCaptureActive({ status }) {
  return status === 'opening' || status === 'on';
}

export function hasCaptureFailed({ status }) {
  return status === 'denied' || status === 'unavailable';
}

/**
 * Owns the stream of the camera or the microphone. A stream that arrives after
 * `close` is released at once.
 *
 * @param {object} options
 * @param {'camera' | 'microphone'} options.name
 * @param {(capture: Capture) => void} options.onChange
 */
export function createCaptureDevice({ webrtc, name, onChange }) {
  let capture = CLOSED_CAPTURE;
  let pendingRequest = null;

  function setCapture(nextCapture) {
    const previousStream = capture.stream;
    capture = nextCapture;
    // Listeners detach the previous stream before its native track is freed.
    onChange(capture);
    if (previousStream) {
      webrtc.releaseStream(previousStream);
    }
  }

  async function requestCapture(constraints) {
    try {
      return (await webrtc.requestPermission(name))
        ? { status: 'on', stream: await webrtc.getUserMedia(constraints) }
        : { status: 'denied', stream: null };
    } catch {
      return { status: 'unavailable', stream: null };
    }
  }

  return {
    async open(constraints) {
      if (isCaptureActive(capture)) {
        await pendingRequest;
        return;
      }
      const request = requestCapture(constraints);
      pendingRequest = request;
      setCapture({ status: 'opening', stream: null });

      const result = await request;
      if (request === pendingRequest) {
        setCapture(result);
      } else if (result.stream) {
        webrtc.releaseStream(result.stream);
      }
    },

    close() {
      pendingRequest = null;
      if (isCaptureActive(capture)) {
        setCapture(CLOSED_CAPTURE);
      }
    },
  };
}
