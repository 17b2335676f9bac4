import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ConfirmSheet,
  Notice,
  showToast,
  useSheet,
} from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { usePlatform } from '../../../hooks/usePlatform';
import { useRefundConsultation } from '../hooks/usePayments';

/** The refund button and its confirmation. The sheet stays mounted, so that it can close after the button is gone. */
export function RefundAction({
  consultationId,
  amountKurus,
  isPermitted,
  onRefunded,
}) {
  const { t } = useTranslation('payments');
  const { formatAmount } = useFormatters();
  const { haptics } = usePlatform();
  const isOnline = useIsOnline();
  const sheet = useSheet();
  const amount = formatAmount(amountKurus);
  const refund = useRefundConsultation({
    onRefunded: consultation => {
      sheet.close();
      haptics.notifySuccess();
      showToast(t('refund.requested'));
      onRefunded?.(consultation);
    },
  });

  function openSheet() {
    refund.reset();
    sheet.open();
  }

  return (
    <>
      {isPermitted && (
        <Button
          label={t('refund.open')}
          icon={Undo2}
          variant="dangerOutline"
          onPress={openSheet}
        />
      )}
      <ConfirmSheet
        {...sheet.props}
        destructive
        title={t('refund.title')}
        message={t('refund.message', { amount })}
        confirmLabel={t('refund.confirm', { amount })}
        confirmDisabled={!isOnline}
        loading={refund.isPending}
        error={refund.error}
        onConfirm={() => refund.mutate(consultationId)}
      >
        {!isOnline && (
          <Notice tone="warning">{t('common:offline.action')}</Notice>
        )}
      </ConfirmSheet>
    </>
  );
}
