import { useMutation } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ConfirmSheet,
  ListCard,
  ListRow,
  Notice,
  Sheet,
  useSheet,
} from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { usePlatform } from '../../../hooks/usePlatform';
import { useUploadStore } from '../hooks/useUploads';
import { getFileIcon } from '../utils/fileTypes';
import { pickFile } from '../utils/pickFile';

const SOURCE_ICONS = { files: FolderOpen, camera: Camera, library: Images };

/**
 * Offers the sources of a document, and asks before it sends the picked file.
 * `extraActions` are more rows: `{ icon, title, subtitle, onSelect }`.
 */
export function AttachmentSheet({
  consultation,
  extraActions = [],
  visible,
  onClose,
}) {
  const { t } = useTranslation('documents');
  const { formatFileSize, formatPattern } = useFormatters();
  const platform = usePlatform();
  const isOnline = useIsOnline();
  const { startUpload } = useUploadStore();
  const confirmSheet = useSheet();
  const selectedActionRef = useRef(null);

  const {
    data: file,
    mutate: pickFromSource,
    reset: releaseFile,
  } = useMutation({
    mutationFn: source =>
      pickFile({
        platform,
        source,
        defaultName: t('attach.defaultName', {
          time: formatPattern(Date.now(), 'd MMM yyyy HH.mm.ss'),
        }),
      }),
    onSuccess: pickedFile => pickedFile && confirmSheet.open(),
    gcTime: 0,
  });

  const sourceActions = Object.entries(SOURCE_ICONS).map(([source, icon]) => ({
    icon,
    title: t(`attach.${source}.title`),
    subtitle: t(`attach.${source}.subtitle`),
    disabled: !isOnline,
    onSelect: () => pickFromSource(source),
  }));

  function selectAction(action) {
    selectedActionRef.current = action;
    onClose();
  }

  function runSelectedAction() {
    selectedActionRef.current?.();
    selectedActionRef.current = null;
  }

  function sendFile() {
    confirmSheet.close();
    platform.haptics.notifySelection();
    startUpload(file, consultation);
  }

  return (
    <>
      <Sheet
        title={t('attach.title')}
        visible={visible}
        onClose={onClose}
        onClosed={runSelectedAction}
      >
        {!isOnline && <Notice tone="warning">{t('attach.offline')}</Notice>}
        <ListCard>
          {[...sourceActions, ...extraActions].map(
            ({ onSelect, ...rowProps }) => (
              <ListRow
                key={rowProps.title}
                iconTone="accent"
                onPress={() => selectAction(onSelect)}
                {...rowProps}
              />
            ),
          )}
        </ListCard>
      </Sheet>
      <ConfirmSheet
        {...confirmSheet.props}
        title={t('confirm.title')}
        message={t('confirm.message')}
        confirmLabel={t('confirm.send')}
        confirmDisabled={!confirmSheet.props.visible}
        onConfirm={sendFile}
        onClosed={releaseFile}
      >
        {file && (
          <ListCard>
            <ListRow
              icon={getFileIcon(file)}
              iconTone="accent"
              title={file.name}
              subtitle={formatFileSize(file.bytes.length)}
            />
          </ListCard>
        )}
      </ConfirmSheet>
    </>
  );
}
