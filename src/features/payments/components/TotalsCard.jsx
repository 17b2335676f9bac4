import { useTranslation } from 'react-i18next';

import { getServerNow } from '../../../api/serverClock';
import {
  Column,
  Divider,
  HeroCard,
  SectionLabel,
  StatRow,
  Text,
} from '../../../components';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useFormatters } from '../../../hooks/useFormatters';
import {
  getCapturedKurus,
  getStatementMonth,
  sumAllMonths,
} from '../utils/monthlyTotals';

const ALL_TIME_FIELDS = ['authorizedKurus', 'capturedKurus'];

export function TotalsCard({ monthlyTotals }) {
  const { t } = useTranslation('payments');
  const { formatAmount } = useFormatters();
  const { role } = useCurrentUser();
  const currentMonth = getStatementMonth(getServerNow());

  return (
    <HeroCard>
      <Column gap="xs">
        <SectionLabel>
          {t('totals.currentMonth', { context: role })}
        </SectionLabel>
        <Text variant="headline">
          {formatAmount(getCapturedKurus(monthlyTotals, currentMonth))}
        </Text>
        <Text variant="caption" color="textMuted">
          {t('totals.noCommission', { context: role })}
        </Text>
      </Column>
      <Divider />
      <StatRow
        items={ALL_TIME_FIELDS.map(field => ({
          label: t(`totals.${field}`),
          value: formatAmount(sumAllMonths(monthlyTotals, field)),
        }))}
      />
    </HeroCard>
  );
}
