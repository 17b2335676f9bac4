import { zodResolver } from '@hookform/resolvers/zod';
import Wallet from 'lucide-react-native/icons/wallet';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, FormTextField, Sheet } from '../../../components';
import { createFeeSchema } from '../../profile';

/** Calls `onChange` with the amount in kuruş, or null when the field is empty. */
export function MaxFeeSheet({ onChange, ...sheetProps }) {
  const { t, i18n } = useTranslation('lawyerDirectory');
  const { control, handleSubmit } = useForm({
    defaultValues: { maxFee: '' },
    resolver: zodResolver(z.object({ maxFee: createFeeSchema(i18n.language) })),
  });
  const applyFilter = handleSubmit(({ maxFee }) => {
    onChange(maxFee);
    sheetProps.onClose();
  });

  return (
    <Sheet
      {...sheetProps}
      title={t('filters.maxFee')}
      footer={<Button label={t('filters.apply')} onPress={applyFilter} />}
    >
      <FormTextField
        control={control}
        name="maxFee"
        label={t('filters.maxFeeLabel')}
        hint={t('filters.maxFeeHint')}
        suffix={t('profile:currency')}
        icon={Wallet}
        inputMode="decimal"
        enterKeyHint="done"
        autoFocus
        onSubmitEditing={applyFilter}
      />
    </Sheet>
  );
}
