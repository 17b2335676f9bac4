import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailRow, Divider } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';

/** One labelled row of `profile` for each of `fieldNames`, to be placed in a `Card`. */
export function ProfileFacts({ profile, fieldNames, divided = false }) {
  const { t } = useTranslation('profile');
  const { formatLanguage } = useFormatters();
  const displayValues = {
    ...profile,
    areas: profile.areas.map(area => t(`domain:areas.${area}.name`)).join(', '),
    languages: profile.languages.map(formatLanguage).join(', '),
  };

  return fieldNames.map((name, index) => (
    <Fragment key={name}>
      {divided && index > 0 && <Divider />}
      <DetailRow
        label={t(`fields.${name}`)}
        value={displayValues[name]}
        selectable
      />
    </Fragment>
  ));
}
