import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components';
import { STATUS_STYLES } from '../utils/statusStyles';

/** A consultation's status, as an icon and a word. */
export function StatusBadge({ consultation: { status } }) {
  const { t } = useTranslation('consultations');

  return <Badge label={t(`statuses.${status}`)} {...STATUS_STYLES[status]} />;
}
