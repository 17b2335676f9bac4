export function createFakeWebrtc() {}
