import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components';
import { useUnreadNotificationCount } from '../hooks/useNotifications';

export function NotificationsButton() {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const unreadCount = useUnreadNotificationCount();

  return (
    <IconButton
      icon={Bell}
      label={t('title')}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
