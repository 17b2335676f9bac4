import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { isActionPermitted } from '../utils/consultationState';
import { RequestActions } from './RequestActions';

/** The one thing that the user would do next in the consultation's status, apart from joining the call. */
export function NextAction({ consultation, onOpenMessages }) {
  const { t } = useTranslation('consultations');
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  const { id, lawyer, area, type, endReason } = consultation;

  if (isActionPermitted(consultation, 'pay')) {
    return (
      <Button
        label={t('detail.pay')}
        onPress={() => navigation.navigate('Payment', { consultationId: id })}
      />
    );
  }
  if (isActionPermitted(consultation, 'confirm')) {
    return <RequestActions consultation={consultation} />;
  }
  if (isActionPermitted(consultation, 'message')) {
    return (
      <Button
        label={t('detail.writeMessage')}
        icon={MessageCircle}
        variant="secondary"
        onPress={onOpenMessages}
      />
    );
  }
  if (endReason && role === 'client' && lawyer) {
    return (
      <Button
        label={t('detail.bookAgain')}
        icon={CalendarPlus}
        onPress={() =>
          navigation.navigate('BookSlot', { lawyerId: lawyer.id, area, type })
        }
      />
    );
  }
  return null;
}
