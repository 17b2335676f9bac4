import { useTranslation } from 'react-i18next';

import { Chip, Field, Row } from '../../../components';
import { AREA_ICONS } from '../../../config/icons';

/** A radio group of a lawyer's practice `areas`. */
export function AreaChoice({ areas, value, onChange }) {
  const { t } = useTranslation('booking');

  return (
    <Field label={t('book.area')}>
      <Row wrap gap="sm" role="radiogroup" aria-label={t('book.area')}>
        {areas.map(area => (
          <Chip
            key={area}
            role="radio"
            icon={AREA_ICONS[area]}
            label={t(`domain:areas.${area}.shortName`)}
            selected={area === value}
            onPress={() => onChange(area)}
          />
        ))}
      </Row>
    </Field>
  );
}
