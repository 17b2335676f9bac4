import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isSameYear } from 'date-fns/isSameYear';
import { enGB } from 'date-fns/locale/en-GB';
import { tr } from 'date-fns/locale/tr';

import { getServerNow } from '../api/serverClock';
import {
  formatAmountKurus,
  formatInteger,
  formatSizeBytes,
} from '../utils/numberFormat';
import { getTurkiyeTime, isDeviceOnTurkiyeTime } from '../utils/turkiyeTime';

const DATE_LOCALES = { en: enGB, tr };
const RELATIVE_DAY_KEYS = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };
const MINUTE_MS = 60_000;

/** "9:42". A negative duration gives "0:00". */
function formatCountdown(durationMs) {
  const totalSeconds = Math.max(0, Math.ceil(durationMs / 1000));
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return `${Math.floor(totalSeconds / 60)}:${seconds}`;
}

/**
 * Creates the display formatters of one language. An `instant` is a Date, an
 * ISO string or epoch milliseconds, and is shown in the device's time zone.
 *
 * @param {'en' | 'tr'} language
 * @param {import('i18next').TFunction} t Bound to the `domain` namespace.
 */
export function createFormatters(language, t) {
  const locale = DATE_LOCALES[language];

  const formatPattern = (instant, pattern) =>
    format(instant, pattern, { locale });
  /** "14:30" */
  const formatTime = instant => formatPattern(instant, 'HH:mm');
  /** "Thu 4 Feb", or "4 Feb 2026" in another year. */
  const formatShortDate = instant =>
    formatPattern(
      instant,
      isSameYear(instant, getServerNow())
        ? t('datePatterns.short')
        : 'd MMM yyyy',
    );
  /** "Today", "Tomorrow", "Yesterday" or "Thu 4 Feb". */
  const formatDay = instant => {
    const key =
      RELATIVE_DAY_KEYS[differenceInCalendarDays(instant, getServerNow())];
    return key ? t(`days.${key}`) : formatShortDate(instant);
  };

  /** "Thu 4 Feb, 14:30" */
  const formatDateTime = instant =>
    `${formatShortDate(instant)}, ${formatTime(instant)}`;
  /** "16:30 Türkiye time", or null when the device shows the same time. */
  const formatTurkiyeTime = instant =>
    isDeviceOnTurkiyeTime(instant)
      ? null
      : t('turkiyeTime', { time: getTurkiyeTime(instant) });
  const appendTurkiyeTime = (text, instant) =>
    isDeviceOnTurkiyeTime(instant)
      ? text
      : `${text} (${formatTurkiyeTime(instant)})`;

  return {
    formatCountdown,
    formatPattern,
    formatTime,
    formatShortDate,
    formatDay,
    formatDateTime,
    formatTurkiyeTime,
    /** "14:30" in Türkiye, and "14:30 (16:30 Türkiye time)" elsewhere. */
    formatZonedTime: instant => appendTurkiyeTime(formatTime(instant), instant),
    /** "Thu 4 Feb, 14:30" in Türkiye, and "Thu 4 Feb, 14:30 (16:30 Türkiye time)" elsewhere. */
    formatZonedDateTime: instant =>
      appendTurkiyeTime(formatDateTime(instant), instant),
    /** "Thursday 4 February" */
    formatLongDate: instant => formatPattern(instant, t('datePatterns.long')),
    /** "4 February 2027" */
    formatFullDate: instant => formatPattern(instant, 'd MMMM yyyy'),
    /** "February 2027" */
    formatMonth: instant => formatPattern(instant, 'LLLL yyyy'),
    /** "Today at 14:30" */
    formatDayAndTime: instant =>
      t('dayAndTime', { day: formatDay(instant), time: formatTime(instant) }),
    /** "2 hours ago" */
    formatTimeAgo: instant =>
      getServerNow() - new Date(instant) < MINUTE_MS
        ? t('justNow')
        : formatDistanceStrict(instant, getServerNow(), {
            addSuffix: true,
            locale,
          }),
    formatAmount: amountKurus => formatAmountKurus(amountKurus, language),
    formatNumber: value => formatInteger(value, language),
    formatFileSize: sizeBytes => formatSizeBytes(sizeBytes, language),
    formatLanguage: languageCode => t(`languages.${languageCode}`),
    formatLawyerName: name => t('lawyerName', { name }),
  };
}
