import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components';
import { CONSULTATION_TYPE_ICONS } from '../../../config/icons';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { isActionPermitted } from '../utils/consultationState';

/** Opens the call. It is disabled offline and outside the join window. */
export function JoinButton({ consultation, ...buttonProps }) {
  const { t } = useTranslation('consultations');
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  return (
    <Button
      label={t('join.label')}
      aria-label={t('join.label')}
      icon={CONSULTATION_TYPE_ICONS[consultation.type]}
      disabled={!isOnline || !isActionPermitted(consultation, 'join')}
      onPress={() =>
        navigation.navigate('Call', { consultationId: consultation.id })
      }
      {...buttonProps}
    />
  );
}
