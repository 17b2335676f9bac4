import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';

import {
  Card,
  Column,
  DetailRow,
  Divider,
  HeroCard,
  Notice,
  Text,
} from '../../../components';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePaymentCounterpart } from '../hooks/usePaymentCounterpart';
import { getPaymentState } from '../utils/paymentStates';
import { PaymentStateBadge } from './PaymentStateBadge';

export function PaymentSummary({ payment }) {
  const { t } = useTranslation('payments');
  const { formatAmount, formatDateTime, formatFullDate, formatTurkiyeTime } =
    useFormatters();
  const { role } = useCurrentUser();
  const counterpartName = usePaymentCounterpart(payment);
  const amount = formatAmount(payment.amountKurus);

  return (
    <>
      <HeroCard>
        <Column gap="sm" align="center">
          <PaymentStateBadge payment={payment} />
          <Text variant="headline">{amount}</Text>
          <Text variant="caption" color="textMuted" align="center">
            {t(`states.${getPaymentState(payment)}.message`, { context: role })}
          </Text>
        </Column>
      </HeroCard>
      <Card>
        <DetailRow
          label={t('summary.counterpart', { context: role })}
          value={counterpartName}
        />
        <DetailRow
          label={t('summary.type')}
          value={t(`domain:consultationTypes.${payment.type}.longName`)}
        />
        <DetailRow
          label={t('summary.start')}
          value={formatDateTime(payment.start)}
          note={formatTurkiyeTime(payment.start)}
        />
        <Divider />
        <DetailRow
          label={t('summary.transactedAt')}
          value={formatFullDate(payment.transactedAt)}
        />
        <DetailRow label={t('summary.fee')} value={amount} />
        <DetailRow
          label={t('summary.commission')}
          value={t('summary.noCommission')}
        />
      </Card>
      <Notice icon={ReceiptText}>
        {t('summary.notAnInvoice', { context: role })}
      </Notice>
    </>
  );
}
