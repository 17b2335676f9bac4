import { openURL } from 'expo-linking';
import Globe from 'lucide-react-native/icons/globe';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Phone from 'lucide-react-native/icons/phone';
import Scale from 'lucide-react-native/icons/scale';
import Siren from 'lucide-react-native/icons/siren';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, ListCard, ListRow, Notice, Sheet } from '../../../components';

const HELPLINES = [
  { id: 'emergency', phoneNumber: '112', icon: Siren, tone: 'danger' },
  { id: 'violence', phoneNumber: '183', icon: HeartHandshake, tone: 'accent' },
  { id: 'foreigners', phoneNumber: '157', icon: Globe, tone: 'info' },
];

/** Türkiye's public helplines. It needs neither a session nor a network. */
export function EmergencySheet({ visible, onClose }) {
  const { t } = useTranslation('triage');
  const [failedPhoneNumber, setFailedPhoneNumber] = useState(null);

  function dialNumber(phoneNumber) {
    openURL(`tel:${phoneNumber}`).catch(() =>
      setFailedPhoneNumber(phoneNumber),
    );
  }

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      onClosed={() => setFailedPhoneNumber(null)}
      title={t('emergency.title')}
    >
      <ListCard>
        {HELPLINES.map(({ id, phoneNumber, icon, tone }) => (
          <ListRow
            key={id}
            icon={icon}
            iconTone={tone}
            title={`${phoneNumber} · ${t(`emergency.helplines.${id}.name`)}`}
            subtitle={t(`emergency.helplines.${id}.description`)}
            accessibilityHint={t('emergency.call', { phoneNumber })}
            trailing={<Icon icon={Phone} color="accentText" />}
            chevron={false}
            onPress={() => dialNumber(phoneNumber)}
          />
        ))}
      </ListCard>
      {failedPhoneNumber && (
        <Notice tone="danger">
          {t('emergency.callFailed', { phoneNumber: failedPhoneNumber })}
        </Notice>
      )}
      <Notice icon={Scale} title={t('emergency.legalAid.title')}>
        {t('emergency.legalAid.message')}
      </Notice>
    </Sheet>
  );
}
