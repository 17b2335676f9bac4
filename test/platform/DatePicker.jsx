export function createFakeDatePicker() {}
