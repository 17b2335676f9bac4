import { useTranslation } from 'react-i18next';

import { Card, Column, Row, Skeleton } from '../../../components';
import { radii, sizes } from '../../../theme';

const WEEK_COUNT = 5;
const DAYS_PER_WEEK = 7;
const SLOT_COUNT = 4;

/** The shape of a `SlotPicker` while the slots load. */
export function SlotPickerSkeleton() {
  const { t } = useTranslation('common');

  return (
    <Column accessible role="progressbar" aria-label={t('loading')} gap="lg">
      <Card>
        <Skeleton width="40%" height={18} />
        {Array.from({ length: WEEK_COUNT }, (_, weekIndex) => (
          <Row key={weekIndex} gap="none" justify="space-between">
            {Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => (
              <Skeleton
                key={dayIndex}
                width={32}
                height={32}
                radius={radii.pill}
              />
            ))}
          </Row>
        ))}
      </Card>
      <Skeleton width="50%" height={18} />
      <Row gap="none" justify="space-between">
        {Array.from({ length: SLOT_COUNT }, (_, index) => (
          <Skeleton
            key={index}
            width="23%"
            height={sizes.touchTarget}
            radius={radii.field}
          />
        ))}
      </Row>
    </Column>
  );
}
