export function createFakeHaptics() {
  return {
    notifySuccess: jest.fn(),
    notifyError: jest.fn(),
    notifySelection: jest.fn(),
  };
}
