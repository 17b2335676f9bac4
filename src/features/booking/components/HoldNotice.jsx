import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useCounterpart } from '../../consultations';

/** Leads back to the client's unpaid `hold`, and warns that a new booking releases it. */
export function HoldNotice({ hold }) {
  const { t } = useTranslation('booking');
  const navigation = useNavigation();
  const { formatZonedDateTime } = useFormatters();
  const { name } = useCounterpart(hold);

  return (
    <Notice
      tone="warning"
      icon={Clock}
      action={{
        label: t('hold.resume'),
        onPress: () =>
          navigation.navigate('Payment', { consultationId: hold.id }),
      }}
    >
      {t('hold.notice', { name, time: formatZonedDateTime(hold.start) })}
    </Notice>
  );
}
