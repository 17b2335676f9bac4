import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Row, Text } from '../../../components';
import { radii, spacing, useStyles } from '../../../theme';
import { DocumentLink } from '../../documents';
import { MessageStatus } from './MessageStatus';

const TAIL_RADIUS = 4;

/** A message's `text` or `document`. With neither, the message is locked. */
export function MessageBubble({ text, document, time, status, isOwn }) {
  const { t } = useTranslation('messaging');
  const styles = useStyles(createStyles);
  const isLocked = !text && !document;
  const isFailed = status === 'failed';
  const isFilled = isOwn && !isLocked && !isFailed;
  const color = isFilled ? 'onPrimary' : 'text';
  const captionColor = isFilled ? 'onPrimary' : 'textMuted';

  return (
    <View
      style={[
        styles.bubble,
        isOwn ? styles.own : styles.received,
        isFilled && styles.filled,
        isLocked && styles.locked,
        isFailed && styles.failed,
      ]}
    >
      {document && (
        <DocumentLink
          document={document}
          color={color}
          captionColor={captionColor}
        />
      )}
      {Boolean(text) && (
        <Text testID="message-text" selectable color={color}>
          {text}
        </Text>
      )}
      {isLocked && (
        <>
          <Row gap="sm">
            <Icon icon={Lock} size={15} color="textMuted" />
            <Text variant="label">{t('locked.title')}</Text>
          </Row>
          <Text variant="caption" color="textMuted">
            {t('locked.message')}
          </Text>
        </>
      )}
      <MessageStatus
        status={isOwn ? status : null}
        time={time}
        color={isFailed ? 'danger' : captionColor}
      />
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    bubble: {
      maxWidth: '84%',
      gap: spacing.xxs,
      paddingTop: 10,
      paddingBottom: spacing.sm,
      paddingHorizontal: 14,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.card,
      backgroundColor: colors.surface,
    },
    received: { alignSelf: 'flex-start', borderBottomLeftRadius: TAIL_RADIUS },
    own: { alignSelf: 'flex-end', borderBottomRightRadius: TAIL_RADIUS },
    filled: { borderColor: colors.primary, backgroundColor: colors.primary },
    locked: { backgroundColor: colors.surfaceMuted },
    failed: { borderColor: colors.danger },
  });
