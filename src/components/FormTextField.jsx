import { useImperativeHandle, useRef } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from './TextField';

/**
 * A `TextField` bound to the react-hook-form field `name`. An error's `message` is a translation key
 * with its namespace, such as `auth:validation.passwordTooShort`.
 */
export function FormTextField({ control, name, ref, ...textFieldProps }) {
  const { t } = useTranslation();
  const inputRef = useRef(null);
  const {
    field: { ref: registerInput, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });

  useImperativeHandle(ref, () => inputRef.current, []);
  useImperativeHandle(registerInput, () => inputRef.current, []);

  return (
    <TextField
      ref={inputRef}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error && t(error.message)}
      {...textFieldProps}
    />
  );
}
