import { useTranslation } from 'react-i18next';

import { Card } from './Card';
import { Row } from './Row';
import { Skeleton } from './Skeleton';

/** The shape of a card of `rowCount` `DetailRow`s that is loading. */
export function DetailCardSkeleton({ rowCount }) {
  const { t } = useTranslation('common');

  return (
    <Card accessible role="progressbar" aria-label={t('loading')}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} justify="space-between">
          <Skeleton width="30%" height={18} />
          <Skeleton width="40%" height={18} />
        </Row>
      ))}
    </Card>
  );
}
