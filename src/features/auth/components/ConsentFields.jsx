import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Checkbox, Column } from '../../../components';

function ConsentCheckbox({ control, name, document }) {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <Checkbox
      label={t(`consent.${name}`)}
      checked={value}
      onChange={onChange}
      error={error && t(error.message)}
      trailing={
        <Button
          variant="link"
          size="small"
          label={t('consent.read')}
          aria-label={`${t('consent.read')}: ${t(`legal.${document}`)}`}
          onPress={() => navigation.navigate('LegalDocument', { document })}
        />
      }
    />
  );
}

export function ConsentFields({ control }) {
  return (
    <Column gap="xs">
      <ConsentCheckbox
        control={control}
        name="privacyNoticeRead"
        document="privacy"
      />
      <ConsentCheckbox
        control={control}
        name="termsAccepted"
        document="terms"
      />
    </Column>
  );
}
