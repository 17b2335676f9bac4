import Mail from 'lucide-react-native/icons/mail';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../../api/errors';
import { CodeField, Column, ListRow } from '../../../components';
import { formatContact, isEmail } from '../utils/contact';
import { ResendCodeButton } from './ResendCodeButton';

/**
 * Where the server's `pendingCode` was sent, the field for it, and a resend button.
 * Pass a failed request as `error`, or a translated message as `errorText`.
 */
export function ConfirmationCodeField({
  pendingCode,
  error,
  errorText = error ? getErrorMessage(error) : undefined,
  onChangeText,
  ...codeFieldProps
}) {
  const { t } = useTranslation('auth');
  const isSentByMail = isEmail(pendingCode.sentTo);

  return (
    <Column>
      <ListRow
        compact
        icon={isSentByMail ? Mail : MessageSquareText}
        iconTone="accent"
        title={formatContact(pendingCode.sentTo)}
        subtitle={isSentByMail ? t('code.checkMail') : t('code.checkSms')}
      />
      <CodeField
        label={t('code.label')}
        hint={t('code.hint')}
        error={errorText}
        autoFocus
        onChangeText={onChangeText}
        {...codeFieldProps}
      />
      <ResendCodeButton
        key={pendingCode.codeId}
        pendingCode={pendingCode}
        onResent={() => onChangeText('')}
      />
    </Column>
  );
}
