import { useTranslation } from 'react-i18next';

import {
  Button,
  ButtonRow,
  ConfirmSheet,
  showToast,
  useSheet,
} from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { usePlatform } from '../../../hooks/usePlatform';
import {
  useConfirmConsultation,
  useDeclineConsultation,
} from '../hooks/consultationMutations';

/** The lawyer's Decline and Accept buttons for a request. */
export function RequestActions({ consultation }) {
  const { t } = useTranslation('consultations');
  const { haptics } = usePlatform();
  const isOnline = useIsOnline();
  const declineSheet = useSheet();
  const confirmMutation = useConfirmConsultation({
    onSuccess: () => {
      haptics.notifySuccess();
      showToast(t('accept.success'));
    },
  });
  const declineMutation = useDeclineConsultation({
    meta: { showsOwnError: true },
    onSuccess: () => {
      declineSheet.close();
      showToast(t('decline.success'));
    },
  });

  return (
    <>
      <ButtonRow>
        <Button
          label={t('decline.label')}
          variant="secondary"
          disabled={!isOnline || confirmMutation.isPending}
          onPress={declineSheet.open}
        />
        <Button
          label={t('accept.label')}
          disabled={!isOnline}
          loading={confirmMutation.isPending}
          onPress={() => confirmMutation.mutate(consultation)}
        />
      </ButtonRow>
      <ConfirmSheet
        {...declineSheet.props}
        destructive
        title={t('decline.title')}
        message={t('decline.message')}
        confirmLabel={t('decline.confirm')}
        loading={declineMutation.isPending}
        error={declineMutation.error}
        onConfirm={() => declineMutation.mutate(consultation)}
        onClosed={declineMutation.reset}
      />
    </>
  );
}
