import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components';

/** Leads a client from an ended consultation to a new booking, with the same lawyer or another. */
export function RebookingActions({
  consultation: { lawyer, area, type, status, endReason },
}) {
  const { t } = useTranslation('consultations');
  const navigation = useNavigation();
  const isLawyerBookable =
    Boolean(lawyer) && endReason !== 'verification_revoked';

  return (
    <>
      {isLawyerBookable && (
        <Button
          label={t('detail.bookAgain')}
          icon={CalendarPlus}
          onPress={() =>
            navigation.navigate('BookSlot', { lawyerId: lawyer.id, area, type })
          }
        />
      )}
      {(status !== 'completed' || !isLawyerBookable) && (
        <Button
          label={t('detail.otherLawyers')}
          variant={isLawyerBookable ? 'secondary' : 'primary'}
          onPress={() =>
            navigation.popTo('Tabs', { screen: 'Lawyers', params: { area } })
          }
        />
      )}
    </>
  );
}
