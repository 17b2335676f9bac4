import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { usePlatform } from '../../../hooks/usePlatform';
import { useUpdateCurrentUser } from '../../../hooks/useUpdateCurrentUser';
import { fullNameFormSchema } from '../../auth';
import { usePayConsultation } from '../../consultations';

const INLINE_ERROR_META = { showsOwnError: true };

/** Pays for `consultation`, after saving the client's full name if the account has none. */
export function usePaymentForm(consultation, { onActionRequired }) {
  const { haptics } = usePlatform();
  const requiresFullName = !useCurrentUser().fullName;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(fullNameFormSchema),
    defaultValues: { fullName: '' },
  });
  const nameMutation = useUpdateCurrentUser({ meta: INLINE_ERROR_META });
  const payMutation = usePayConsultation({
    meta: INLINE_ERROR_META,
    onSuccess: ({ payment }) => {
      if (payment.status === 'action_required') {
        onActionRequired();
      } else if (payment.status === 'declined') {
        haptics.notifyError();
      }
    },
  });

  const payFee = () => payMutation.mutate(consultation);
  const saveNameAndPayFee = handleSubmit(values =>
    nameMutation.mutate(values, { onSuccess: payFee }),
  );

  return {
    control,
    requiresFullName,
    submit: requiresFullName ? saveNameAndPayFee : payFee,
    isSubmitting: nameMutation.isPending || payMutation.isPending,
    error: nameMutation.error ?? payMutation.error,
  };
}
