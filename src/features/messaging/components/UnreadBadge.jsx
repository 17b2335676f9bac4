import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components';
import { useUnreadCount } from '../hooks/useUnreadThreads';

export function UnreadBadge({ consultationId }) {
  const { t } = useTranslation('messaging');
  const count = useUnreadCount(consultationId);

  return count > 0 ? (
    <Badge tone="info" icon={MessageCircle} label={t('unread', { count })} />
  ) : null;
}
