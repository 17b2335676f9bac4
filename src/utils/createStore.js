/** Holds an immutable state object, in the shape that `useSyncExternalStore` reads. */
export function createStore(initialState) {
  const listeners = new Set();
  let state = initialState;

  return {
    getState: () => state,
    setState(changes) {
      state = { ...state, ...changes };
      listeners.forEach(listener => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
