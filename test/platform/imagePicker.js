export function createFakeImagePicker() {
  return { pickPhoto: jest.fn(async () => new Blob(['photo'])) };
}
