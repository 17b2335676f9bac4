export function createFakeCallAudio() {}
