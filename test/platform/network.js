export function createFakeNetwork() {
  return { subscribe: () => () => {} };
}
