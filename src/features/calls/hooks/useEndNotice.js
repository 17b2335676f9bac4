import { subMinutes } from 'date-fns/subMinutes';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../hooks/useFormatters';
import { useHasPassed } from './useHasPassed';

const END_NOTICE_MINUTES = 5;

/** Returns the warning that the booked time is ending or over, or null before that. */
export function useEndNotice({ end, closesAt }) {
  const { t } = useTranslation('calls');
  const { formatZonedTime } = useFormatters();
  const isEndingSoon = useHasPassed(
    subMinutes(end, END_NOTICE_MINUTES).toISOString(),
  );
  const isOvertime = useHasPassed(end);

  if (isOvertime) {
    return t('call.overtime', { time: formatZonedTime(closesAt) });
  }
  return isEndingSoon
    ? t('call.endingSoon', { minutes: END_NOTICE_MINUTES })
    : null;
}
