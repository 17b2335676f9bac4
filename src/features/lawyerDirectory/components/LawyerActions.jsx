import { useNavigation } from '@react-navigation/native';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, ButtonRow, FooterNote } from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { spacing } from '../../../theme';
import { hasAnyFee } from '../../profile';

/** Returns which actions are possible, and the translation key of the reason if one is not. */
function getActionAvailability({ fees, online }, isDeviceOnline) {
  if (!isDeviceOnline) {
    return { reasonKey: 'common:offline.action' };
  }
  if (!hasAnyFee(fees)) {
    return { reasonKey: 'profile.noFees' };
  }
  if (fees.video === null && fees.voice === null) {
    return { canBook: true, reasonKey: 'profile.noCalls' };
  }
  if (!online) {
    return { canBook: true, reasonKey: 'profile.lawyerOffline' };
  }
  return { canBook: true, canCall: true };
}

export function LawyerActions({ lawyer, area }) {
  const { t } = useTranslation('lawyerDirectory');
  const navigation = useNavigation();
  const { canBook, canCall, reasonKey } = getActionAvailability(
    lawyer,
    useIsOnline(),
  );
  const params = { lawyerId: lawyer.id, area };

  return (
    <>
      {reasonKey && <FooterNote>{t(reasonKey)}</FooterNote>}
      <ButtonRow>
        <Button
          variant="secondary"
          icon={Phone}
          label={t('profile.callNow')}
          disabled={!canCall}
          style={styles.callButton}
          onPress={() => navigation.navigate('InstantCall', params)}
        />
        <Button
          label={t('profile.book')}
          disabled={!canBook}
          onPress={() => navigation.navigate('BookSlot', params)}
        />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  callButton: { paddingHorizontal: spacing.sm },
});
