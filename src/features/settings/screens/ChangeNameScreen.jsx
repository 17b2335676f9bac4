import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';

import { FormTextField, showToast } from '../../../components';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useUpdateCurrentUser } from '../../../hooks/useUpdateCurrentUser';
import { FormScreen, fullNameFormSchema, useApiForm } from '../../auth';

export function ChangeNameScreen({ navigation }) {
  const { t } = useTranslation('settings');
  const { fullName, role } = useCurrentUser();
  const update = useUpdateCurrentUser({ meta: { showsOwnError: true } });
  const form = useApiForm({
    schema: fullNameFormSchema,
    defaultValues: { fullName },
    onSubmit: async values => {
      await update.mutateAsync(values);
      showToast(t('common:saved'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      confirmsDiscard
      title={t('name.title')}
      description={t(`name.description.${role}`)}
      submitButton={{ label: t('common:save') }}
    >
      <FormTextField
        control={form.control}
        name="fullName"
        label={t('name.label')}
        icon={UserRound}
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
}
