import { setISODay } from 'date-fns/setISODay';

import { useFormatters } from '../../../hooks/useFormatters';
import { WEEKDAYS } from '../utils/blocks';

const REFERENCE_DATE = new Date(2001, 0, 1);

/** Returns `{ long, short }` for each weekday, Monday first. */
export function useWeekdayNames() {
  const { formatPattern } = useFormatters();

  return WEEKDAYS.map(weekday => {
    const date = setISODay(REFERENCE_DATE, weekday + 1);
    return {
      long: formatPattern(date, 'EEEE'),
      short: formatPattern(date, 'EEE'),
    };
  });
}
