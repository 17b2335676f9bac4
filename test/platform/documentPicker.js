export function createFakeDocumentPicker() {
  return { pickDocument: jest.fn(async () => null) };
}
