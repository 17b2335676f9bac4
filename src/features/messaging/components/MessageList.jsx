import { useMutation } from '@tanstack/react-query';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { Column, IconButton } from '../../../components';
import { spacing } from '../../../theme';
import { useMessagingStores } from '../hooks/useMessagingStores';
import { MessageRow } from './MessageRow';
import { ThreadStart } from './ThreadStart';

// Beyond this scroll offset a new message does not move the list.
const AUTOSCROLL_THRESHOLD = 200;
const SCROLL_POSITION_OPTIONS = {
  minIndexForVisible: 0,
  autoscrollToTopThreshold: AUTOSCROLL_THRESHOLD,
};

/** The thread's `items`, newest at the bottom. `ref` has `scrollToLatest()`. */
export function MessageList({
  ref,
  consultationId,
  items,
  hasOlderMessages,
  canSend,
}) {
  const { t } = useTranslation('messaging');
  const { threadStore } = useMessagingStores();
  const listRef = useRef(null);
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  const olderMessagesMutation = useMutation({
    mutationFn: () => threadStore.loadOlderMessages(consultationId),
    meta: { showsOwnError: true },
  });

  function loadOlderMessages() {
    if (hasOlderMessages) {
      olderMessagesMutation.mutate();
    }
  }

  function scrollToLatest() {
    listRef.current.scrollToOffset({ offset: 0 });
  }

  useImperativeHandle(ref, () => ({ scrollToLatest }));

  return (
    <Column flex={1}>
      <FlatList
        ref={listRef}
        testID="message-list"
        tabIndex={0}
        inverted
        data={items}
        renderItem={({ item }) => <MessageRow {...item} canSend={canSend} />}
        initialNumToRender={15}
        maintainVisibleContentPosition={SCROLL_POSITION_OPTIONS}
        keyboardShouldPersistTaps="handled"
        onEndReached={loadOlderMessages}
        onScroll={event =>
          setIsScrolledBack(
            event.nativeEvent.contentOffset.y > AUTOSCROLL_THRESHOLD,
          )
        }
        contentContainerStyle={styles.content}
        ListFooterComponent={
          <ThreadStart
            hasOlderMessages={hasOlderMessages}
            error={olderMessagesMutation.error}
            onRetry={loadOlderMessages}
          />
        }
      />
      {isScrolledBack && (
        <IconButton
          icon={ArrowDown}
          label={t('scrollToLatest')}
          onPress={scrollToLatest}
          style={styles.scrollButton}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: spacing.sm, paddingHorizontal: spacing.gutter },
  scrollButton: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: spacing.md,
  },
});
