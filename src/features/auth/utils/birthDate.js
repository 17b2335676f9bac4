import { differenceInYears } from 'date-fns/differenceInYears';
import { format } from 'date-fns/format';
import { isExists } from 'date-fns/isExists';
import { parseISO } from 'date-fns/parseISO';

import { getServerNow } from '../../../api/serverClock';
import { getTurkiyeDate } from '../../../utils/turkiyeTime';

export const EARLIEST_BIRTH_DATE = new Date(1900, 0, 1);
const MINIMUM_AGE_YEARS = 18;
const INPUT_PATTERN = 'dd.MM.yyyy';

/** Adds the dots of DD.MM.YYYY as the user types, and converts a pasted ISO date. */
export function maskBirthDateInput(text) {
  return text
    .replace(/^\s*(\d{4})-(\d{2})-(\d{2})\s*$/, '$3.$2.$1')
    .replace(/^\D+/, '')
    .replace(/\D+/g, '.')
    .replace(/^(\d{2})(\d)/, '$1.$2')
    .replace(/^(\d+\.\d{2})(\d)/, '$1.$2')
    .replace(/^(\d+\.\d+\.\d{0,4}).*$/, '$1');
}

export function formatBirthDateInput(date) {
  return format(date, INPUT_PATTERN);
}

/** Returns the local midnight of a masked input, or null when it is not a plausible date. */
export function parseBirthDate(text) {
  const [day, month, year] = text.split('.').map(Number);
  const date = new Date(year, month - 1, day);
  return isExists(year, month - 1, day) && date >= EARLIEST_BIRTH_DATE
    ? date
    : null;
}

/** Age is counted on today's date in Türkiye, as on the server. */
export function isUnderAge(birthDate, now = getServerNow()) {
  const today = parseISO(getTurkiyeDate(now));
  return differenceInYears(today, birthDate) < MINIMUM_AGE_YEARS;
}
