import {
  getCapturedKurus,
  getStatementMonth,
  markMonthBoundaries,
} from './monthlyTotals';

it.each([
  ['2027-01-31T20:59:59Z', '2027-01-01'],
  ['2027-01-31T21:00:00Z', '2027-02-01'],
])('assigns %s to the month %s in Türkiye', (instant, expectedMonth) => {
  expect(getStatementMonth(instant)).toBe(expectedMonth);
});

it('returns zero for a month without payments', () => {
  expect(getCapturedKurus([], '2027-02-01')).toBe(0);
});

it('marks the first payment of each month', () => {
  const payments = ['2027-02-10', '2027-02-03', '2027-01-20'].map(date => ({
    transactedAt: `${date}T09:00:00Z`,
  }));

  const flags = markMonthBoundaries(payments).map(
    payment => payment.isFirstOfMonth,
  );

  expect(flags).toEqual([true, false, true]);
});
