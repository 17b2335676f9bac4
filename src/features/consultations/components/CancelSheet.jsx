import { useTranslation } from 'react-i18next';

import { ConfirmSheet, Notice, showToast } from '../../../components';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useFormatters } from '../../../hooks/useFormatters';
import { useCancelConsultation } from '../hooks/consultationMutations';

/** States what a cancellation costs, then cancels the consultation on confirmation. */
export function CancelSheet({ consultation, visible, onClose }) {
  const { t } = useTranslation('consultations');
  const { formatAmount } = useFormatters();
  const { role } = useCurrentUser();
  const mutation = useCancelConsultation({
    meta: { showsOwnError: true },
    onSuccess: () => {
      onClose();
      showToast(t('cancel.success'));
    },
  });
  const isFree = consultation.cancellationCostKurus === 0;
  const costKey = isFree ? 'cancel.free' : 'cancel.charged';
  const values = {
    context: role,
    fee: formatAmount(consultation.feeKurus),
    cost: formatAmount(consultation.cancellationCostKurus),
  };

  return (
    <ConfirmSheet
      destructive
      visible={visible}
      title={t('cancel.title')}
      message={t('cancel.message')}
      confirmLabel={t(`${costKey}.confirm`, values)}
      cancelLabel={t('cancel.keep')}
      loading={mutation.isPending}
      error={mutation.error}
      onConfirm={() => mutation.mutate(consultation)}
      onClose={onClose}
      onClosed={mutation.reset}
    >
      <Notice
        tone={isFree ? 'success' : 'warning'}
        title={t(`${costKey}.title`, values)}
      >
        {t(`${costKey}.message`, values)}
      </Notice>
    </ConfirmSheet>
  );
}
