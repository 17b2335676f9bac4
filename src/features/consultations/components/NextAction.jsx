import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { isActionPermitted } from '../utils/consultationState';
import { RebookingActions } from './RebookingActions';
import { RequestActions } from './RequestActions';

/** What the user would do next in the consultation's status, apart from joining the call. */
export function NextAction({ consultation, onOpenMessages }) {
  const { t } = useTranslation('consultations');
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  const { id, endReason } = consultation;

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
  if (endReason && role === 'client') {
    return <RebookingActions consultation={consultation} />;
  }
  return null;
}
