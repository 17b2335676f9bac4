import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import {
  applyFieldErrors,
  getErrorCode,
  getErrorKey,
} from '../../../api/errors';
import { usePlatform } from '../../../hooks/usePlatform';

/**
 * A validated form that submits to the server. The server's field errors appear
 * beside their fields; `error` is any other failure.
 *
 * @param {object} options
 * @param {import('zod').ZodType} options.schema
 * @param {object} options.defaultValues
 * @param {(values: object) => Promise<unknown>} options.onSubmit
 * @param {Record<string, string>} [options.fieldsByErrorCode] The field that
 *   shows an error for which the server names none.
 */
export function useApiForm({
  schema,
  defaultValues,
  onSubmit,
  fieldsByErrorCode = {},
}) {
  const { haptics } = usePlatform();
  const [error, setError] = useState(null);
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const mutation = useMutation({
    mutationFn: values => onSubmit(values),
    onMutate: () => setError(null),
    onError: showError,
    // The variables contain passwords, so the mutation cache must not retain them.
    gcTime: 0,
    meta: { showsOwnError: true },
  });

  function showError(submitError) {
    const code = getErrorCode(submitError);
    haptics.notifyError();
    if (code in fieldsByErrorCode) {
      form.setError(fieldsByErrorCode[code], { message: getErrorKey(code) });
    } else if (!applyFieldErrors(submitError, form.setError)) {
      setError(submitError);
    }
  }

  function submit() {
    if (!mutation.isPending) {
      form.handleSubmit(values => mutation.mutate(values))();
    }
  }

  return { ...form, submit, isSubmitting: mutation.isPending, error };
}
