import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Chip,
  ConfirmSheet,
  Row,
  showToast,
  TextField,
} from '../../../components';
import { usePlatform } from '../../../hooks/usePlatform';
import { useDecideApplication } from '../hooks/useVerifierQueries';

const MAX_REASON_LENGTH = 500;
const COMMON_REASONS = {
  reject: ['unreadable', 'mismatch', 'notRegistered'],
  revoke: ['notRegistered'],
};

/**
 * Confirms and sends one decision, then leaves the screen.
 *
 * @param {'approve' | 'reject' | 'revoke'} props.action
 * @param {object} props.application The application as it was when the sheet opened.
 */
export function DecisionSheet({
  action,
  application,
  onClosed,
  ...sheetProps
}) {
  const { t } = useTranslation('verification');
  const navigation = useNavigation();
  const { haptics } = usePlatform();
  const [reason, setReason] = useState('');
  const decision = useDecideApplication(application.id, action);
  const needsReason = action !== 'approve';

  function handleDecided() {
    haptics.notifySuccess();
    showToast(t(`${action}.done`));
    sheetProps.onClose();
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      title={t(`${action}.title`)}
      message={t(`${action}.message`, { name: application.displayName })}
      confirmLabel={t(`${action}.confirm`)}
      destructive={needsReason}
      confirmDisabled={needsReason && reason.trim() === ''}
      loading={decision.isPending}
      error={decision.error}
      onConfirm={() =>
        decision.mutate(
          { version: application.version, ...(needsReason && { reason }) },
          { onSuccess: handleDecided },
        )
      }
      onClosed={decision.isSuccess ? navigation.goBack : onClosed}
    >
      {needsReason && (
        <>
          <Row gap="sm" wrap>
            {COMMON_REASONS[action].map(name => (
              <Chip
                key={name}
                label={t(`reasons.${name}.label`)}
                onPress={() =>
                  setReason(`${reason} ${t(`reasons.${name}.text`)}`.trim())
                }
              />
            ))}
          </Row>
          <TextField
            multiline
            label={t('review.reason')}
            value={reason}
            onChangeText={setReason}
            maxLength={MAX_REASON_LENGTH}
          />
        </>
      )}
    </ConfirmSheet>
  );
}
