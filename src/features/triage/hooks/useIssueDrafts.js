import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useStorage } from '../../../hooks/useStorage';
import {
  deleteIssueDraft,
  listIssueDrafts,
  saveIssueDraft,
} from '../api/issueDraftStorage';
import { DEVICE_QUERY_OPTIONS } from './deviceQueryOptions';

const ISSUE_DRAFTS_QUERY_KEY = ['issueDrafts'];

/** Returns the query of the user's drafts, newest first. */
export function useIssueDrafts(queryOptions) {
  const storage = useStorage();
  return useQuery({
    queryKey: ISSUE_DRAFTS_QUERY_KEY,
    queryFn: () => listIssueDrafts(storage),
    ...DEVICE_QUERY_OPTIONS,
    ...queryOptions,
  });
}

/** Returns the query of one draft. Its `data` is null once the draft is deleted. */
export function useIssueDraft(draftId) {
  return useIssueDrafts({
    select: drafts => drafts.find(draft => draft.id === draftId) ?? null,
  });
}

function useDraftMutation(writeStorage, mutationOptions) {
  const storage = useStorage();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: variables => writeStorage(storage, variables),
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: ISSUE_DRAFTS_QUERY_KEY }),
    ...mutationOptions,
  });
}

export function useSaveIssueDraft() {
  return useDraftMutation(saveIssueDraft);
}

export function useDeleteIssueDraft() {
  return useDraftMutation(deleteIssueDraft, { meta: { showsOwnError: true } });
}
