import { useMutation } from '@tanstack/react-query';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, Row, Text } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePeerKey } from '../../encryption';
import { useComposerDraft } from '../hooks/useComposerDraft';
import { useMessagingStores } from '../hooks/useMessagingStores';
import { ComposerInput } from './ComposerInput';
import { ComposerMenu } from './ComposerMenu';

export const MAX_MESSAGE_LENGTH = 8000;
const COUNTER_MIN_LENGTH = 7500;

const joinParagraphs = (...paragraphs) =>
  paragraphs.filter(Boolean).join('\n\n');

/** Without `canSend` it stays only while it holds text, which the user can still copy. */
export function Composer({ consultation, canSend, onSend }) {
  const { t } = useTranslation('messaging');
  const { formatNumber } = useFormatters();
  const { outbox } = useMessagingStores();
  const isEnabled = usePeerKey(consultation).status === 'trusted' && canSend;
  const [draft, setDraft] = useComposerDraft(consultation.id);
  const characterCount = [...draft.trim()].length;
  const isTooLong = characterCount > MAX_MESSAGE_LENGTH;

  const queueMutation = useMutation({
    mutationFn: text => outbox.addEntry({ consultation, text }),
    onSuccess: onSend,
    onError: (_error, text) =>
      setDraft(typedText => joinParagraphs(text, typedText)),
  });

  function sendDraft() {
    queueMutation.mutate(draft.trim());
    setDraft('');
  }

  const insertText = useCallback(
    text => setDraft(typedText => joinParagraphs(typedText, text)),
    [setDraft],
  );

  if (!canSend && !draft) {
    return null;
  }
  return (
    <>
      {characterCount >= COUNTER_MIN_LENGTH && (
        <Text
          variant="caption"
          color={isTooLong ? 'danger' : 'textMuted'}
          align="right"
          tabular
        >
          {t(isTooLong ? 'composer.tooLong' : 'composer.counter', {
            length: formatNumber(characterCount),
            maxLength: formatNumber(MAX_MESSAGE_LENGTH),
          })}
        </Text>
      )}
      <Row gap="sm" align="flex-end">
        <ComposerMenu
          consultation={consultation}
          disabled={!isEnabled}
          onInsertText={insertText}
        />
        <ComposerInput
          value={draft}
          onChangeText={setDraft}
          isInvalid={isTooLong}
        />
        <IconButton
          variant="primary"
          icon={SendHorizontal}
          label={t('composer.send')}
          disabled={!isEnabled || characterCount === 0 || isTooLong}
          onPress={sendDraft}
        />
      </Row>
    </>
  );
}
