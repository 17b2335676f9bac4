import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getErrorKey } from '../../../api/errors';
import {
  Button,
  Card,
  Column,
  IconButton,
  IconTile,
  ProgressBar,
  Row,
  Text,
  useLayoutSize,
} from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { spacing } from '../../../theme';
import { getFileIcon } from '../utils/fileTypes';

/** An upload in progress, or one that failed. */
export function UploadCard({ upload, onCancel, onRetry }) {
  const { t } = useTranslation('documents');
  const { formatFileSize } = useFormatters();
  const { isStacked } = useLayoutSize();
  const { file, progress, errorCode } = upload;
  const isConsultationClosed = errorCode === 'action_not_permitted';

  return (
    <Card style={styles.card}>
      <Row>
        {!isStacked && (
          <IconTile
            icon={getFileIcon(file)}
            tone={errorCode ? 'danger' : 'accent'}
          />
        )}
        <Column gap="none" flex={1}>
          <Text weight="semiBold" numberOfLines={1} ellipsizeMode="middle">
            {file.name}
          </Text>
          {errorCode ? (
            <Text role="alert" variant="caption" color="danger">
              {t(
                isConsultationClosed ? 'upload.closed' : getErrorKey(errorCode),
              )}
            </Text>
          ) : (
            <Text variant="caption" color="textMuted" tabular>
              {t('upload.progress', {
                sent: formatFileSize(progress * file.bytes.length),
                total: formatFileSize(file.bytes.length),
              })}
            </Text>
          )}
        </Column>
        <IconButton
          variant="ghost"
          icon={X}
          label={t('upload.cancel')}
          onPress={onCancel}
        />
      </Row>
      {!errorCode && (
        <ProgressBar progress={progress} label={t('upload.label')} />
      )}
      {errorCode && !isConsultationClosed && (
        <Button
          variant="secondary"
          size="small"
          icon={RotateCw}
          label={t('common:retry')}
          onPress={onRetry}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
});
