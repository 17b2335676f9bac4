import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { useTranslation } from 'react-i18next';

import { getServerNow } from '../../../api/serverClock';
import { Text } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';

/** A consultation's time, type and area: "Today at 14:30 · Video · Tenancy". */
export function ConsultationCaption({ consultation: { start, type, area } }) {
  const { t } = useTranslation('domain');
  const { formatDayAndTime, formatPattern, formatTurkiyeTime } =
    useFormatters();
  const now = getServerNow();
  // The card's date tile already shows the day and month.
  const omitsDate = isSameYear(start, now) && !isSameDay(start, now);
  const parts = [
    omitsDate ? formatPattern(start, 'EEE HH:mm') : formatDayAndTime(start),
    formatTurkiyeTime(start),
    t(`consultationTypes.${type}.name`),
    t(`areas.${area}.shortName`),
  ];

  return (
    <Text variant="caption" color="textMuted">
      {parts.filter(Boolean).join(' · ')}
    </Text>
  );
}
