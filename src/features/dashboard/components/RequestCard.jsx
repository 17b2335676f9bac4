import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Card,
  Column,
  DateTile,
  Row,
  Text,
  Touchable,
} from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import {
  DeadlineBadge,
  RequestActions,
  useCounterpart,
} from '../../consultations';

export function RequestCard({ consultation }) {
  const { t } = useTranslation('domain');
  const navigation = useNavigation();
  const { formatAmount, formatPattern, formatTurkiyeTime } = useFormatters();
  const { name } = useCounterpart(consultation);
  const { id, start, type, area, feeKurus, confirmationDeadline } =
    consultation;
  const timeAndType = [
    formatPattern(start, 'EEE HH:mm'),
    formatTurkiyeTime(start),
    t(`consultationTypes.${type}.name`),
  ];

  // An answered request stays in the cached list until that list is refetched.
  if (consultation.status !== 'pending_confirmation') {
    return null;
  }
  return (
    <Card>
      <Touchable
        onPress={() =>
          navigation.navigate('ConsultationDetail', { consultationId: id })
        }
      >
        <Row>
          <DateTile date={start} />
          <Row wrap gap="xs" justify="space-between" flex={1}>
            <Column gap="none" style={styles.details}>
              <Text variant="subtitle">{name}</Text>
              <Text variant="caption" color="textMuted">
                {timeAndType.filter(Boolean).join(' · ')}
              </Text>
              <Text variant="caption" color="textMuted">
                {t(`areas.${area}.shortName`)} · {formatAmount(feeKurus)}
              </Text>
            </Column>
            <DeadlineBadge deadline={confirmationDeadline} />
          </Row>
        </Row>
      </Touchable>
      <RequestActions consultation={consultation} />
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { flexShrink: 1 },
});
