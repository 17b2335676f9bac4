import { useMutation, useQueryClient } from '@tanstack/react-query';

import { updateCurrentUser } from '../api/currentUserApi';
import { CURRENT_USER_QUERY_KEY } from './useCurrentUser';

/** Returns the mutation that changes the user's `fullName` or `language`. */
export function useUpdateCurrentUser({ meta } = {}) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: updateCurrentUser,
    onSuccess: user => queryClient.setQueryData(CURRENT_USER_QUERY_KEY, user),
    meta,
  });
}
