import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen } from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { CompleteButton } from '../../consultations';
import { useOpenConsultation } from '../hooks/useOpenConsultation';
import { CallHeader } from './CallHeader';

const REASON_ICONS = {
  notOpen: Clock,
  hungUp: PhoneOff,
  replaced: Smartphone,
  failed: WifiOff,
  closed: CircleCheck,
};

/** Says for which `reason` there is no call. It offers to rejoin when `onRejoin` is given. */
export function InactiveCall({ consultation, reason, onRejoin }) {
  const { t } = useTranslation('calls');
  const isOnline = useIsOnline();
  const openConsultation = useOpenConsultation(consultation.id);

  return (
    <Screen
      hero
      header={<CallHeader consultation={consultation} />}
      footer={
        <>
          {onRejoin && (
            <Button
              label={t(`inactive.${reason}.rejoin`)}
              disabled={!isOnline}
              onPress={onRejoin}
            />
          )}
          {reason === 'hungUp' && (
            <CompleteButton consultation={consultation} />
          )}
          <Button
            label={t('inactive.openConsultation')}
            variant={onRejoin ? 'ghost' : 'primary'}
            onPress={openConsultation}
          />
        </>
      }
    >
      <EmptyState
        icon={REASON_ICONS[reason]}
        title={t(`inactive.${reason}.title`)}
        message={t(`inactive.${reason}.message`)}
      />
    </Screen>
  );
}
