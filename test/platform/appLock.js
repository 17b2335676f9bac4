export function createFakeAppLock() {
  return {
    isAvailable: jest.fn().mockResolvedValue(true),
    authenticate: jest.fn().mockResolvedValue(true),
    hideFromAppSwitcher: jest.fn().mockResolvedValue(),
    showInAppSwitcher: jest.fn().mockResolvedValue(),
  };
}
