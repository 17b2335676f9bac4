import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Column,
  Headline,
  Rings,
  Screen,
  Text,
} from '../../../components';

export function LockScreen({ onUnlock }) {
  const { t } = useTranslation('settings');

  return (
    <Screen
      hero
      scroll={false}
      offlineBanner={false}
      footer={
        <Button
          icon={ScanFace}
          label={t('appLock.unlock')}
          onPress={onUnlock}
        />
      }
    >
      <Column flex={1} justify="center">
        <Rings icon={LockKeyhole} />
        <Headline align="center">{t('appLock.headline')}</Headline>
        <Text color="textMuted" align="center">
          {t('appLock.description')}
        </Text>
      </Column>
    </Screen>
  );
}
