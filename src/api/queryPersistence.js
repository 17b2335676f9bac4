import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';

import { QUERY_CACHE_MAX_AGE_MS } from './queryClient';

// Android's AsyncStorage holds 2 MB per value and 6 MB in total.
export const MAX_QUERY_CACHE_CHARACTERS = 600_000;
// Increment when a cached response shape changes; the old cache is then refetched.
const QUERY_CACHE_VERSION = '1';

const characterCountsByData = new WeakMap();

function countCharacters({ state: { data }, queryHash }) {
  if (typeof data !== 'object' || data === null) {
    return queryHash.length + String(data).length;
  }
  if (!characterCountsByData.has(data)) {
    characterCountsByData.set(data, JSON.stringify(data).length);
  }
  return queryHash.length + characterCountsByData.get(data);
}

function getPriority(query) {
  return query.meta?.persist === 'always'
    ? Number.MAX_SAFE_INTEGER
    : query.state.dataUpdatedAt;
}

function selectQueriesWithinLimit(queries) {
  const byPriority = [...queries].sort(
    (a, b) => getPriority(b) - getPriority(a),
  );
  const selectedQueries = [];
  let remainingCharacters = MAX_QUERY_CACHE_CHARACTERS;
  for (const query of byPriority) {
    const characterCount = countCharacters(query);
    if (characterCount <= remainingCharacters) {
      selectedQueries.push(query);
      remainingCharacters -= characterCount;
    }
  }
  return selectedQueries;
}

function removeFetchError(query) {
  return {
    ...query,
    state: {
      ...query.state,
      status: 'success',
      error: null,
      fetchFailureReason: null,
    },
  };
}

/**
 * Returns the `persistOptions` that keep the newest query data in `storage`,
 * also after a failed refetch. `meta.persist` is false to leave a query out, or
 * 'always' to keep it ahead of newer ones.
 */
export function createPersistOptions(storage) {
  return {
    buster: QUERY_CACHE_VERSION,
    maxAge: QUERY_CACHE_MAX_AGE_MS,
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      shouldDehydrateQuery: query =>
        query.state.data !== undefined && query.meta?.persist !== false,
    },
    persister: createAsyncStoragePersister({
      storage,
      key: 'queryCache',
      // `storage` encodes values as JSON itself.
      serialize: client => ({
        ...client,
        clientState: {
          mutations: [],
          queries: selectQueriesWithinLimit(client.clientState.queries).map(
            removeFetchError,
          ),
        },
      }),
      deserialize: client => client,
    }),
  };
}
