export function createFakePasskeys() {}
