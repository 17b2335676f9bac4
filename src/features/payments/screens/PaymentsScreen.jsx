import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Column,
  EmptyState,
  PaginatedList,
  QueryBoundary,
  Screen,
  ScreenHeader,
  Skeleton,
  SkeletonList,
} from '../../../components';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { radii, spacing } from '../../../theme';
import { MonthHeader } from '../components/MonthHeader';
import { PaymentListItem } from '../components/PaymentListItem';
import { TotalsCard } from '../components/TotalsCard';
import { useMonthlyTotalsQuery, usePaymentsQuery } from '../hooks/usePayments';

const EMPTY_STATE_TABS = { client: 'Lawyers', lawyer: 'Availability' };
const TOTALS_CARD_HEIGHT = 176;
const totalsSkeleton = (
  <Skeleton height={TOTALS_CARD_HEIGHT} radius={radii.card} />
);

export function PaymentsScreen({ navigation }) {
  const { t } = useTranslation('payments');
  const { role } = useCurrentUser();
  const paymentsQuery = usePaymentsQuery();
  const totalsQuery = useMonthlyTotalsQuery();

  const renderPayment = ({ item: payment }) => (
    <>
      {payment.isFirstOfMonth && (
        <MonthHeader month={payment.month} monthlyTotals={totalsQuery.data} />
      )}
      <PaymentListItem
        payment={payment}
        onPress={() =>
          navigation.navigate('PaymentSummary', { paymentId: payment.id })
        }
      />
    </>
  );

  return (
    <Screen
      scroll={false}
      padded={false}
      header={<ScreenHeader title={t('title')} />}
    >
      <PaginatedList
        query={paymentsQuery}
        renderItem={renderPayment}
        extraData={totalsQuery.data}
        ListHeaderComponent={
          <QueryBoundary compact query={totalsQuery} skeleton={totalsSkeleton}>
            {monthlyTotals => <TotalsCard monthlyTotals={monthlyTotals} />}
          </QueryBoundary>
        }
        ListHeaderComponentStyle={styles.listHeader}
        skeleton={
          <Column>
            {totalsSkeleton}
            <SkeletonList count={3} leading="tile" />
          </Column>
        }
        emptyState={
          <EmptyState
            icon={Wallet}
            title={t('empty.title')}
            message={t('empty.message', { context: role })}
            action={{
              label: t('empty.action', { context: role }),
              onPress: () =>
                navigation.popTo('Tabs', { screen: EMPTY_STATE_TABS[role] }),
            }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { paddingBottom: spacing.md },
});
