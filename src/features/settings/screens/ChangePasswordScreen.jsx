import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { Notice, showToast } from '../../../components';
import { FormScreen, PasswordField, useApiForm } from '../../auth';
import { changePassword } from '../api/accountApi';
import { ForgotPasswordButton } from '../components/ForgotPasswordButton';
import { passwordChangeFormSchema } from '../utils/schemas';

export function ChangePasswordScreen({ navigation }) {
  const { t } = useTranslation('settings');
  const form = useApiForm({
    schema: passwordChangeFormSchema,
    defaultValues: { currentPassword: '', password: '' },
    fieldsByErrorCode: { password_incorrect: 'currentPassword' },
    onSubmit: async values => {
      await changePassword(values);
      showToast(t('auth:passwordReset.success'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('password.title')}
      description={t('password.description')}
      submitButton={{ label: t('common:save') }}
    >
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('password.current')}
        autoFocus
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        isNew
        label={t('auth:fields.newPassword')}
        onSubmitEditing={form.submit}
      />
      <Notice icon={ShieldCheck}>{t('auth:passwordReset.keyNotice')}</Notice>
      <ForgotPasswordButton />
    </FormScreen>
  );
}
