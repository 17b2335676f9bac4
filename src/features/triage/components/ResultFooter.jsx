import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components';

/** Leads to the lawyers of a draft's area and, at high urgency, to those who are online. */
export function ResultFooter({ draft: { area, urgency }, onOpenLawyers }) {
  const { t } = useTranslation('triage');

  return (
    <>
      {urgency === 'high' && (
        <Button
          label={t('result.urgent.seeOnlineLawyers')}
          icon={Phone}
          variant="secondary"
          size="small"
          onPress={() => onOpenLawyers({ online: true })}
        />
      )}
      <Button
        label={t('result.seeLawyers', {
          area: t(`domain:areas.${area}.shortName`),
        })}
        onPress={() => onOpenLawyers()}
      />
    </>
  );
}
