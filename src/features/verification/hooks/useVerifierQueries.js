import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { cursorPageOptions, flattenPages } from '../../../api/pagination';
import {
  decideApplication,
  fetchApplication,
  fetchApplications,
  fetchDecisions,
  fetchVerificationFileUri,
} from '../api/verifierApi';

const VERIFIER_QUERY_KEY = ['verifier'];
const QUEUE_REFETCH_INTERVAL_MS = 30_000;
// Applicants' data is not stored on the verifier's phone.
const MEMORY_ONLY = { persist: false };

export function useApplicationQueueQuery() {
  return useInfiniteQuery({
    ...cursorPageOptions,
    queryKey: [...VERIFIER_QUERY_KEY, 'queue'],
    queryFn: ({ pageParam }) => fetchApplications(pageParam),
    refetchInterval: QUEUE_REFETCH_INTERVAL_MS,
    select: flattenPages,
    meta: MEMORY_ONLY,
  });
}

export function useDecisionsQuery(search) {
  return useInfiniteQuery({
    ...cursorPageOptions,
    queryKey: [...VERIFIER_QUERY_KEY, 'decisions', search],
    queryFn: ({ pageParam }) => fetchDecisions({ search, cursor: pageParam }),
    select: flattenPages,
    placeholderData: keepPreviousData,
    meta: MEMORY_ONLY,
  });
}

export function useApplicationQuery(lawyerId) {
  return useQuery({
    queryKey: [...VERIFIER_QUERY_KEY, 'application', lawyerId],
    queryFn: () => fetchApplication(lawyerId),
    gcTime: 0,
    meta: MEMORY_ONLY,
  });
}

/** The server logs each request as a view, so there is exactly one each time an application opens. */
export function useVerificationFileQuery(fileId) {
  return useQuery({
    queryKey: ['verificationFile', fileId],
    queryFn: () => fetchVerificationFileUri(fileId),
    staleTime: 'static',
    gcTime: 0,
    meta: MEMORY_ONLY,
  });
}

export function useDecideApplication(lawyerId, action) {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: body => decideApplication(lawyerId, action, body),
    // After a conflict too: the application has changed, or another verifier has decided it.
    onSettled: () =>
      queryClient.invalidateQueries({ queryKey: VERIFIER_QUERY_KEY }),
    meta: { showsOwnError: true },
  });
}
