import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { showToast } from '../../../components';
import { formatAmountInput } from '../../../utils/money';
import { createFeeSchema, useUpdateLawyerProfile } from '../../profile';

function getFormValues({ fees, lateCancellationPolicy }, language) {
  return {
    video: formatAmountInput(fees.video, language),
    voice: formatAmountInput(fees.voice, language),
    message: formatAmountInput(fees.message, language),
    lateCancellationPolicy,
  };
}

/** The form of the fees and the late cancellation setting. `profile` is undefined while it loads. */
export function useFeesForm(profile) {
  const { t, i18n } = useTranslation('availability');
  const updateProfile = useUpdateLawyerProfile();
  const feeSchema = createFeeSchema(i18n.language);
  const form = useForm({
    values: profile && getFormValues(profile, i18n.language),
    resolver: zodResolver(
      z.object({
        video: feeSchema,
        voice: feeSchema,
        message: feeSchema,
        lateCancellationPolicy: z.string(),
      }),
    ),
  });

  function handleSaved(savedProfile) {
    form.reset(getFormValues(savedProfile, i18n.language));
    Keyboard.dismiss();
    showToast(t('fees.saved'));
  }

  return {
    control: form.control,
    isDirty: form.formState.isDirty,
    isSaving: updateProfile.isPending,
    saveFees: form.handleSubmit(({ lateCancellationPolicy, ...fees }) =>
      updateProfile.mutate(
        { fees, lateCancellationPolicy },
        { onSuccess: handleSaved },
      ),
    ),
  };
}
