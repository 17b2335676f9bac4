/** Covers the error of the server clock estimate. */
const CLOCK_TOLERANCE_MS = 250;
const OVERDUE_DELAY_MS = 2000;
/** A timer delay overflows after 24.8 days, and a booking can be 30 days ahead. */
const MAX_DELAY_MS = 24 * 60 * 60 * 1000;

/** Returns the milliseconds from `now` to the earliest `staleAt` of `consultations`, or false if none has one. */
export function getRefetchDelay(consultations, now) {
  const delays = consultations
    .filter(({ staleAt }) => staleAt)
    .map(({ staleAt }) => Date.parse(staleAt) - now);
  if (delays.length === 0) {
    return false;
  }
  const delay = Math.min(...delays, MAX_DELAY_MS);
  return delay > 0 ? delay + CLOCK_TOLERANCE_MS : OVERDUE_DELAY_MS;
}
