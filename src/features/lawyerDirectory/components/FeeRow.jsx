import { useTranslation } from 'react-i18next';

import { StatRow } from '../../../components';
import { CONSULTATION_TYPES } from '../../../config/consultationTypes';
import { CONSULTATION_TYPE_ICONS } from '../../../config/icons';
import { useFormatters } from '../../../hooks/useFormatters';

export function FeeRow({ fees }) {
  const { t } = useTranslation('lawyerDirectory');
  const { formatAmount } = useFormatters();

  return (
    <StatRow
      items={CONSULTATION_TYPES.map(type => ({
        label: t(`domain:consultationTypes.${type}.name`),
        icon: CONSULTATION_TYPE_ICONS[type],
        value: fees[type] === null ? t('notOffered') : formatAmount(fees[type]),
        muted: fees[type] === null,
      }))}
    />
  );
}
