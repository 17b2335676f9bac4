import { useTranslation } from 'react-i18next';

import { SelectSheet } from '../../../components';
import { useAreaOptions } from '../hooks/useAreaOptions';

/** A `SelectSheet` of the ten legal areas. */
export function AreaSheet(selectSheetProps) {
  const { t } = useTranslation('triage');
  const options = useAreaOptions();

  return (
    <SelectSheet
      title={t('areas.choose')}
      options={options}
      {...selectSheetProps}
    />
  );
}
