import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { Button, OptionCard, Sheet, Text, useSheet } from '../../../components';
import { usePeerKey } from '../hooks/usePeerKey';
import { SafetyNumber } from './SafetyNumber';

export function SafetyNumberRow({ consultation, peerName }) {
  const { t } = useTranslation('encryption');
  const { status, peer } = usePeerKey(consultation);
  const sheet = useSheet();

  if (status === 'missing') {
    return null;
  }
  return (
    <>
      <OptionCard
        icon={ShieldCheck}
        title={t('safetyNumber.title')}
        subtitle={t('safetyNumber.subtitle')}
        onPress={sheet.open}
      />
      <Sheet
        {...sheet.props}
        title={t('safetyNumber.title')}
        footer={<Button label={t('common:done')} onPress={sheet.close} />}
      >
        <SafetyNumber peerKey={peer.key} />
        <Text color="textMuted">
          {t('safetyNumber.message', {
            peerName: peerName ?? t('peerKey.unnamedPeer'),
          })}
        </Text>
      </Sheet>
    </>
  );
}
