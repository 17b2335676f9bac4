import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../../components';

/** A password field of a form. `isNew` shows the rules and lets the phone suggest a password. */
export function PasswordField({ isNew = false, ...fieldProps }) {
  const { t } = useTranslation('auth');

  return (
    <FormTextField
      name="password"
      label={t('fields.password')}
      hint={isNew ? t('fields.passwordHint') : undefined}
      icon={Lock}
      secureTextEntry
      autoComplete={isNew ? 'new-password' : 'current-password'}
      returnKeyType="done"
      {...fieldProps}
    />
  );
}
