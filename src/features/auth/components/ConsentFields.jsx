import { useNavigation } from '@react-navigation/native';
import { useImperativeHandle } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button, Checkbox, Column } from '../../../components';

function ConsentCheckbox({ control, name, document, scrollRef }) {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const {
    field: { ref: registerInput, value, onChange },
    fieldState: { error },
  } = useController({ control, name });

  // react-hook-form calls `focus` on the first invalid field. Unlike an input, a checkbox does not scroll into view.
  useImperativeHandle(
    registerInput,
    () => ({
      focus() {
        Keyboard.dismiss();
        scrollRef.current?.scrollToEnd();
      },
    }),
    [scrollRef],
  );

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

/** The two consents, as the last fields in the `ScrollView` of `scrollRef`. */
export function ConsentFields({ control, scrollRef }) {
  return (
    <Column gap="xs">
      <ConsentCheckbox
        control={control}
        name="privacyNoticeRead"
        document="privacy"
        scrollRef={scrollRef}
      />
      <ConsentCheckbox
        control={control}
        name="termsAccepted"
        document="terms"
        scrollRef={scrollRef}
      />
    </Column>
  );
}
