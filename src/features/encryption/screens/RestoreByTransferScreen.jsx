import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenHeader } from '../../../components';
import { IncomingTransfer } from '../components/IncomingTransfer';

export function RestoreByTransferScreen() {
  const { t } = useTranslation('encryption');
  const [attemptIndex, setAttemptIndex] = useState(0);

  return (
    <Screen header={<ScreenHeader title={t('receive.title')} />}>
      <IncomingTransfer
        key={attemptIndex}
        onRestart={() => setAttemptIndex(attemptIndex + 1)}
      />
    </Screen>
  );
}
