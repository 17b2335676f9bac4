import { useTranslation } from 'react-i18next';

import { AREAS } from '../../../config/areas';
import { AREA_ICONS } from '../../../config/icons';

/** Returns `areas` as the options of a picker. */
export function useAreaOptions(areas = AREAS) {
  const { t } = useTranslation('domain');
  return areas.map(area => ({
    value: area,
    label: t(`areas.${area}.name`),
    description: t(`areas.${area}.description`),
    icon: AREA_ICONS[area],
  }));
}
