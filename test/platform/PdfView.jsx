export function createFakePdfView() {}
