import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../../theme';
import { useStaleConsultationReport } from '../hooks/useStaleConsultationReport';
import { useUploads, useUploadStore } from '../hooks/useUploads';
import { UploadCard } from './UploadCard';

/** A consultation's unfinished uploads. */
export function UploadList({ consultation, onConsultationStale }) {
  const { cancelUpload, retryUpload } = useUploadStore();
  const uploads = useUploads(consultation.id);
  useStaleConsultationReport(uploads, onConsultationStale);

  if (uploads.length === 0) {
    return null;
  }
  return (
    <ScrollView style={styles.list} contentContainerStyle={styles.content}>
      {uploads.map(upload => (
        <UploadCard
          key={upload.id}
          upload={upload}
          onCancel={() => cancelUpload(upload)}
          onRetry={() => retryUpload(upload, consultation)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0, maxHeight: '50%' },
  content: {
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
});
