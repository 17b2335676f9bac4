import {
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import {
  fetchNotificationPreferences,
  updateNotificationPreferences,
} from '../api/notificationsApi';

const PREFERENCES_KEY = ['notificationPreferences'];

export function useNotificationPreferencesQuery() {
  return useQuery({
    queryKey: PREFERENCES_KEY,
    queryFn: fetchNotificationPreferences,
  });
}

/** Saves changes one at a time. `pendingChanges` holds those that the server has not answered yet. */
export function useUpdateNotificationPreferences() {
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    mutationKey: PREFERENCES_KEY,
    scope: { id: 'notificationPreferences' },
    mutationFn: updateNotificationPreferences,
    onSuccess: preferences =>
      queryClient.setQueryData(PREFERENCES_KEY, preferences),
  });
  const pendingRequests = useMutationState({
    filters: { mutationKey: PREFERENCES_KEY, status: 'pending' },
    select: mutation => mutation.state.variables,
  });

  return {
    updatePreferences: mutate,
    pendingChanges: Object.assign({}, ...pendingRequests),
  };
}
