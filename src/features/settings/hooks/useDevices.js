import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';

import { cursorPageOptions, flattenPages } from '../../../api/pagination';
import {
  fetchDevices,
  signOutDevice,
  signOutOtherDevices,
} from '../api/accountApi';

const DEVICES_QUERY_KEY = ['devices'];

export function useDevicesQuery() {
  return useInfiniteQuery({
    ...cursorPageOptions,
    queryKey: DEVICES_QUERY_KEY,
    queryFn: ({ pageParam }) => fetchDevices(pageParam),
    select: flattenPages,
  });
}

/** The mutation takes one device, or null for every other device. */
export function useSignOutDevices() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: device =>
      device ? signOutDevice(device.id) : signOutOtherDevices(),
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: DEVICES_QUERY_KEY }),
    meta: { showsOwnError: true },
  });
}
