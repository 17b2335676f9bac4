import Scale from 'lucide-react-native/icons/scale';
import UserRound from 'lucide-react-native/icons/user-round';
import { useRef } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../../../components';
import { signUp } from '../api/authApi';
import { AlternativeAction } from '../components/AlternativeAction';
import { BirthDateField } from '../components/BirthDateField';
import { ConsentFields } from '../components/ConsentFields';
import { ContactField } from '../components/ContactField';
import { FormScreen } from '../components/FormScreen';
import { PasswordField } from '../components/PasswordField';
import { useApiForm } from '../hooks/useApiForm';
import { signUpFormSchema, UNDER_AGE_ERROR_KEY } from '../utils/schemas';

const DEFAULT_VALUES = {
  role: 'client',
  emailOrPhone: '',
  password: '',
  birthDate: '',
  privacyNoticeRead: false,
  termsAccepted: false,
};

export function SignUpScreen({ navigation }) {
  const { t, i18n } = useTranslation('auth');
  const scrollRef = useRef(null);
  const form = useApiForm({
    schema: signUpFormSchema,
    defaultValues: DEFAULT_VALUES,
    onSubmit: async values => {
      const pendingCode = await signUp({ ...values, language: i18n.language });
      navigation.navigate('ConfirmSignUp', { pendingCode });
    },
  });
  const { value: role, onChange: changeRole } = useController({
    control: form.control,
    name: 'role',
  }).field;
  const isUnderAge =
    form.formState.errors.birthDate?.message === UNDER_AGE_ERROR_KEY;

  return (
    <FormScreen
      form={form}
      scrollRef={scrollRef}
      confirmsDiscard
      title={t('signUp.title')}
      onBack={() => navigation.popTo('Welcome')}
      headerBelow={
        <SegmentedControl
          label={t('signUp.role')}
          options={[
            {
              value: 'client',
              label: t('signUp.client.label'),
              icon: UserRound,
            },
            { value: 'lawyer', label: t('signUp.lawyer.label'), icon: Scale },
          ]}
          value={role}
          onChange={changeRole}
        />
      }
      description={t(`signUp.${role}.description`)}
      submitButton={{ label: t('signUp.submit'), disabled: isUnderAge }}
    >
      <ContactField
        control={form.control}
        hint={t('signUp.contactHint')}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        isNew
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('birthDate')}
      />
      <BirthDateField form={form} />
      <ConsentFields control={form.control} scrollRef={scrollRef} />
      <AlternativeAction
        question={t('signUp.hasAccount')}
        label={t('signIn.title')}
        onPress={() => navigation.popTo('SignIn')}
      />
    </FormScreen>
  );
}
