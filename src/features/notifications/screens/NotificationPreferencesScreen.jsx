import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';

import {
  ListCard,
  Notice,
  QueryBoundary,
  Screen,
  ScreenHeader,
  Section,
  SkeletonList,
  SwitchRow,
  Text,
} from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { PermissionNotice } from '../components/PermissionNotice';
import {
  useNotificationPreferencesQuery,
  useUpdateNotificationPreferences,
} from '../hooks/useNotificationPreferences';

const CATEGORY_ICONS = {
  statusChanges: CalendarCheck,
  reminders: AlarmClock,
  messages: MessageCircle,
};

export function NotificationPreferencesScreen() {
  const { t } = useTranslation('notifications');
  const isOnline = useIsOnline();
  const query = useNotificationPreferencesQuery();
  const { updatePreferences, pendingChanges } =
    useUpdateNotificationPreferences();

  return (
    <Screen
      header={<ScreenHeader title={t('preferences.title')} />}
      onRefresh={query.refetch}
    >
      <QueryBoundary
        query={query}
        skeleton={<SkeletonList count={3} leading="tile" />}
      >
        {preferences => (
          <>
            {preferences.reminders && <PermissionNotice />}
            <Section label={t('preferences.section')}>
              <ListCard>
                {Object.entries(CATEGORY_ICONS).map(([category, icon]) => (
                  <SwitchRow
                    key={category}
                    icon={icon}
                    title={t(`preferences.${category}.title`)}
                    subtitle={t(`preferences.${category}.description`)}
                    value={pendingChanges[category] ?? preferences[category]}
                    disabled={!isOnline}
                    onValueChange={isEnabled =>
                      updatePreferences({ [category]: isEnabled })
                    }
                  />
                ))}
              </ListCard>
              <Text variant="caption" color="textMuted">
                {t(isOnline ? 'preferences.scope' : 'common:offline.action')}
              </Text>
            </Section>
            <Notice icon={EyeOff} title={t('preferences.privacyTitle')}>
              {t('preferences.privacyMessage')}
            </Notice>
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
