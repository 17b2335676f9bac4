import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow, useSheet } from '../../../components';
import { NavigationRow } from './NavigationRow';
import { SignOutSheet } from './SignOutSheet';

export function AccountActionsCard() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const signOutSheet = useSheet();

  return (
    <>
      <ListCard>
        <NavigationRow
          icon={Download}
          title={t('export.title')}
          screen="DataExport"
        />
        <ListRow
          icon={LogOut}
          title={t('signOut.title')}
          chevron={false}
          onPress={signOutSheet.open}
        />
        <NavigationRow
          destructive
          icon={Trash}
          title={t('deletion.title')}
          screen="DeleteAccount"
        />
      </ListCard>
      <SignOutSheet
        {...signOutSheet.props}
        onSetUpBackup={() => navigation.navigate('EncryptionBackup')}
      />
    </>
  );
}
