import { useTranslation } from 'react-i18next';

import { SelectSheet } from '../../../components';
import { AREAS } from '../../../config/areas';
import { AREA_ICONS } from '../../../config/icons';

/** A `SelectSheet` of the ten legal areas. */
export function AreaSheet(selectSheetProps) {
  const { t } = useTranslation('triage');
  const options = AREAS.map(area => ({
    value: area,
    label: t(`domain:areas.${area}.name`),
    description: t(`domain:areas.${area}.description`),
    icon: AREA_ICONS[area],
  }));

  return (
    <SelectSheet
      title={t('areas.choose')}
      options={options}
      {...selectSheetProps}
    />
  );
}
