import Languages from 'lucide-react-native/icons/languages';
import MapPin from 'lucide-react-native/icons/map-pin';
import Scale from 'lucide-react-native/icons/scale';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';

import { Column, FormTextField, QueryBoundary } from '../../../components';
import { AREAS } from '../../../config/areas';
import { AREA_ICONS } from '../../../config/icons';
import { useProfileChoicesQuery } from '../hooks/useProfileChoicesQuery';
import { FieldsSkeleton } from './FieldsSkeleton';
import { FormSelectField } from './FormSelectField';

/** The fields of `practiceSchema`. */
export function PracticeFields({ control }) {
  const { t } = useTranslation('profile');
  const choicesQuery = useProfileChoicesQuery();
  const areaOptions = AREAS.map(area => ({
    value: area,
    label: t(`domain:areas.${area}.name`),
    icon: AREA_ICONS[area],
  }));

  return (
    <QueryBoundary
      compact
      query={choicesQuery}
      skeleton={<FieldsSkeleton count={4} />}
    >
      {({ cities, languages }) => (
        <Column gap="lg">
          <FormTextField
            control={control}
            name="displayName"
            label={t('fields.displayName')}
            hint={t('displayNameHint')}
            icon={User}
            autoCapitalize="words"
            autoComplete="name"
            autoCorrect={false}
            enterKeyHint="done"
          />
          <FormSelectField
            control={control}
            name="areas"
            label={t('fields.areas')}
            icon={Scale}
            options={areaOptions}
          />
          <FormSelectField
            control={control}
            name="city"
            label={t('fields.city')}
            icon={MapPin}
            options={cities}
          />
          <FormSelectField
            control={control}
            name="languages"
            label={t('fields.languages')}
            icon={Languages}
            options={languages}
          />
        </Column>
      )}
    </QueryBoundary>
  );
}
