import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import {
  ConfirmSheet,
  IconButton,
  showToast,
  useSheet,
} from '../../../components';
import { useDeleteIssueDraft } from '../hooks/useIssueDrafts';

/** Deletes a draft after a confirmation. `onDeleted` runs once the sheet has closed. */
export function DeleteDraftButton({ draftId, onDeleted }) {
  const { t } = useTranslation('triage');
  const confirmSheet = useSheet();
  const deleteDraft = useDeleteIssueDraft();

  function handleClosed() {
    if (deleteDraft.isSuccess) {
      showToast(t('drafts.delete.done'));
      onDeleted();
    }
  }

  return (
    <>
      <IconButton
        icon={Trash2}
        label={t('drafts.delete.action')}
        onPress={confirmSheet.open}
      />
      <ConfirmSheet
        {...confirmSheet.props}
        title={t('drafts.delete.title')}
        message={t('drafts.delete.message')}
        confirmLabel={t('common:delete')}
        destructive
        loading={deleteDraft.isPending}
        error={deleteDraft.error}
        onConfirm={() =>
          deleteDraft.mutate(draftId, { onSuccess: confirmSheet.close })
        }
        onClosed={handleClosed}
      />
    </>
  );
}
