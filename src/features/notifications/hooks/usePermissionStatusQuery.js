import { useQuery } from '@tanstack/react-query';

import { usePlatform } from '../../../hooks/usePlatform';

/** The system's notification permission. It is read again when the app returns to the foreground. */
export function usePermissionStatusQuery() {
  const { localNotifications } = usePlatform();

  return useQuery({
    queryKey: ['notificationPermissionStatus'],
    queryFn: localNotifications.getPermissionStatus,
    networkMode: 'always',
    meta: { persist: false },
  });
}
