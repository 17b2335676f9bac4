import { useTranslation } from 'react-i18next';

import { ConfirmSheet, showToast } from '../../../components';
import { PasswordField, useApiForm } from '../../auth';
import { deleteAccount } from '../api/accountApi';
import { useSignOut } from '../hooks/useSignOut';
import { deletionFormSchema } from '../utils/schemas';

export function DeleteAccountSheet(sheetProps) {
  const { t } = useTranslation('settings');
  const signOut = useSignOut();
  const form = useApiForm({
    schema: deletionFormSchema,
    defaultValues: { password: '' },
    fieldsByErrorCode: { password_incorrect: 'password' },
    onSubmit: async values => {
      await signOut(() => deleteAccount(values));
      showToast(t('deletion.success'));
    },
  });

  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('deletion.question')}
      message={t('deletion.passwordPrompt')}
      confirmLabel={t('deletion.confirm')}
      destructive
      loading={form.isSubmitting}
      error={form.error}
      onConfirm={form.submit}
      onClosed={() => form.reset()}
    >
      <PasswordField control={form.control} />
    </ConfirmSheet>
  );
}
