import Lock from 'lucide-react-native/icons/lock';
import MessageSquareLock from 'lucide-react-native/icons/message-square-lock';
import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import {
  Column,
  EmptyState,
  Icon,
  QueryBoundary,
  Row,
  Text,
} from '../../../components';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { sizes } from '../../../theme';
import {
  TabFooter,
  UploadList,
  useStaleConsultationReport,
} from '../../documents';
import { PeerKeyNotice, useKeyring, usePeerKey } from '../../encryption';
import { useOutboxEntries } from '../hooks/useOutboxEntries';
import { useReadReceipt } from '../hooks/useReadReceipt';
import { useThreadQuery } from '../hooks/useThreadQuery';
import { useUnknownKeyReport } from '../hooks/useUnknownKeyReport';
import { buildThreadItems } from '../utils/buildThreadItems';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { ThreadSkeleton } from './ThreadSkeleton';

function getThreadPhase({ actions, status }) {
  if (actions.includes('message')) {
    return 'open';
  }
  return ['payment_pending', 'pending_confirmation'].includes(status)
    ? 'pending'
    : 'ended';
}

/** The Messages tab of a consultation. `onConsultationStale` asks the parent to refetch `consultation`. */
export function MessageThread({ consultation, onConsultationStale }) {
  const { t } = useTranslation('messaging');
  const keyring = useKeyring();
  const userId = useCurrentUser().id;
  const { isUnverified } = usePeerKey(consultation);
  const query = useThreadQuery(consultation.id);
  const messages = query.data;
  const entries = useOutboxEntries(consultation);
  const listRef = useRef(null);
  const phase = getThreadPhase(consultation);
  const canSend = phase === 'open';

  useReadReceipt(consultation.id, messages);
  useStaleConsultationReport(entries, onConsultationStale);
  useUnknownKeyReport({ consultation, messages, onConsultationStale });

  const items = useMemo(
    () =>
      buildThreadItems({
        messages: messages ?? [],
        entries,
        keyring,
        userId,
        isUnverified,
      }),
    [messages, entries, keyring, userId, isUnverified],
  );

  return (
    <Column gap="none" flex={1}>
      {items.length > 0 ? (
        <MessageList
          ref={listRef}
          consultationId={consultation.id}
          items={items}
          hasOlderMessages={messages?.[0]?.sequence > 1}
          canSend={canSend}
        />
      ) : (
        <ScrollView contentContainerStyle={styles.placeholder}>
          <QueryBoundary query={query} skeleton={<ThreadSkeleton />}>
            {() => (
              <EmptyState
                icon={MessageSquareLock}
                title={t(`empty.${phase}.title`)}
                message={t(`empty.${phase}.message`)}
              />
            )}
          </QueryBoundary>
        </ScrollView>
      )}
      <UploadList
        consultation={consultation}
        onConsultationStale={onConsultationStale}
      />
      <TabFooter>
        {canSend ? (
          <PeerKeyNotice consultation={consultation} />
        ) : (
          <Row gap="sm" justify="center" style={styles.readOnly}>
            <Icon icon={Lock} size={16} color="textMuted" />
            <Text variant="caption" color="textMuted">
              {t(`readOnly.${phase}`)}
            </Text>
          </Row>
        )}
        <Composer
          key={consultation.id}
          consultation={consultation}
          canSend={canSend}
          onSend={() => listRef.current?.scrollToLatest()}
        />
      </TabFooter>
    </Column>
  );
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1 },
  readOnly: { minHeight: sizes.touchTarget },
});
