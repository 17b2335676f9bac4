/** Options of a query that reads device storage: it runs offline, and stays out of the persisted cache. */
export const DEVICE_QUERY_OPTIONS = {
  networkMode: 'always',
  staleTime: Infinity,
  meta: { persist: false },
};
