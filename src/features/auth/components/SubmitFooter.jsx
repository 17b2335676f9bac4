import { useTranslation } from 'react-i18next';

import { Button, ErrorNotice, Text } from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';

/** A button that needs the network, below the `error` of its last attempt. */
export function SubmitFooter({ error, disabled, ...buttonProps }) {
  const { t } = useTranslation('common');
  const isOnline = useIsOnline();

  return (
    <>
      <ErrorNotice error={error} />
      {!isOnline && (
        <Text variant="caption" color="textMuted" align="center">
          {t('offline.action')}
        </Text>
      )}
      <Button disabled={!isOnline || disabled} {...buttonProps} />
    </>
  );
}
