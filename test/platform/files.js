export function createFakeFiles() {}
