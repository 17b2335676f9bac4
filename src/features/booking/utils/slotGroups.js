import { lightFormat } from 'date-fns/lightFormat';

const DAY_PERIODS = ['night', 'morning', 'afternoon', 'evening'];
const HOURS_PER_PERIOD = 6;

function groupStarts(starts, getKey) {
  const groups = new Map();
  for (const start of starts) {
    const key = getKey(new Date(start));
    groups.set(key, [...(groups.get(key) ?? []), start]);
  }
  return groups;
}

/** Maps each `yyyy-MM-dd` date in the device's time zone to its `starts`, in their order. */
export function groupStartsByDate(starts) {
  return groupStarts(starts, date => lightFormat(date, 'yyyy-MM-dd'));
}

/** Maps each period of the day in the device's time zone to its `starts`, in their order. */
export function groupStartsByPeriod(starts) {
  return groupStarts(
    starts,
    date => DAY_PERIODS[Math.floor(date.getHours() / HOURS_PER_PERIOD)],
  );
}

/** Returns the ascending start times of `slots` and of the client's own `hold`, which the server omits. */
export function listSelectableStarts(slots, hold) {
  const starts = (hold ? [...slots, hold] : slots).map(({ start }) =>
    new Date(start).toISOString(),
  );
  return [...new Set(starts)].sort();
}
