import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, IconButton, Sheet, Text, useSheet } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { AttachmentSheet } from '../../documents';
import { useIssueDrafts } from '../../triage';

/** The paperclip button: sends a document, or passes a saved issue description to `onInsertText`. */
export const ComposerMenu = memo(function ComposerMenu({
  consultation,
  disabled,
  onInsertText,
}) {
  const { t } = useTranslation('messaging');
  const { formatDayAndTime } = useFormatters();
  const { data: drafts = [] } = useIssueDrafts();
  const attachmentSheet = useSheet();
  const draftSheet = useSheet();

  function insertDraft(draft) {
    draftSheet.close();
    onInsertText(draft.text);
  }

  const insertAction = {
    icon: NotebookPen,
    title: t('description.insert'),
    subtitle: t('description.hint'),
    onSelect: () =>
      drafts.length === 1 ? insertDraft(drafts[0]) : draftSheet.open(),
  };

  return (
    <>
      <IconButton
        icon={Paperclip}
        label={t('composer.attach')}
        disabled={disabled}
        onPress={attachmentSheet.open}
      />
      <AttachmentSheet
        consultation={consultation}
        extraActions={drafts.length > 0 ? [insertAction] : []}
        {...attachmentSheet.props}
      />
      <Sheet title={t('description.choose')} {...draftSheet.props}>
        {drafts.map(draft => (
          <Card key={draft.id} onPress={() => insertDraft(draft)}>
            <Text numberOfLines={3}>{draft.text}</Text>
            <Text variant="caption" color="textMuted">
              {formatDayAndTime(draft.createdAt)}
            </Text>
          </Card>
        ))}
      </Sheet>
    </>
  );
});
