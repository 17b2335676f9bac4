import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Row, showToast, Text } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useServerNow } from '../../../hooks/useServerNow';
import { sizes } from '../../../theme';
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
    <Row justify="center" style={styles.row}>
      {remainingMs > 0 ? (
        <Text variant="label" color="textMuted" tabular>
          {t('code.resendIn', { time: formatCountdown(remainingMs) })}
        </Text>
      ) : (
        <Button
          variant="link"
          size="small"
          label={t('code.resend')}
          loading={resend.isPending}
          onPress={() => resend.mutate()}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget },
});
