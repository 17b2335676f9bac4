import { useInfiniteQuery } from '@tanstack/react-query';

import { cursorPageOptions, flattenPages } from '../../../api/pagination';
import { getServerNow } from '../../../api/serverClock';
import { fetchConsultations } from '../api/consultationsApi';
import { getConsultationListQueryKey } from '../utils/consultationCache';
import { getRefetchDelay } from '../utils/getRefetchDelay';

/**
 * Returns the infinite query of a group of consultations; `data` holds the rows of every loaded page.
 *
 * @param {{ group: 'upcoming' | 'active' | 'past' | 'open' | 'requests' | 'accepted' | 'today' }} filters
 */
export function useConsultationsQuery(filters) {
  return useInfiniteQuery({
    ...cursorPageOptions,
    queryKey: getConsultationListQueryKey(filters),
    queryFn: ({ pageParam }) =>
      fetchConsultations({ ...filters, cursor: pageParam }),
    select: flattenPages,
    refetchInterval: ({ state: { data } }) =>
      getRefetchDelay(data ? flattenPages(data) : [], getServerNow()),
  });
}
