import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { ErrorNotice } from './ErrorNotice';
import { Sheet } from './Sheet';
import { Text } from './Text';

/**
 * Asks before an action that costs money or cannot be undone; `message` names the consequence. It stays
 * open after `onConfirm`, so that it can show a mutation's `loading` and `error`.
 */
export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
  destructive = false,
  loading = false,
  confirmDisabled = false,
  error,
  children,
  ...sheetProps
}) {
  const { t } = useTranslation('common');

  return (
    <Sheet
      onClose={onClose}
      dismissible={!loading}
      footer={
        <>
          <Button
            label={confirmLabel ?? t('confirm')}
            variant={destructive ? 'danger' : 'primary'}
            loading={loading}
            disabled={confirmDisabled}
            onPress={() => onConfirm()}
          />
          <Button
            label={cancelLabel ?? t('cancel')}
            variant="ghost"
            disabled={loading}
            onPress={() => onClose()}
          />
        </>
      }
      {...sheetProps}
    >
      {message ? <Text color="textMuted">{message}</Text> : null}
      {children}
      <ErrorNotice error={error} />
    </Sheet>
  );
}
