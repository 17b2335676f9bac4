import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  EmptyState,
  IconButton,
  ProgressBar,
  QueryBoundary,
  Screen,
  ScreenHeader,
} from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePlatform } from '../../../hooks/usePlatform';
import { DocumentPreview } from '../components/DocumentPreview';
import { useDocumentContent } from '../hooks/useDocumentContent';
import { getFileIcon, getFileType } from '../utils/fileTypes';

export function DocumentScreen({ route }) {
  const { document } = route.params;
  const { name, mimeType } = document;
  const { t } = useTranslation('documents');
  const { formatDayAndTime, formatFileSize } = useFormatters();
  const { files } = usePlatform();
  const { query, progress } = useDocumentContent(document);
  const [hasPreviewFailed, setHasPreviewFailed] = useState(false);
  const canPreview = getFileType(mimeType) !== 'other' && !hasPreviewFailed;

  const shareMutation = useMutation({
    mutationFn: () => files.shareFile({ name, mimeType, bytes: query.data }),
    gcTime: 0,
  });
  const shareAction = {
    icon: Share,
    loading: shareMutation.isPending,
    onPress: () => shareMutation.mutate(),
  };

  return (
    <Screen
      scroll={false}
      padded={false}
      offlineBanner={false}
      header={
        <ScreenHeader
          title={name ?? t('locked')}
          subtitle={`${formatFileSize(document.sizeBytes)} · ${formatDayAndTime(document.uploadedAt)}`}
          trailing={
            query.isSuccess && (
              <IconButton label={t('common:share')} {...shareAction} />
            )
          }
        />
      }
    >
      <QueryBoundary
        query={query}
        skeleton={
          <EmptyState
            icon={getFileIcon(document)}
            title={t('viewer.loadingTitle')}
            message={t('viewer.loadingMessage')}
          >
            <ProgressBar
              progress={progress}
              label={t('viewer.loadingTitle')}
              style={styles.progressBar}
            />
          </EmptyState>
        }
      >
        {bytes =>
          canPreview ? (
            <DocumentPreview
              name={name}
              mimeType={mimeType}
              bytes={bytes}
              onError={() => setHasPreviewFailed(true)}
            />
          ) : (
            <EmptyState
              icon={getFileIcon(document)}
              title={t('viewer.noPreviewTitle')}
              message={t('viewer.noPreviewMessage')}
              action={{ label: t('viewer.openElsewhere'), ...shareAction }}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progressBar: { width: 200 },
});
