import { getStringAsync } from 'expo-clipboard';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getErrorMessage } from '../../../api/errors';
import { Button, Text, TextField } from '../../../components';
import { extractWords, RecoveryCodeError } from '../../../crypto/recoveryCode';
import { SECRET_INPUT_PROPS } from '../utils/secretInputProps';

// A numbered code with one word per line has about 300 characters.
const MAX_TEXT_LENGTH = 1000;

export function RecoveryCodeField({ value, onChangeText, error }) {
  const { t } = useTranslation('encryption');
  const words = extractWords(value);

  function describeError() {
    if (!(error instanceof RecoveryCodeError)) {
      return getErrorMessage(error);
    }
    const { code, position, wordCount } = error;
    return t(`codeEntry.errors.${code}`, {
      position,
      wordCount,
      word: words[position - 1],
    });
  }

  async function pasteCode() {
    const clipboardText = await getStringAsync();
    if (clipboardText) {
      onChangeText(clipboardText.slice(0, MAX_TEXT_LENGTH));
    }
  }

  return (
    <TextField
      {...SECRET_INPUT_PROPS}
      multiline
      label={t('methods.code.name')}
      value={value}
      onChangeText={onChangeText}
      maxLength={MAX_TEXT_LENGTH}
      error={error ? describeError() : undefined}
      inputStyle={styles.input}
      footer={
        <>
          <Text variant="caption" color="textMuted" tabular>
            {t('codeEntry.wordCount', { wordCount: words.length })}
          </Text>
          {words.length === 0 ? (
            <Button
              variant="surface"
              size="small"
              icon={ClipboardPaste}
              label={t('codeEntry.paste')}
              onPress={pasteCode}
            />
          ) : (
            <Button
              variant="surface"
              size="small"
              label={t('common:clear')}
              onPress={() => onChangeText('')}
            />
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 176 },
});
