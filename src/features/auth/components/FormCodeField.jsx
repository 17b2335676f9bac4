import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ConfirmationCodeField } from './ConfirmationCodeField';

export const CODE_FIELD_BY_ERROR_CODE = {
  code_incorrect: 'code',
  code_expired: 'code',
};

/** A `ConfirmationCodeField` bound to the `code` field of a form. */
export function FormCodeField({ form, ...fieldProps }) {
  const { t } = useTranslation();
  const {
    field: { value },
    fieldState: { error },
  } = useController({ control: form.control, name: 'code' });

  // Skips revalidation, which would report an incomplete code on every keystroke.
  function changeCode(code) {
    form.clearErrors('code');
    form.setValue('code', code);
  }

  return (
    <ConfirmationCodeField
      value={value}
      onChangeText={changeCode}
      errorText={error && t(error.message)}
      {...fieldProps}
    />
  );
}
