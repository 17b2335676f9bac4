import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenHeader } from '../../../components';
import { Introduction } from '../components/Introduction';
import { RestoreOptions } from '../components/RestoreOptions';
import { RestoreStack } from '../components/RestoreStack';
import { useKeyring } from '../hooks/useKeyring';

export function RestoreEarlierKeyScreen({ navigation }) {
  const { t } = useTranslation('encryption');
  const keyCount = useKeyring().keyPairs.length;
  const [initialKeyCount] = useState(keyCount);

  useEffect(() => {
    if (keyCount > initialKeyCount) {
      navigation.popTo('EncryptionBackup');
    }
  }, [keyCount, initialKeyCount, navigation]);

  return (
    <RestoreStack
      renderOptionsScreen={() => (
        <Screen header={<ScreenHeader title={t('backup.earlierKeys')} />}>
          <Introduction
            headline={t('restore.earlierHeadline')}
            message={t('restore.earlierMessage')}
          />
          <RestoreOptions />
        </Screen>
      )}
    />
  );
}
