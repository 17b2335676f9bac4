import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { fetchAvailability, updateAvailability } from '../api/availabilityApi';

const AVAILABILITY_QUERY_KEY = ['availability'];

export function useAvailabilityQuery() {
  return useQuery({
    queryKey: AVAILABILITY_QUERY_KEY,
    queryFn: fetchAvailability,
  });
}

/**
 * Returns `savedAvailability` with the changes that are being saved applied, so that a tap shows at
 * once and a failed save reverts. Saves run in order, and each repeats the unconfirmed changes.
 */
export function useAvailabilityEditor(savedAvailability) {
  const queryClient = useQueryClient();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: updateAvailability,
    scope: { id: 'availability' },
    onSuccess: async availability => {
      await queryClient.cancelQueries({ queryKey: AVAILABILITY_QUERY_KEY });
      queryClient.setQueryData(AVAILABILITY_QUERY_KEY, availability);
    },
  });
  const pendingChanges = isPending ? variables : {};

  return {
    availability: { ...savedAvailability, ...pendingChanges },
    saveChanges: changes => mutate({ ...pendingChanges, ...changes }),
  };
}
