import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, showToast, StepIndicator } from '../../../components';
import { CURRENT_USER_QUERY_KEY } from '../../../hooks/useCurrentUser';
import {
  CodeFormScreen,
  ContactField,
  contactFormSchema,
  FormScreen,
  requestReauthenticationCode,
  useApiForm,
} from '../../auth';
import { confirmContactChange, requestContactChange } from '../api/accountApi';

const STEP_COUNT = 3;

/** Asks for the new address, then a code from the current address, then one from the new. */
export function ChangeContactScreen({ navigation }) {
  const { t } = useTranslation('settings');
  const queryClient = useQueryClient();
  const [{ step, emailOrPhone, pendingCode }, setProgress] = useState({
    step: 1,
  });
  const form = useApiForm({
    schema: contactFormSchema,
    defaultValues: { emailOrPhone: '' },
    onSubmit: async values =>
      setProgress({
        step: 2,
        ...values,
        pendingCode: await requestReauthenticationCode(),
      }),
  });
  const screenProps = {
    title: t('contact.title'),
    headerBelow: <StepIndicator step={step} stepCount={STEP_COUNT} />,
    description: t(`contact.step${step}`),
  };

  async function submitCurrentAddressCode(codeFields) {
    setProgress({
      step: 3,
      pendingCode: await requestContactChange({ ...codeFields, emailOrPhone }),
    });
  }

  async function submitNewAddressCode(codeFields) {
    const changes = await confirmContactChange(codeFields);
    queryClient.setQueryData(CURRENT_USER_QUERY_KEY, user => ({
      ...user,
      ...changes,
    }));
    showToast(t('contact.success'));
    navigation.goBack();
  }

  if (step > 1) {
    return (
      <CodeFormScreen
        key={step}
        {...screenProps}
        pendingCode={pendingCode}
        onBack={() => setProgress({ step: 1 })}
        onSubmit={step === 2 ? submitCurrentAddressCode : submitNewAddressCode}
      />
    );
  }

  return (
    <FormScreen
      {...screenProps}
      form={form}
      submitButton={{ label: t('common:continue') }}
    >
      <ContactField
        control={form.control}
        label={t('contact.label')}
        autoFocus
        onSubmitEditing={form.submit}
      />
      <Notice
        action={{
          label: t('operator.title'),
          onPress: () => navigation.navigate('Operator'),
        }}
      >
        {t('contact.noAccess')}
      </Notice>
    </FormScreen>
  );
}
