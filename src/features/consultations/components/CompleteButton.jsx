import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet, useSheet } from '../../../components';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useCompleteConsultation } from '../hooks/consultationMutations';
import { isActionPermitted } from '../utils/consultationState';

/** Ends the consultation after stating the charge. The button is rendered only while that is permitted. */
export function CompleteButton({ consultation }) {
  const { t } = useTranslation('consultations');
  const { formatAmount } = useFormatters();
  const { role } = useCurrentUser();
  const isOnline = useIsOnline();
  const sheet = useSheet();
  const mutation = useCompleteConsultation({
    meta: { showsOwnError: true },
    onSuccess: sheet.close,
  });

  return (
    <>
      {isActionPermitted(consultation, 'complete') && (
        <Button
          label={t('complete.label')}
          variant="secondary"
          disabled={!isOnline}
          onPress={sheet.open}
        />
      )}
      <ConfirmSheet
        {...sheet.props}
        title={t('complete.title')}
        message={t('complete.message', {
          context: role,
          amount: formatAmount(consultation.feeKurus),
        })}
        confirmLabel={t('complete.confirm')}
        cancelLabel={t('common:notNow')}
        loading={mutation.isPending}
        error={mutation.error}
        onConfirm={() => mutation.mutate(consultation)}
        onClosed={mutation.reset}
      />
    </>
  );
}
