export function createFakeQrScanner() {}
