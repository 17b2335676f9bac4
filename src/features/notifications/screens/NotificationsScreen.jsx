import Bell from 'lucide-react-native/icons/bell';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  IconButton,
  PaginatedList,
  Screen,
  ScreenHeader,
  SkeletonList,
} from '../../../components';
import { NotificationCard } from '../components/NotificationCard';
import { UnreadSummary } from '../components/UnreadSummary';
import {
  useMarkNotificationsRead,
  useNotificationsQuery,
} from '../hooks/useNotifications';

export function NotificationsScreen({ navigation }) {
  const { t } = useTranslation('notifications');
  const query = useNotificationsQuery();
  // After a failure the row stays unread, which needs no message.
  const markRead = useMarkNotificationsRead({ meta: { showsOwnError: true } });
  const openPreferences = () => navigation.navigate('NotificationPreferences');

  function openNotification({ id, isRead, consultationId }) {
    if (!isRead) {
      markRead.mutate({ ids: [id] });
    }
    if (consultationId) {
      navigation.navigate('ConsultationDetail', { consultationId });
    } else {
      navigation.navigate('Application');
    }
  }

  return (
    <Screen
      scroll={false}
      padded={false}
      header={
        <ScreenHeader
          title={t('title')}
          trailing={
            <IconButton
              icon={SlidersHorizontal}
              label={t('preferences.title')}
              onPress={openPreferences}
            />
          }
        />
      }
    >
      <PaginatedList
        query={query}
        ListHeaderComponent={UnreadSummary}
        renderItem={({ item }) => (
          <NotificationCard
            notification={item}
            onPress={() => openNotification(item)}
          />
        )}
        skeleton={<SkeletonList count={5} leading="tile" />}
        emptyState={
          <EmptyState
            icon={Bell}
            title={t('empty.title')}
            message={t('empty.message')}
            action={{ label: t('preferences.title'), onPress: openPreferences }}
          />
        }
      />
    </Screen>
  );
}
