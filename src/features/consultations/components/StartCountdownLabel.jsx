import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useTranslation } from 'react-i18next';

import { SectionLabel } from '../../../components';
import { useServerNow } from '../../../hooks/useServerNow';

/** A section label that counts the minutes until `start`. */
export function StartCountdownLabel({ start }) {
  const { t } = useTranslation('consultations');
  const count = differenceInMinutes(start, useServerNow(), {
    roundingMethod: 'ceil',
  });

  return (
    <SectionLabel>
      {count > 0 ? t('list.startsIn', { count }) : t('list.started')}
    </SectionLabel>
  );
}
