import { parseISO } from 'date-fns/parseISO';
import { StyleSheet } from 'react-native';

import { Row, SectionLabel, Text } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { spacing } from '../../../theme';
import { getCapturedKurus } from '../utils/monthlyTotals';

/** `monthlyTotals` is undefined until it has loaded. */
export function MonthHeader({ month, monthlyTotals }) {
  const { formatAmount, formatMonth } = useFormatters();

  return (
    <Row justify="space-between" wrap style={styles.header}>
      <SectionLabel>{formatMonth(parseISO(month))}</SectionLabel>
      {monthlyTotals && (
        <Text variant="label" weight="semiBold">
          {formatAmount(getCapturedKurus(monthlyTotals, month))}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.sm, paddingBottom: spacing.md },
});
