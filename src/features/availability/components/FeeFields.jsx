import HandCoins from 'lucide-react-native/icons/hand-coins';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Card,
  FormTextField,
  Notice,
  OptionCard,
  Section,
  Text,
} from '../../../components';
import { CONSULTATION_TYPES } from '../../../config/consultationTypes';
import { CONSULTATION_TYPE_ICONS } from '../../../config/icons';

const POLICY_ICONS = { full_refund: Undo2, no_refund: HandCoins };

export function FeeFields({ control }) {
  const { t } = useTranslation('availability');
  const { field: policyField } = useController({
    control,
    name: 'lateCancellationPolicy',
  });

  return (
    <>
      <Card>
        <Text variant="caption" color="textMuted">
          {t('fees.description')}
        </Text>
        {CONSULTATION_TYPES.map(type => (
          <FormTextField
            key={type}
            control={control}
            name={type}
            label={t(`domain:consultationTypes.${type}.longName`)}
            placeholder={t('fees.notOffered')}
            suffix={t('profile:currency')}
            icon={CONSULTATION_TYPE_ICONS[type]}
            inputMode="decimal"
            enterKeyHint="done"
          />
        ))}
      </Card>
      <Notice>{t('fees.tariffNotice')}</Notice>
      <Section label={t('lateCancellation.title')}>
        <Text variant="caption" color="textMuted">
          {t('lateCancellation.description')}
        </Text>
        {Object.entries(POLICY_ICONS).map(([policy, icon]) => (
          <OptionCard
            key={policy}
            icon={icon}
            title={t(`lateCancellation.${policy}.title`)}
            subtitle={t(`lateCancellation.${policy}.description`)}
            selected={policyField.value === policy}
            onPress={() => policyField.onChange(policy)}
          />
        ))}
      </Section>
    </>
  );
}
