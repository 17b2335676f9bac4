import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components';

/** Marks content from a key that the user has not accepted. */
export function UnverifiedBadge({ style }) {
  const { t } = useTranslation('documents');

  return (
    <Badge
      tone="warning"
      icon={ShieldAlert}
      label={t('unverified')}
      style={style}
    />
  );
}
