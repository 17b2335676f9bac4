import { getTurkiyeDate } from '../../../../utils/turkiyeTime.js';

const DAY_MS = 24 * 60 * 60 * 1000;
export const DAYS_PER_WEEK = 7;

/** Returns the date in Türkiye at `now`. `month` counts from 1, and `weekday` from 0 for Monday. */
export function getCalendarDay(now) {
  const date = new Date(getTurkiyeDate(now));
  return {
    year: date.getUTCFullYear(),
    month: date.getUTCMonth() + 1,
    day: date.getUTCDate(),
    weekday: (date.getUTCDay() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK,
  };
}

/** Returns the days from `today` to a date, negative for a past one. `month` and `day` may overflow. */
export function countDaysUntil(
  today,
  { year = today.year, month = today.month, day },
) {
  const todayMs = Date.UTC(today.year, today.month - 1, today.day);
  return (Date.UTC(year, month - 1, day) - todayMs) / DAY_MS;
}
