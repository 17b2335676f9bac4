export function createFakeAppLock() {}
