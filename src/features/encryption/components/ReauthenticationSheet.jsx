import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, Text } from '../../../components';
import {
  CODE_LENGTH,
  ConfirmationCodeField,
  requestReauthenticationCode,
} from '../../auth';

/**
 * Confirms an action that a password alone must not authorize. It names the
 * consequence, sends a code, and awaits `onConfirm({ codeId, code })`.
 */
export function ReauthenticationSheet({
  title,
  message,
  onConfirm,
  children,
  ...sheetProps
}) {
  const { t } = useTranslation('encryption');
  const [code, setCode] = useState('');
  const codeRequest = useMutation({
    mutationFn: () => requestReauthenticationCode(),
    meta: { showsOwnError: true },
  });
  const pendingCode = codeRequest.data;
  const confirmation = useMutation({
    mutationFn: () => onConfirm({ codeId: pendingCode.codeId, code }),
    onSuccess: () => sheetProps.onClose(),
    meta: { showsOwnError: true },
  });

  function changeCode(text) {
    setCode(text);
    if (confirmation.isError) {
      confirmation.reset();
    }
  }

  function resetSheet() {
    changeCode('');
    codeRequest.reset();
  }

  const sharedProps = { ...sheetProps, title, onClosed: resetSheet };

  if (!pendingCode) {
    return (
      <ConfirmSheet
        {...sharedProps}
        message={message}
        confirmLabel={t('reauthentication.sendCode')}
        onConfirm={codeRequest.mutate}
        loading={codeRequest.isPending}
        error={codeRequest.error}
      >
        {children}
        <Text color="textMuted">{t('reauthentication.explanation')}</Text>
      </ConfirmSheet>
    );
  }
  return (
    <ConfirmSheet
      {...sharedProps}
      destructive
      confirmLabel={title}
      confirmDisabled={code.length < CODE_LENGTH}
      onConfirm={confirmation.mutate}
      loading={confirmation.isPending}
    >
      <ConfirmationCodeField
        pendingCode={pendingCode}
        value={code}
        onChangeText={changeCode}
        error={confirmation.error}
      />
    </ConfirmSheet>
  );
}
