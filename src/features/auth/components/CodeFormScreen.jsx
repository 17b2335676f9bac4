import { useTranslation } from 'react-i18next';

import { useApiForm } from '../hooks/useApiForm';
import { codeFormSchema } from '../utils/schemas';
import { CODE_FIELD_BY_ERROR_CODE, FormCodeField } from './FormCodeField';
import { FormScreen } from './FormScreen';

/** A `FormScreen` that asks for one code, and calls `onSubmit({ codeId, code })` on its last digit. */
export function CodeFormScreen({
  pendingCode,
  onSubmit,
  children,
  ...screenProps
}) {
  const { t } = useTranslation('common');
  const form = useApiForm({
    schema: codeFormSchema,
    defaultValues: { code: '' },
    fieldsByErrorCode: CODE_FIELD_BY_ERROR_CODE,
    onSubmit: ({ code }) => onSubmit({ codeId: pendingCode.codeId, code }),
  });

  return (
    <FormScreen
      form={form}
      submitButton={{ label: t('confirm') }}
      {...screenProps}
    >
      <FormCodeField
        form={form}
        pendingCode={pendingCode}
        onComplete={form.submit}
      />
      {children}
    </FormScreen>
  );
}
