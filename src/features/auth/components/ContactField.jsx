import AtSign from 'lucide-react-native/icons/at-sign';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../../components';

/** The `emailOrPhone` field of a form. */
export function ContactField(fieldProps) {
  const { t } = useTranslation('auth');

  return (
    <FormTextField
      name="emailOrPhone"
      label={t('fields.contact')}
      icon={AtSign}
      inputMode="email"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="next"
      submitBehavior="submit"
      {...fieldProps}
    />
  );
}
