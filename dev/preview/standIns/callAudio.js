const TONE_DURATION_SECONDS = 1;
const TONE_INTERVAL_MS = 3000;
const TONE_GAIN = 0.05;

/** Repeats a tone; returns the function that stops it. */
function startTone(frequencyHz) {
  const context = new AudioContext();
  const gainNode = new GainNode(context, { gain: TONE_GAIN });
  gainNode.connect(context.destination);

  function playTone() {
    const oscillator = new OscillatorNode(context, { frequency: frequencyHz });
    oscillator.connect(gainNode);
    oscillator.start();
    oscillator.stop(context.currentTime + TONE_DURATION_SECONDS);
  }

  playTone();
  const timer = setInterval(playTone, TONE_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    context.close();
  };
}

/** A browser has no audio session or routes, so only the tones do anything. */
export const callAudio = {
  requestHeadsetPermission: async () => {},
  startSession: async () => {},
  stopSession: () => {},
  setRoute: () => {},
  startRingtone: () => startTone(660),
  startRingback: () => startTone(450),
};
