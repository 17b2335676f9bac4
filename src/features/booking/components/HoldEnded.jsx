import { useNavigation } from '@react-navigation/native';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen, ScreenHeader } from '../../../components';

const RESTART_ROUTES = { scheduled: 'BookSlot', instant: 'InstantCall' };

/** The fee screen of a hold that expired or was released before payment. */
export function HoldEnded({ consultation: { mode, lawyerId, area, type } }) {
  const { t } = useTranslation('booking');
  const navigation = useNavigation();

  return (
    <Screen header={<ScreenHeader title={t('payment.title')} />}>
      <EmptyState
        icon={TimerOff}
        title={t('hold.endedTitle')}
        message={t('hold.endedMessage')}
        action={
          lawyerId && {
            label: t('hold.restart'),
            onPress: () =>
              navigation.popTo(RESTART_ROUTES[mode], { lawyerId, area, type }),
          }
        }
      />
    </Screen>
  );
}
