import { useMutation } from '@tanstack/react-query';
import Copy from 'lucide-react-native/icons/copy';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { getErrorKey } from '../../../api/errors';
import {
  Button,
  Column,
  ConfirmSheet,
  IconButton,
  Row,
  Text,
  useCopyText,
  useSheet,
} from '../../../components';
import { useMessagingStores } from '../hooks/useMessagingStores';

/** Says why a message was not sent, and offers to retry, copy or delete it. */
export function FailedMessageActions({ id, text, errorCode, canSend }) {
  const { t } = useTranslation('messaging');
  const { outbox } = useMessagingStores();
  const deleteSheet = useSheet();
  const retryMutation = useMutation({
    mutationFn: () => outbox.setErrorCode(id, null),
  });
  const deleteMutation = useMutation({
    mutationFn: () => outbox.removeEntry(id),
  });
  const copyText = useCopyText();
  const isConsultationClosed = !canSend || errorCode === 'action_not_permitted';

  return (
    <Column gap="sm" align="flex-end">
      <Text role="alert" variant="caption" color="danger" align="right">
        {t(isConsultationClosed ? 'failed.closed' : getErrorKey(errorCode))}
      </Text>
      <Row wrap gap="sm" justify="flex-end">
        {canSend && (
          <Button
            variant="surface"
            size="small"
            icon={RotateCw}
            label={t('common:retry')}
            onPress={() => retryMutation.mutate()}
          />
        )}
        <IconButton
          icon={Copy}
          label={t('common:copy')}
          onPress={() => copyText(text)}
        />
        <IconButton
          icon={Trash}
          label={t('common:delete')}
          onPress={deleteSheet.open}
        />
      </Row>
      <ConfirmSheet
        {...deleteSheet.props}
        destructive
        title={t('failed.deleteTitle')}
        message={t('failed.deleteMessage')}
        confirmLabel={t('failed.deleteConfirm')}
        loading={deleteMutation.isPending}
        onConfirm={deleteMutation.mutate}
      />
    </Column>
  );
}
