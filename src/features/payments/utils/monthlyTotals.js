import { getTurkiyeDate } from '../../../utils/turkiyeTime';

/** Returns the first day of the month in Türkiye at `instant`, as the totals name it: "2027-02-01". */
export function getStatementMonth(instant) {
  return `${getTurkiyeDate(instant).slice(0, 'yyyy-MM'.length)}-01`;
}

export function getCapturedKurus(monthlyTotals, month) {
  return monthlyTotals.find(total => total.month === month)?.capturedKurus ?? 0;
}

/** @param {'authorizedKurus' | 'capturedKurus' | 'refundedKurus'} field */
export function sumAllMonths(monthlyTotals, field) {
  return monthlyTotals.reduce((sum, total) => sum + total[field], 0);
}

/** Adds `month` and `isFirstOfMonth` to each of `payments`, which are ordered by time. */
export function markMonthBoundaries(payments) {
  const months = payments.map(payment =>
    getStatementMonth(payment.transactedAt),
  );
  return payments.map((payment, index) => ({
    ...payment,
    month: months[index],
    isFirstOfMonth: months[index] !== months[index - 1],
  }));
}
