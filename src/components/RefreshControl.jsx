import { useState } from 'react';
import { RefreshControl as NativeRefreshControl } from 'react-native';

import { useIsOnline } from '../hooks/useIsOnline';
import { useTheme } from '../theme';

/** Pull to refresh, for a list's `refreshControl` prop. It spins until `onRefresh`'s promise settles. */
export function RefreshControl({ onRefresh, ...controlProps }) {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  }

  return (
    <NativeRefreshControl
      // React Query pauses a refetch while offline, so its promise stays pending.
      refreshing={isRefreshing && isOnline}
      onRefresh={handleRefresh}
      tintColor={colors.accentText}
      colors={[colors.accentText]}
      progressBackgroundColor={colors.surface}
      {...controlProps}
    />
  );
}
