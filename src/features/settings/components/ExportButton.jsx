import { useMutation } from '@tanstack/react-query';
import { format } from 'date-fns/format';
import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';

import { SubmitFooter } from '../../../components';
import { encodeUtf8 } from '../../../crypto/utf8';
import { usePlatform } from '../../../hooks/usePlatform';
import { useExportMessages } from '../../messaging';
import { useIssueDrafts } from '../../triage';
import { fetchServerExport } from '../api/accountApi';

const JSON_INDENT_SIZE = 2;

/** Shares the server's export, merged with the result of `getDeviceData(serverExport)`. */
export function ExportButton({ getDeviceData }) {
  const { t } = useTranslation('settings');
  const { files } = usePlatform();
  const exportData = useMutation({
    mutationFn: async () => {
      const serverExport = await fetchServerExport();
      const data = {
        ...serverExport,
        ...(await getDeviceData?.(serverExport)),
      };
      await files.shareFile({
        name: `terazi-${format(new Date(), 'yyyy-MM-dd')}.json`,
        mimeType: 'application/json',
        bytes: encodeUtf8(JSON.stringify(data, null, JSON_INDENT_SIZE)),
      });
    },
    meta: { showsOwnError: true },
  });

  return (
    <SubmitFooter
      icon={Download}
      label={t('export.submit')}
      error={exportData.error}
      loading={exportData.isPending}
      onPress={() => exportData.mutate()}
    />
  );
}

/** Adds what only this phone can read: the decrypted messages and the issue drafts. */
export function ParticipantExportButton() {
  const exportMessages = useExportMessages();
  const draftsQuery = useIssueDrafts();

  async function getDeviceData(serverExport) {
    const { data: issueDrafts } = await draftsQuery.refetch({
      throwOnError: true,
    });
    return {
      decryptedMessages: await exportMessages(serverExport),
      issueDrafts,
    };
  }

  return <ExportButton getDeviceData={getDeviceData} />;
}
