export function createFakeAppearance() {
  return { setThemeMode: jest.fn() };
}
