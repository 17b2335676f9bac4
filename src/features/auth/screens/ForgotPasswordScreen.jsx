import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';
import { requestPasswordReset } from '../api/authApi';
import { ContactField } from '../components/ContactField';
import { FormScreen } from '../components/FormScreen';
import { useApiForm } from '../hooks/useApiForm';
import { contactFormSchema } from '../utils/schemas';

export function ForgotPasswordScreen({ navigation, route }) {
  const { t } = useTranslation('auth');
  const form = useApiForm({
    schema: contactFormSchema,
    defaultValues: { emailOrPhone: route.params?.emailOrPhone ?? '' },
    onSubmit: async values => {
      const pendingCode = await requestPasswordReset(values);
      navigation.navigate('ResetPassword', { pendingCode });
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('passwordReset.title')}
      headline={t('passwordReset.headline')}
      description={t('passwordReset.description')}
      submitButton={{ label: t('code.send') }}
    >
      <ContactField
        control={form.control}
        autoFocus
        returnKeyType="send"
        onSubmitEditing={form.submit}
      />
      <Notice icon={ShieldCheck}>{t('passwordReset.keyNotice')}</Notice>
    </FormScreen>
  );
}
