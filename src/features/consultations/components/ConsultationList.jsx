import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  PaginatedList,
  Section,
  SkeletonList,
} from '../../../components';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useConsultationsQuery } from '../hooks/useConsultationsQuery';
import { isActionPermitted } from '../utils/consultationState';
import { ConsultationCard } from './ConsultationCard';
import { JoinableConsultationCard } from './JoinableConsultationCard';

const EMPTY_STATE_ICONS = {
  upcoming: CalendarDays,
  active: MessagesSquare,
  past: Archive,
};
const EMPTY_STATE_ROUTES = { client: 'Lawyers', lawyer: 'Availability' };

const isJoinable = consultation => isActionPermitted(consultation, 'join');

/** The consultations of one `group`, loaded page by page. */
export function ConsultationList({ group }) {
  const { t } = useTranslation('consultations');
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  const query = useConsultationsQuery({ group });

  function renderConsultation({ item, index }) {
    if (isJoinable(item)) {
      return <JoinableConsultationCard consultation={item} />;
    }
    const card = <ConsultationCard consultation={item} />;
    const previousItem = query.data[index - 1];
    const startsLaterSection =
      group === 'upcoming' && previousItem && isJoinable(previousItem);

    return startsLaterSection ? (
      <Section label={t('list.later')}>{card}</Section>
    ) : (
      card
    );
  }

  return (
    <PaginatedList
      query={query}
      renderItem={renderConsultation}
      skeleton={<SkeletonList leading="tile" />}
      emptyState={
        <EmptyState
          icon={EMPTY_STATE_ICONS[group]}
          title={t(`empty.${group}.title`)}
          message={t(`empty.${group}.message`)}
          action={{
            label: t(`empty.action.${role}`),
            onPress: () => navigation.navigate(EMPTY_STATE_ROUTES[role]),
          }}
        />
      }
    />
  );
}
