import { useTranslation } from 'react-i18next';

import { Button, Column, Text } from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';

/** A `Button` that writes to the server. Offline it is disabled, and says why. */
export function SaveButton({ disabled = false, ...buttonProps }) {
  const { t } = useTranslation('common');
  const isOnline = useIsOnline();

  return (
    <Column gap="sm">
      {!isOnline && (
        <Text variant="caption" color="textMuted" align="center">
          {t('offline.action')}
        </Text>
      )}
      <Button
        label={t('save')}
        disabled={disabled || !isOnline}
        {...buttonProps}
      />
    </Column>
  );
}
