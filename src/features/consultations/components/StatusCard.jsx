import { useTranslation } from 'react-i18next';

import { Card, Column, IconTile, Row, Text } from '../../../components';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useFormatters } from '../../../hooks/useFormatters';
import { STATUS_STYLES } from '../utils/statusStyles';
import { DeadlineBadge } from './DeadlineBadge';

/** Explains the current status, or why the consultation ended. `children` are its actions. */
export function StatusCard({ consultation, children }) {
  const { t } = useTranslation('consultations');
  const { formatZonedDateTime, formatZonedTime } = useFormatters();
  const { role } = useCurrentUser();
  const { status, endReason, holdExpiresAt, confirmationDeadline, closesAt } =
    consultation;
  const deadline = holdExpiresAt ?? confirmationDeadline;

  return (
    <Card highlighted={!endReason}>
      <Row>
        <IconTile size={48} {...STATUS_STYLES[status]} />
        <Column gap="xxs" flex={1}>
          <Text role="heading" variant="title">
            {t(`statuses.${status}`)}
          </Text>
          {deadline && <DeadlineBadge deadline={deadline} />}
        </Column>
      </Row>
      <Text color="textMuted">
        {t(`explanations.${endReason ?? status}`, {
          context: role,
          deadline: deadline && formatZonedDateTime(deadline),
          closingTime: formatZonedTime(closesAt),
        })}
      </Text>
      {children}
    </Card>
  );
}
