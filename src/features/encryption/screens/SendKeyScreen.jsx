import { useMutation } from '@tanstack/react-query';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../../api/errors';
import {
  Card,
  ConfirmSheet,
  EmptyState,
  ListRow,
  Notice,
  Screen,
  ScreenHeader,
  useSheet,
} from '../../../components';
import { encryptTransfer } from '../../../crypto/transferCipher';
import { usePlatform } from '../../../hooks/usePlatform';
import { approveKeyTransfer, fetchKeyTransfer } from '../api/encryptionApi';
import { TransferCodeScanner } from '../components/TransferCodeScanner';
import { useKeyring } from '../hooks/useKeyring';
import { parseTransferCode } from '../utils/transferCode';

async function lookUpTransfer(transferCode) {
  const ephemeralKey = parseTransferCode(transferCode);
  const { deviceName } = await fetchKeyTransfer(ephemeralKey.id);
  return { ephemeralKey, deviceName };
}

/** The old device's side of a transfer: scan, confirm the device by name, send. */
export function SendKeyScreen({ navigation }) {
  const { t } = useTranslation('encryption');
  const { haptics } = usePlatform();
  const keyring = useKeyring();
  const sheet = useSheet();
  const lookup = useMutation({
    mutationFn: lookUpTransfer,
    onSuccess: sheet.open,
    meta: { showsOwnError: true },
  });
  const approval = useMutation({
    mutationFn: async ({ ephemeralKey }) =>
      approveKeyTransfer(
        ephemeralKey.id,
        await encryptTransfer({ keyring, ephemeralKey }),
      ),
    onSuccess: () => {
      haptics.notifySuccess();
      sheet.close();
    },
    meta: { showsOwnError: true },
  });

  // The camera reports a code in every frame, also behind the confirmation.
  function handleScan(transferCode) {
    if (
      lookup.isIdle ||
      (lookup.isError && transferCode !== lookup.variables)
    ) {
      lookup.mutate(transferCode);
    }
  }

  function handleSheetClosed() {
    if (!approval.isSuccess) {
      navigation.goBack();
    }
  }

  return (
    <Screen header={<ScreenHeader title={t('send.title')} />}>
      {approval.isSuccess ? (
        <EmptyState
          icon={ShieldCheck}
          title={t('send.sentTitle')}
          message={t('send.sentMessage')}
          action={{
            label: t('common:done'),
            onPress: () => navigation.goBack(),
          }}
        />
      ) : (
        <TransferCodeScanner onScan={handleScan} />
      )}
      {lookup.isError && (
        <Notice
          tone="danger"
          action={{ label: t('common:retry'), onPress: lookup.reset }}
        >
          {getErrorMessage(lookup.error)}
        </Notice>
      )}
      <ConfirmSheet
        {...sheet.props}
        title={t('send.confirmTitle')}
        confirmLabel={t('send.confirm')}
        onConfirm={() => approval.mutate(lookup.data)}
        onClosed={handleSheetClosed}
        loading={approval.isPending}
        error={approval.error}
      >
        <Card>
          <ListRow
            compact
            icon={Smartphone}
            iconTone="accent"
            title={lookup.data?.deviceName || t('send.unnamedDevice')}
            subtitle={t('send.deviceHint')}
          />
        </Card>
        <Notice tone="warning">{t('send.confirmWarning')}</Notice>
      </ConfirmSheet>
    </Screen>
  );
}
