import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Card, Column, IconTile, Row, Text } from '../../../components';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useFormatters } from '../../../hooks/useFormatters';
import { radii, spacing, useStyles } from '../../../theme';
import { KIND_STYLES } from '../utils/kindStyles';

const UNREAD_DOT_SIZE = 10;

export function NotificationCard({ notification, onPress }) {
  const { t } = useTranslation('notifications');
  const { formatZonedDateTime, formatTimeAgo } = useFormatters();
  const { role } = useCurrentUser();
  const styles = useStyles(createStyles);
  const { kind, isRead, consultationStart, createdAt } = notification;

  return (
    <Card highlighted={!isRead} onPress={onPress}>
      <Row align="flex-start">
        <IconTile {...KIND_STYLES[kind]} />
        <Column gap="xxs" flex={1}>
          <Row gap="sm" justify="space-between">
            <Text variant="subtitle" weight={isRead ? 'medium' : 'semiBold'}>
              {t(`kinds.${kind}.title`)}
            </Text>
            {!isRead && (
              <View
                role="img"
                aria-label={t('unread')}
                style={styles.unreadDot}
              />
            )}
          </Row>
          <Text variant="caption" color="textMuted">
            {t(`kinds.${kind}.body`, { context: role })}
          </Text>
          <Row gap="sm" justify="space-between" wrap style={styles.footer}>
            {consultationStart && (
              <Badge
                icon={CalendarDays}
                label={formatZonedDateTime(consultationStart)}
              />
            )}
            <Text variant="micro" color="textMuted">
              {formatTimeAgo(createdAt)}
            </Text>
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    unreadDot: {
      width: UNREAD_DOT_SIZE,
      height: UNREAD_DOT_SIZE,
      borderRadius: radii.pill,
      backgroundColor: colors.accentText,
    },
    footer: { marginTop: spacing.xs },
  });
