import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../api/errors';
import { EmptyState } from './EmptyState';

/** The cause of a failed request, with a Retry button. */
export function ErrorState({
  error,
  title,
  onRetry,
  retrying = false,
  compact,
}) {
  const { t } = useTranslation('common');

  return (
    <EmptyState
      icon={CloudAlert}
      title={title ?? t('loadFailed')}
      message={getErrorMessage(error)}
      action={
        onRetry && {
          label: t('retry'),
          icon: RotateCw,
          loading: retrying,
          onPress: () => onRetry(),
        }
      }
      compact={compact}
    />
  );
}
