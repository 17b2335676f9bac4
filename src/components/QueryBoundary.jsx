import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../hooks/useIsOnline';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { SkeletonList } from './SkeletonList';

/**
 * Renders `children(data)` as soon as the React Query result `query` has data, even stale data.
 * Until then it renders the offline state, the error state or `skeleton`.
 */
export function QueryBoundary({
  query,
  skeleton = <SkeletonList />,
  compact,
  children,
}) {
  const { t } = useTranslation('common');
  const isOnline = useIsOnline();

  if (query.data !== undefined) {
    return children(query.data);
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon={WifiOff}
        title={t('offline.title')}
        message={t('offline.message')}
        compact={compact}
      />
    );
  }
  if (query.isError) {
    return (
      <ErrorState
        error={query.error}
        onRetry={query.refetch}
        retrying={query.isFetching}
        compact={compact}
      />
    );
  }
  return skeleton;
}
