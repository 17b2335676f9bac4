import { useTranslation } from 'react-i18next';

import { Avatar, Card, DetailRow, Divider, ListRow } from '../../../components';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useFormatters } from '../../../hooks/useFormatters';
import { useCounterpart } from '../hooks/useCounterpart';

/** A card with the other participant and the consultation's time, type and area. */
export function ConsultationSummary({ consultation }) {
  const { t } = useTranslation('consultations');
  const { formatDateTime, formatTime, formatTurkiyeTime } = useFormatters();
  const { role } = useCurrentUser();
  const { name, avatarName, photoUrl } = useCounterpart(consultation);
  const { start, end, type, area, mode, status, lawyer } = consultation;
  const startsOnAcceptance = mode === 'instant' && status === 'payment_pending';

  return (
    <Card>
      <ListRow
        compact
        leading={<Avatar name={avatarName} photoUrl={photoUrl} />}
        title={name}
        subtitle={
          role === 'client' ? lawyer?.barAssociation : t('summary.client')
        }
      />
      <Divider />
      {startsOnAcceptance ? (
        <DetailRow label={t('summary.when')} value={t('summary.now')} />
      ) : (
        <DetailRow
          label={t('summary.when')}
          value={`${formatDateTime(start)}–${formatTime(end)}`}
          note={formatTurkiyeTime(start)}
        />
      )}
      <DetailRow
        label={t('summary.type')}
        value={t(`domain:consultationTypes.${type}.longName`)}
      />
      <DetailRow
        label={t('summary.area')}
        value={t(`domain:areas.${area}.name`)}
      />
    </Card>
  );
}
