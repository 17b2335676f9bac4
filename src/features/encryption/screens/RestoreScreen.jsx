import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Notice, Screen } from '../../../components';
import { Introduction } from '../components/Introduction';
import { RestoreOptions } from '../components/RestoreOptions';

export function RestoreScreen({ navigation, signOutButton }) {
  const { t } = useTranslation('encryption');

  return (
    <Screen>
      <Introduction
        icon={Lock}
        label={t('restore.label')}
        headline={t('restore.headline')}
        message={t('restore.message')}
      />
      <RestoreOptions />
      <Notice tone="warning" style={styles.warning}>
        {t('restore.warning')}
      </Notice>
      <Button
        variant="secondary"
        label={t('restore.noBackup')}
        onPress={() => navigation.navigate('KeyReset')}
      />
      {signOutButton}
    </Screen>
  );
}

const styles = StyleSheet.create({
  warning: { marginTop: 'auto' },
});
