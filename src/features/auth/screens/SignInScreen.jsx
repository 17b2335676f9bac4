import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { Button, Notice } from '../../../components';
import { selectSession } from '../../../store/sessionSlice';
import { spacing } from '../../../theme';
import { signIn } from '../api/authApi';
import { AlternativeAction } from '../components/AlternativeAction';
import { ContactField } from '../components/ContactField';
import { FormScreen } from '../components/FormScreen';
import { PasswordField } from '../components/PasswordField';
import { useApiForm } from '../hooks/useApiForm';
import { useStartSession } from '../hooks/useStartSession';
import { signInFormSchema } from '../utils/schemas';

export function SignInScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const { hasExpired } = useSelector(selectSession);
  const startSession = useStartSession();
  const form = useApiForm({
    schema: signInFormSchema,
    defaultValues: { emailOrPhone: '', password: '' },
    onSubmit: async values => startSession(await signIn(values)),
  });

  function openPasswordReset() {
    navigation.navigate('ForgotPassword', {
      emailOrPhone: form.getValues('emailOrPhone'),
    });
  }

  return (
    <FormScreen
      form={form}
      title={t('signIn.title')}
      onBack={() => navigation.popTo('Welcome')}
      headline={t('signIn.headline')}
      description={t('signIn.description')}
      submitButton={{ label: t('signIn.title') }}
    >
      {hasExpired && <Notice tone="info">{t('signIn.sessionEnded')}</Notice>}
      <ContactField
        control={form.control}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField control={form.control} onSubmitEditing={form.submit} />
      <Button
        variant="link"
        size="small"
        label={t('signIn.forgotPassword')}
        onPress={openPasswordReset}
        style={styles.forgotPassword}
      />
      <AlternativeAction
        question={t('signIn.noAccount')}
        label={t('signUp.title')}
        onPress={() => navigation.popTo('SignUp')}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  forgotPassword: {
    alignSelf: 'flex-end',
    marginTop: -spacing.md,
  },
});
