import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../hooks/useIsOnline';
import { Button } from './Button';
import { ErrorNotice } from './ErrorNotice';
import { FooterNote } from './FooterNote';

/** A button that needs the network, below the `error` of its last attempt. Offline it is disabled, and says why. */
export function SubmitFooter({ error, disabled = false, ...buttonProps }) {
  const { t } = useTranslation('common');
  const isOnline = useIsOnline();

  return (
    <>
      <ErrorNotice error={error} />
      {!isOnline && <FooterNote>{t('offline.action')}</FooterNote>}
      <Button disabled={!isOnline || disabled} {...buttonProps} />
    </>
  );
}
