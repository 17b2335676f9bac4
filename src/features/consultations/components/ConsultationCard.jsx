import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import {
  Card,
  Column,
  DateTile,
  Icon,
  Row,
  Text,
  useLayoutSize,
} from '../../../components';
import { UnreadBadge } from '../../messaging';
import { useCounterpart } from '../hooks/useCounterpart';
import { ConsultationCaption } from './ConsultationCaption';
import { DeadlineBadge } from './DeadlineBadge';
import { StatusBadge } from './StatusBadge';

/** A list row that opens the consultation, or its fee screen while it is unpaid. */
export function ConsultationCard({ consultation }) {
  const navigation = useNavigation();
  const { name } = useCounterpart(consultation);
  const { isNarrow } = useLayoutSize();
  const isUnpaid = consultation.status === 'payment_pending';

  return (
    <Card
      onPress={() =>
        navigation.navigate(isUnpaid ? 'Payment' : 'ConsultationDetail', {
          consultationId: consultation.id,
        })
      }
    >
      <Row>
        <DateTile
          date={consultation.start}
          muted={Boolean(consultation.endReason)}
        />
        <Column gap="xs" flex={1}>
          <Column gap="none">
            <Text variant="subtitle">{name}</Text>
            <ConsultationCaption consultation={consultation} />
          </Column>
          <Row wrap gap="xs">
            <StatusBadge consultation={consultation} />
            {isUnpaid && (
              <DeadlineBadge deadline={consultation.holdExpiresAt} />
            )}
            <UnreadBadge consultationId={consultation.id} />
          </Row>
        </Column>
        {!isNarrow && <Icon icon={ChevronRight} color="textMuted" />}
      </Row>
    </Card>
  );
}
