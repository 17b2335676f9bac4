import { useQuery, useQueryClient } from '@tanstack/react-query';

import { getServerNow } from '../../../api/serverClock';
import { fetchConsultation } from '../api/consultationsApi';
import {
  findListedConsultation,
  getConsultationQueryKey,
  selectLatestVersion,
} from '../utils/consultationCache';
import { getRefetchDelay } from '../utils/getRefetchDelay';

/** Returns the query of one consultation. It starts from a cached list row, and refetches at `staleAt`. */
export function useConsultationQuery(consultationId) {
  const queryClient = useQueryClient();
  const queryKey = getConsultationQueryKey(consultationId);

  return useQuery({
    queryKey,
    queryFn: async () => {
      const consultation = await fetchConsultation(consultationId);
      return selectLatestVersion(
        queryClient.getQueryData(queryKey),
        consultation,
      );
    },
    initialData: () => findListedConsultation(queryClient, consultationId),
    refetchInterval: ({ state: { data } }) =>
      getRefetchDelay(data ? [data] : [], getServerNow()),
  });
}
