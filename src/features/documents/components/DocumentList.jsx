import FileLock from 'lucide-react-native/icons/file-lock';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Column,
  EmptyState,
  PaginatedList,
  SkeletonList,
  useSheet,
} from '../../../components';
import { PeerKeyNotice, usePeerKey } from '../../encryption';
import { useDocumentsQuery } from '../hooks/useDocumentsQuery';
import { AttachmentSheet } from './AttachmentSheet';
import { DocumentCard } from './DocumentCard';
import { TabFooter } from './TabFooter';
import { UploadList } from './UploadList';

/** The Documents tab of a consultation. */
export function DocumentList({ consultation, onConsultationStale }) {
  const { t } = useTranslation('documents');
  const query = useDocumentsQuery(consultation.id);
  const { peerKey, isUnverified } = usePeerKey(consultation);
  const attachmentSheet = useSheet();
  const canSend = consultation.actions.includes('message');

  return (
    <Column gap="none" flex={1}>
      <PaginatedList
        query={query}
        renderItem={({ item }) => (
          <DocumentCard document={item} isUnverified={isUnverified(item)} />
        )}
        skeleton={<SkeletonList count={3} leading="tile" />}
        emptyState={
          <EmptyState
            icon={FileLock}
            title={t('list.emptyTitle')}
            message={t(
              canSend ? 'list.emptyMessage' : 'list.emptyReadOnlyMessage',
            )}
          />
        }
      />
      <UploadList
        consultation={consultation}
        onConsultationStale={onConsultationStale}
      />
      {canSend && (
        <TabFooter>
          <PeerKeyNotice consultation={consultation} />
          <Button
            icon={Plus}
            label={t('list.add')}
            disabled={!peerKey}
            onPress={attachmentSheet.open}
          />
        </TabFooter>
      )}
      <AttachmentSheet consultation={consultation} {...attachmentSheet.props} />
    </Column>
  );
}
