import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';

import {
  Card,
  ListRow,
  Notice,
  QueryBoundary,
  SkeletonList,
} from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useSlotsQuery } from '../hooks/useLawyerQueries';

export function NextSlotCard({ lawyerId }) {
  const { t } = useTranslation('lawyerDirectory');
  const { formatDayAndTime, formatTurkiyeTime } = useFormatters();
  const slotsQuery = useSlotsQuery(lawyerId);

  return (
    <QueryBoundary
      compact
      query={slotsQuery}
      skeleton={<SkeletonList count={1} leading="tile" />}
    >
      {([slot]) =>
        slot ? (
          <Card>
            <ListRow
              compact
              icon={CalendarClock}
              iconTone="accent"
              title={formatDayAndTime(slot.start)}
              subtitle={[t('profile.nextSlot'), formatTurkiyeTime(slot.start)]
                .filter(Boolean)
                .join(' · ')}
            />
          </Card>
        ) : (
          <Notice icon={CalendarX}>{t('profile.noSlots')}</Notice>
        )
      }
    </QueryBoundary>
  );
}
