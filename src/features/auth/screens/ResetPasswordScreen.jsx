import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components';
import { confirmPasswordReset } from '../api/authApi';
import {
  CODE_FIELD_BY_ERROR_CODE,
  FormCodeField,
} from '../components/FormCodeField';
import { FormScreen } from '../components/FormScreen';
import { PasswordField } from '../components/PasswordField';
import { useApiForm } from '../hooks/useApiForm';
import { useStartSession } from '../hooks/useStartSession';
import { passwordResetFormSchema } from '../utils/schemas';

export function ResetPasswordScreen({ route }) {
  const { t } = useTranslation('auth');
  const { pendingCode } = route.params;
  const startSession = useStartSession();
  const form = useApiForm({
    schema: passwordResetFormSchema,
    defaultValues: { code: '', password: '' },
    fieldsByErrorCode: CODE_FIELD_BY_ERROR_CODE,
    onSubmit: async values => {
      await startSession(
        await confirmPasswordReset({ codeId: pendingCode.codeId, ...values }),
      );
      showToast(t('passwordReset.success'));
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('passwordReset.title')}
      description={t('passwordReset.codeDescription')}
      submitButton={{ label: t('passwordReset.submit') }}
    >
      <FormCodeField
        form={form}
        pendingCode={pendingCode}
        onComplete={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        isNew
        label={t('fields.newPassword')}
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
}
