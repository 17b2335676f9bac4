import { useTranslation } from 'react-i18next';

import { Avatar, ScreenHeader } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useServerNow } from '../../../hooks/useServerNow';
import { sizes } from '../../../theme';
import { NotificationsButton } from '../../notifications';

const DATE_REFRESH_INTERVAL_MS = 60_000;

/** `profile` is undefined while it loads. */
export function DashboardHeader({ profile }) {
  const { t } = useTranslation('dashboard');
  const { formatLawyerName, formatLongDate } = useFormatters();
  const now = useServerNow(DATE_REFRESH_INTERVAL_MS);
  const name = profile?.displayName;

  return (
    <ScreenHeader
      leading={
        <Avatar
          name={name}
          photoUrl={profile?.photoUrl}
          size={sizes.touchTarget}
        />
      }
      title={name ? formatLawyerName(name) : t('welcome')}
      subtitle={formatLongDate(now)}
      trailing={<NotificationsButton />}
    />
  );
}
