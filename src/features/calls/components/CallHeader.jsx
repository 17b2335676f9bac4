import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useCounterpart } from '../../consultations';

/** Names the other participant and the booked time, before and after a call. */
export function CallHeader({ consultation }) {
  const { t } = useTranslation('domain');
  const { formatTime, formatTurkiyeTime } = useFormatters();
  const { name } = useCounterpart(consultation);
  const { type, start, end } = consultation;
  const typeName = t(`consultationTypes.${type}.longName`);
  const subtitleLines = [
    `${typeName} · ${formatTime(start)}–${formatTime(end)}`,
    formatTurkiyeTime(start),
  ];

  return (
    <ScreenHeader
      title={name}
      subtitle={subtitleLines.filter(Boolean).join('\n')}
    />
  );
}
