import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen, Screen, SegmentedControl } from '../../../components';
import { DocumentList } from '../../documents';
import { MessageThread, useUnreadCount } from '../../messaging';
import { ConsultationDetails } from '../components/ConsultationDetails';
import { ConsultationHeader } from '../components/ConsultationHeader';
import { useConsultationQuery } from '../hooks/useConsultationQuery';
import { hasReachedStatus } from '../utils/consultationState';

const STATUSES_OPENING_ON_MESSAGES = ['confirmed', 'in_progress', 'completed'];

function ConsultationTabs({ consultation, onRefresh }) {
  const { t } = useTranslation('consultations');
  const unreadCount = useUnreadCount(consultation.id);
  const [tab, setTab] = useState(
    STATUSES_OPENING_ON_MESSAGES.includes(consultation.status)
      ? 'messages'
      : 'details',
  );

  // A consultation that was never confirmed has no messages or documents.
  const tabControl = hasReachedStatus(consultation, 'confirmed') && (
    <SegmentedControl
      label={t('detail.title')}
      value={tab}
      onChange={setTab}
      options={[
        {
          value: 'messages',
          label: t('detail.tabs.messages'),
          badgeCount: tab === 'messages' ? 0 : unreadCount,
        },
        { value: 'documents', label: t('detail.tabs.documents') },
        { value: 'details', label: t('detail.tabs.details') },
      ]}
    />
  );

  return (
    <Screen
      scroll={false}
      padded={false}
      header={
        <ConsultationHeader consultation={consultation} below={tabControl} />
      }
    >
      {tab === 'messages' && (
        <MessageThread
          consultation={consultation}
          onConsultationStale={onRefresh}
        />
      )}
      {tab === 'documents' && (
        <DocumentList
          consultation={consultation}
          onConsultationStale={onRefresh}
        />
      )}
      {tab === 'details' && (
        <ConsultationDetails
          consultation={consultation}
          onRefresh={onRefresh}
          onOpenMessages={() => setTab('messages')}
        />
      )}
    </Screen>
  );
}

/** One consultation: its messages, documents and details. */
export function ConsultationDetailScreen({ route }) {
  const { t } = useTranslation('consultations');
  const query = useConsultationQuery(route.params.consultationId);

  return (
    <QueryScreen query={query} title={t('detail.title')}>
      {consultation => (
        <ConsultationTabs
          key={consultation.id}
          consultation={consultation}
          onRefresh={query.refetch}
        />
      )}
    </QueryScreen>
  );
}
