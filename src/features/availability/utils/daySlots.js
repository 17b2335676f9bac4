import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';

const TURKIYE_UTC_OFFSET = '+03:00';

/**
 * Returns `{ time, start }` for each slot that the weekly hours give the Türkiye date `date`.
 * `start` has the server's format, so it can be compared with `closedSlots` as text.
 */
export function listDaySlots(weeklySlotTimes, date) {
  return weeklySlotTimes[getISODay(parseISO(date)) - 1].map(time => ({
    time,
    start: parseISO(`${date}T${time}${TURKIYE_UTC_OFFSET}`)
      .toISOString()
      .replace('.000Z', 'Z'),
  }));
}
