import { useTranslation } from 'react-i18next';

import { Column, Skeleton } from '../../../components';
import { radii, sizes } from '../../../theme';

/** The shape of `count` labelled fields that are loading. */
export function FieldsSkeleton({ count }) {
  const { t } = useTranslation('common');

  return (
    <Column accessible role="progressbar" aria-label={t('loading')} gap="lg">
      {Array.from({ length: count }, (_, index) => (
        <Column key={index} gap="sm">
          <Skeleton width="35%" />
          <Skeleton height={sizes.field} radius={radii.field} />
        </Column>
      ))}
    </Column>
  );
}
