/** `playingTones` holds 'ringtone' and 'ringback' while they play. */
export function createFakeCallAudio() {
  const playingTones = new Set();

  function startTone(name) {
    playingTones.add(name);
    return () => {
      playingTones.delete(name);
    };
  }

  return {
    playingTones,
    requestHeadsetPermission: jest.fn(async () => {}),
    startSession: jest.fn(async () => {}),
    stopSession: jest.fn(),
    setRoute: jest.fn(),
    startRingtone: () => startTone('ringtone'),
    startRingback: () => startTone('ringback'),
  };
}
