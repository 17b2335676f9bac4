import { useTranslation } from 'react-i18next';

import { Button, useSheet } from '../../../components';
import { SignOutSheet } from './SignOutSheet';

/** Sign-out for the screens shown before this phone has the account's key. */
export function SignOutButton() {
  const { t } = useTranslation('settings');
  const sheet = useSheet();

  return (
    <>
      <Button
        variant="ghost"
        size="small"
        label={t('signOut.title')}
        onPress={sheet.open}
      />
      <SignOutSheet {...sheet.props} />
    </>
  );
}
