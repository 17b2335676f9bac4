import Check from 'lucide-react-native/icons/check';
import IdCard from 'lucide-react-native/icons/id-card';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  ErrorNotice,
  ListRow,
  useSheet,
} from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { PhotoSourceSheet } from '../../profile';
import { useUploadVerificationFile } from '../hooks/useOwnApplication';
import { DocumentPreview } from './DocumentPreview';

/** The server returns no photo to its owner, so the preview shows the local file of the last upload. */
export function DocumentUploadCard({ kind, file }) {
  const { t } = useTranslation('verification');
  const { formatTimeAgo } = useFormatters();
  const sourceSheet = useSheet();
  const upload = useUploadVerificationFile(kind);
  const documentName = t(`fileKinds.${kind}`);
  const actionLabel = t(file ? 'documents.replace' : 'documents.add');

  return (
    <Card>
      <ListRow
        compact
        icon={file ? Check : IdCard}
        iconTone={file ? 'success' : 'accent'}
        title={documentName}
        subtitle={
          file
            ? t('documents.uploaded', {
                timeAgo: formatTimeAgo(file.uploadedAt),
              })
            : t('documents.hint')
        }
      />
      {upload.isSuccess && (
        <DocumentPreview uri={upload.variables.uri} aspectRatio={2.2} />
      )}
      <ErrorNotice error={upload.error} />
      <Button
        size="small"
        variant="secondary"
        label={actionLabel}
        aria-label={`${actionLabel}, ${documentName}`}
        loading={upload.isPending}
        onPress={sourceSheet.open}
      />
      <PhotoSourceSheet
        {...sourceSheet.props}
        title={documentName}
        onPick={upload.mutate}
      />
    </Card>
  );
}
