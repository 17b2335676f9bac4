import { useTranslation } from 'react-i18next';

import { Text } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';

/** A consultation's time, type and area: "Today at 14:30 · Video · Tenancy". */
export function ConsultationCaption({ consultation: { start, type, area } }) {
  const { t } = useTranslation('domain');
  const { formatDayAndTime, formatTurkiyeTime } = useFormatters();
  const parts = [
    formatDayAndTime(start),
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
