import { useEffect } from 'react';

import { useConsultationsQuery } from './useConsultationsQuery';

/**
 * Returns the loaded rows of a group for a caller that shows no list, and loads
 * more pages until there are `minRowCount` rows or none is left.
 */
export function useConsultationRows({ group, minRowCount = Infinity }) {
  const { data, hasNextPage, isFetching, isError, fetchNextPage } =
    useConsultationsQuery({ group });
  const needsNextPage =
    hasNextPage && data.length < minRowCount && !isFetching && !isError;

  useEffect(() => {
    if (needsNextPage) {
      fetchNextPage();
    }
  }, [needsNextPage, data, fetchNextPage]);

  return data;
}
