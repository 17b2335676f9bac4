import { useTranslation } from 'react-i18next';

import { radii } from '../theme';
import { Card } from './Card';
import { Column } from './Column';
import { Row } from './Row';
import { Skeleton } from './Skeleton';

const LEADING_RADII = { avatar: radii.pill, tile: radii.tile };

/** `count` loading cards. `leading` is `avatar`, `tile` or `none`; `children` are appended to each card. */
export function SkeletonList({
  count = 4,
  leading = 'avatar',
  style,
  children,
}) {
  const { t } = useTranslation('common');

  return (
    <Column
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={style}
    >
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Row>
            {leading !== 'none' && (
              <Skeleton
                width={52}
                height={52}
                radius={LEADING_RADII[leading]}
              />
            )}
            <Column gap="sm" flex={1}>
              <Skeleton width="60%" height={16} />
              <Skeleton width="85%" height={12} />
              <Skeleton width="40%" height={12} />
            </Column>
          </Row>
          {children}
        </Card>
      ))}
    </Column>
  );
}
