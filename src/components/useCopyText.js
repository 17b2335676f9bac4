import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { showToast } from './showToast';

/** Returns a function that copies its text to the clipboard and confirms with a toast. */
export function useCopyText() {
  const { t } = useTranslation('common');

  return useMutation({
    mutationFn: text => setStringAsync(text),
    onSuccess: () => showToast(t('copied')),
    // The text can be a recovery code, so the mutation cache must not retain it.
    gcTime: 0,
  }).mutate;
}
