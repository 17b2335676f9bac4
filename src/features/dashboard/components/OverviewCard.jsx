import { useTranslation } from 'react-i18next';

import { Divider, HeroCard, StatRow } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useCurrentMonthTotal } from '../../payments';
import { OnlineToggle } from './OnlineToggle';

const UNLOADED_VALUE = '–';

function formatRowCount({ data, hasNextPage }) {
  return data ? `${data.length}${hasNextPage ? '+' : ''}` : UNLOADED_VALUE;
}

export function OverviewCard({ profile, todayQuery, requestsQuery }) {
  const { t } = useTranslation('dashboard');
  const { formatAmount } = useFormatters();
  const { data: monthTotalKurus } = useCurrentMonthTotal();

  return (
    <HeroCard>
      <OnlineToggle profile={profile} />
      <Divider />
      <StatRow
        items={[
          { label: t('status.today'), value: formatRowCount(todayQuery) },
          { label: t('status.requests'), value: formatRowCount(requestsQuery) },
          {
            label: t('status.month'),
            value:
              monthTotalKurus === undefined
                ? UNLOADED_VALUE
                : formatAmount(monthTotalKurus),
          },
        ]}
      />
    </HeroCard>
  );
}
