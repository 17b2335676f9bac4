import { openSettings } from 'expo-linking';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';
import { usePlatform } from '../../../hooks/usePlatform';
import { usePermissionStatusQuery } from '../hooks/usePermissionStatusQuery';

/** Says why this phone would not show a reminder on time, with the action that fixes it. */
export function PermissionNotice() {
  const { t } = useTranslation('notifications');
  const { localNotifications } = usePlatform();
  const { data: status, refetch } = usePermissionStatusQuery();
  const requestAccess = {
    requestable: localNotifications.requestPermission,
    inexact: localNotifications.requestExactTiming,
    denied: openSettings,
  }[status];

  if (!requestAccess) {
    return null;
  }

  async function handlePress() {
    await requestAccess();
    await refetch();
  }

  return (
    <Notice
      tone="warning"
      icon={BellOff}
      action={{ label: t(`permission.${status}.action`), onPress: handlePress }}
    >
      {t(`permission.${status}.message`)}
    </Notice>
  );
}
