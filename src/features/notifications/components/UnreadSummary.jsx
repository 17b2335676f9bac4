import { useTranslation } from 'react-i18next';

import { Button, Row, Text } from '../../../components';
import {
  useMarkNotificationsRead,
  useUnreadNotificationCount,
} from '../hooks/useNotifications';

export function UnreadSummary() {
  const { t } = useTranslation('notifications');
  const unreadCount = useUnreadNotificationCount();
  const markRead = useMarkNotificationsRead();

  if (unreadCount === 0) {
    return null;
  }
  return (
    <Row gap="none" justify="space-between" wrap>
      <Text variant="label" color="textMuted">
        {t('unreadCount', { unreadCount })}
      </Text>
      <Button
        label={t('markAllRead')}
        variant="link"
        size="small"
        loading={markRead.isPending}
        onPress={() => markRead.mutate({})}
      />
    </Row>
  );
}
