import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import {
  Button,
  Screen,
  ScreenHeader,
  UnsavedChangesGuard,
} from '../../../components';
import { usePlatform } from '../../../hooks/usePlatform';
import { Introduction } from '../components/Introduction';
import { RecoveryCodeField } from '../components/RecoveryCodeField';
import { WordSuggestions } from '../components/WordSuggestions';
import { useAccountKeys } from '../hooks/useAccountKeys';
import { useRestoreKeyPairs } from '../hooks/useRestoreKeyPairs';
import { decryptCodeBackups } from '../utils/decryptCodeBackups';

export function RestoreByCodeScreen() {
  const { t } = useTranslation('encryption');
  const { haptics } = usePlatform();
  const accountKeys = useAccountKeys();
  const restoreKeyPairs = useRestoreKeyPairs();
  const [text, setText] = useState('');
  const restore = useMutation({
    mutationFn: async () =>
      restoreKeyPairs(await decryptCodeBackups(text, accountKeys)),
    onError: showError,
    gcTime: 0,
    meta: { showsOwnError: true },
  });
  const hasText = text.trim() !== '';

  function showError() {
    haptics.notifyError();
    // The error is below a tall field, where the keyboard would cover it.
    Keyboard.dismiss();
  }

  function changeText(newText) {
    setText(newText);
    restore.reset();
  }

  return (
    <Screen
      header={<ScreenHeader title={t('methods.code.name')} />}
      footer={
        <>
          <WordSuggestions text={text} onChangeText={changeText} />
          <Button
            label={t('codeEntry.submit')}
            disabled={!hasText}
            loading={restore.isPending}
            onPress={() => restore.mutate()}
          />
        </>
      }
    >
      <Introduction
        headline={t('codeEntry.headline')}
        message={t('codeEntry.message')}
      />
      <RecoveryCodeField
        value={text}
        onChangeText={changeText}
        error={restore.error}
      />
      <UnsavedChangesGuard
        hasChanges={hasText && (restore.isIdle || restore.isError)}
      />
    </Screen>
  );
}
