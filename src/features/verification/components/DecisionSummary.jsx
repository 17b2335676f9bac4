import { Column, Row, Text } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { VerificationBadge } from './VerificationBadge';

export function DecisionSummary({ decision }) {
  const { formatZonedDateTime } = useFormatters();

  return (
    <Column gap="sm">
      <Row gap="sm" justify="space-between" wrap>
        <VerificationBadge status={decision.outcome} />
        <Text variant="caption" color="textMuted">
          {formatZonedDateTime(decision.createdAt)}
        </Text>
      </Row>
      {decision.reason ? (
        <Text variant="caption">{decision.reason}</Text>
      ) : null}
    </Column>
  );
}
