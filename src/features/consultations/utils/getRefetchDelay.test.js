import { getRefetchDelay } from './getRefetchDelay';

const NOW = Date.parse('2027-02-01T10:00:00Z');
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

it('returns false when no consultation changes with time', () => {
  expect(getRefetchDelay([{ staleAt: null }], NOW)).toBe(false);
});

it('waits until just after the earliest staleAt', () => {
  const consultations = [
    { staleAt: '2027-02-01T10:05:00Z' },
    { staleAt: '2027-02-01T10:01:00Z' },
  ];

  expect(getRefetchDelay(consultations, NOW)).toBe(60_250);
});

it('polls while a staleAt is overdue', () => {
  expect(getRefetchDelay([{ staleAt: '2027-02-01T09:59:00Z' }], NOW)).toBe(
    2000,
  );
});

it('does not overflow a timer for a booking 30 days ahead', () => {
  expect(
    getRefetchDelay([{ staleAt: '2027-03-03T10:00:00Z' }], NOW),
  ).toBeLessThan(MAX_TIMER_DELAY_MS);
});
