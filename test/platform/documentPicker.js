export function createFakeDocumentPicker() {}
