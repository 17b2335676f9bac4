export function createFakeImagePicker() {}
