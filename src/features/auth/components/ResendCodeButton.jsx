import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button, showToast } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useServerNow } from '../../../hooks/useServerNow';
import { resendCode } from '../api/authApi';

export function ResendCodeButton({ pendingCode, onResent }) {
  const { t } = useTranslation('auth');
  const { formatCountdown } = useFormatters();
  const now = useServerNow();
  const resend = useMutation({
    mutationFn: () => resendCode(pendingCode.codeId),
    onSuccess: () => {
      showToast(t('code.resent'));
      onResent();
    },
  });
  const { resendAvailableAt } = resend.data ?? pendingCode;
  const remainingMs = Date.parse(resendAvailableAt) - now;

  return (
    <Button
      variant="link"
      size="small"
      label={
        remainingMs > 0
          ? t('code.resendIn', { time: formatCountdown(remainingMs) })
          : t('code.resend')
      }
      disabled={remainingMs > 0}
      loading={resend.isPending}
      onPress={() => resend.mutate()}
    />
  );
}
