import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Column, Row, Text } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { radii, spacing, useStyles } from '../../../theme';
import { listTimelineEvents } from '../utils/consultationState';

/** Every status that the consultation has had, oldest first. */
export function StatusTimeline({ consultation }) {
  const { t } = useTranslation('consultations');
  const { formatZonedDateTime } = useFormatters();
  const styles = useStyles(createStyles);
  const events = listTimelineEvents(consultation);

  return (
    <Card role="list" style={styles.card}>
      {events.map(({ name, at }, index) => {
        const isLatest = index === events.length - 1;
        return (
          <Row key={index} accessible role="listitem" align="stretch">
            <Column gap="xs" align="center">
              <View style={[styles.marker, isLatest && styles.latestMarker]} />
              {!isLatest && <View style={styles.connector} />}
            </Column>
            <Column
              gap="none"
              flex={1}
              style={!isLatest && styles.earlierEvent}
            >
              <Text variant="label" weight={isLatest ? 'semiBold' : 'medium'}>
                {t(`timeline.${name}`)}
              </Text>
              <Text variant="caption" color="textMuted">
                {formatZonedDateTime(at)}
              </Text>
            </Column>
          </Row>
        );
      })}
    </Card>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    card: { gap: 0 },
    marker: {
      width: 12,
      height: 12,
      marginTop: spacing.xs,
      borderWidth: 2,
      borderColor: colors.accent,
      borderRadius: radii.pill,
    },
    latestMarker: { backgroundColor: colors.accent },
    connector: { flex: 1, width: 1, backgroundColor: colors.accent },
    earlierEvent: { paddingBottom: spacing.md },
  });
