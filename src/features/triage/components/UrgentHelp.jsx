import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useTranslation } from 'react-i18next';

import { Notice, useSheet } from '../../../components';
import { EmergencySheet } from './EmergencySheet';

/** The way from a High result to the emergency numbers. */
export function UrgentHelp() {
  const { t } = useTranslation('triage');
  const emergencySheet = useSheet();

  return (
    <>
      <Notice
        tone="danger"
        title={t('result.urgent.title')}
        action={{
          label: t('emergency.title'),
          icon: LifeBuoy,
          onPress: emergencySheet.open,
        }}
      >
        {t('result.urgent.message')}
      </Notice>
      <EmergencySheet {...emergencySheet.props} />
    </>
  );
}
