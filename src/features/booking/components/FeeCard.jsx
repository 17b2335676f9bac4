import { useTranslation } from 'react-i18next';

import { Card, DetailRow, Divider, Row, Text } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';

/** The lawyer's fee, the absence of a commission, and the total. */
export function FeeCard({ feeKurus }) {
  const { t } = useTranslation('booking');
  const { formatAmount } = useFormatters();

  return (
    <Card highlighted>
      <DetailRow label={t('fee.lawyerFee')} value={formatAmount(feeKurus)} />
      <DetailRow label={t('fee.commission')} value={t('fee.noCommission')} />
      <Divider />
      <Row accessible wrap gap="xs" justify="space-between">
        <Text variant="subtitle">{t('fee.total')}</Text>
        <Text variant="headline" weight="bold" color="accentText">
          {formatAmount(feeKurus)}
        </Text>
      </Row>
    </Card>
  );
}
