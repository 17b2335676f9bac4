import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { requestPasswordReset } from '../../auth';

/** Resets the password while signed in, because signing out first would remove the key. */
export function ForgotPasswordButton() {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const { email, phone } = useCurrentUser();
  const request = useMutation({
    mutationFn: () => requestPasswordReset({ emailOrPhone: email ?? phone }),
    onSuccess: pendingCode =>
      navigation.navigate('ResetOwnPassword', { pendingCode }),
  });

  return (
    <Button
      variant="link"
      size="small"
      label={t('signIn.forgotPassword')}
      loading={request.isPending}
      onPress={() => request.mutate()}
    />
  );
}
