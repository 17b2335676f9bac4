import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Text } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { spacing } from '../../../theme';
import { UnverifiedBadge } from '../../documents';
import { FailedMessageActions } from './FailedMessageActions';
import { MessageBubble } from './MessageBubble';

/** An item of `buildThreadItems`, with its day separator. */
export const MessageRow = memo(function MessageRow({
  id,
  status,
  startsDay,
  isUnverified,
  errorCode,
  canSend,
  ...bubbleProps
}) {
  const { formatDay } = useFormatters();
  // A paused message is never resumed once its consultation has ended.
  const isFailed = status === 'failed' || (status === 'paused' && !canSend);

  return (
    <Column testID="message" gap="xs" style={styles.row}>
      {startsDay && (
        <Text
          role="heading"
          variant="caption"
          color="textMuted"
          align="center"
          style={styles.day}
        >
          {formatDay(bubbleProps.time)}
        </Text>
      )}
      <MessageBubble {...bubbleProps} status={isFailed ? 'failed' : status} />
      {isUnverified && !bubbleProps.isOwn && <UnverifiedBadge />}
      {isFailed && (
        <FailedMessageActions
          id={id}
          text={bubbleProps.text}
          errorCode={errorCode}
          canSend={canSend}
        />
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs },
  day: { marginVertical: spacing.xs },
});
