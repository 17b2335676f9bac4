import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components';

const BADGE_PROPS = {
  low: { tone: 'neutral', icon: CalendarDays },
  medium: { tone: 'warning', icon: Clock },
  high: { tone: 'danger', icon: TriangleAlert },
};

export function UrgencyBadge({ urgency }) {
  const { t } = useTranslation('triage');
  return (
    <Badge label={t(`urgency.levels.${urgency}`)} {...BADGE_PROPS[urgency]} />
  );
}
