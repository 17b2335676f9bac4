import { useTranslation } from 'react-i18next';

import { Card, Column, DateTile, Row, Text } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePaymentCounterpart } from '../hooks/usePaymentCounterpart';
import { PaymentStateBadge } from './PaymentStateBadge';

export function PaymentListItem({ payment, onPress }) {
  const { t } = useTranslation('domain');
  const { formatAmount } = useFormatters();
  const counterpartName = usePaymentCounterpart(payment);
  const isCaptured = payment.status === 'captured';

  return (
    <Card onPress={onPress}>
      <Row>
        <DateTile date={payment.transactedAt} muted={!isCaptured} />
        <Column gap="xs" flex={1}>
          <Column gap="none">
            <Text variant="subtitle">{counterpartName}</Text>
            <Text variant="caption" color="textMuted">
              {t(`consultationTypes.${payment.type}.longName`)}
            </Text>
          </Column>
          <Row gap="xs" justify="space-between" wrap>
            <PaymentStateBadge payment={payment} />
            <Text weight="semiBold" color={isCaptured ? 'text' : 'textMuted'}>
              {formatAmount(payment.amountKurus)}
            </Text>
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
