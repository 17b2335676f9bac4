import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions } from 'react-native';

import {
  Button,
  Column,
  Icon,
  Row,
  Text,
  TextField,
} from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useClassifyIssue } from '../hooks/useClassifyIssue';
import {
  getIssueLength,
  getIssueLengthError,
  MAX_ISSUE_LENGTH,
  MIN_ISSUE_LENGTH,
} from '../utils/issueText';

const MIN_INPUT_HEIGHT = 180;
const MAX_INPUT_HEIGHT = 280;

/** The description field and Classify. It has no `maxLength`, which would cut a pasted text without a word. */
export function IssueForm({ text, onChangeText, draftId, onSaved, autoFocus }) {
  const { t } = useTranslation('triage');
  const { formatNumber } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const { classifyText, isPending } = useClassifyIssue({ draftId, onSaved });
  const [wasRejected, setWasRejected] = useState(false);
  const lengthError = getIssueLengthError(text);
  const showsError =
    lengthError === 'tooLong' || (wasRejected && lengthError !== null);
  const lengths = {
    length: formatNumber(getIssueLength(text)),
    minLength: formatNumber(MIN_ISSUE_LENGTH),
    maxLength: formatNumber(MAX_ISSUE_LENGTH),
  };

  function submitText() {
    setWasRejected(lengthError !== null);
    if (lengthError === null) {
      Keyboard.dismiss();
      classifyText(text);
    }
  }

  return (
    <Column>
      <TextField
        label={t('form.label')}
        hideLabel
        placeholder={t('form.placeholder')}
        multiline
        autoFocus={autoFocus}
        autoComplete="off"
        value={text}
        onChangeText={onChangeText}
        error={showsError ? t(`form.${lengthError}`, lengths) : undefined}
        inputStyle={{
          minHeight: MIN_INPUT_HEIGHT * fontScale,
          maxHeight: MAX_INPUT_HEIGHT * fontScale,
        }}
        footer={
          <>
            <Row gap="xs">
              <Icon icon={Lock} size={14} color="textMuted" />
              <Text variant="caption" color="textMuted">
                {t('form.privacy')}
              </Text>
            </Row>
            <Text
              variant="caption"
              color={showsError ? 'danger' : 'textMuted'}
              tabular
            >
              {t('form.counter', lengths)}
            </Text>
          </>
        }
      />
      <Button
        label={t('form.classify')}
        loading={isPending}
        onPress={submitText}
      />
    </Column>
  );
}
