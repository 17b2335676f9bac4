import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Inbox from 'lucide-react-native/icons/inbox';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import UserPen from 'lucide-react-native/icons/user-pen';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow } from '../../../components';
import { useConsultationsQuery } from '../../consultations';
import { listSetupSteps } from '../utils/listSetupSteps';
import { ConsultationSection } from './ConsultationSection';
import { OverviewCard } from './OverviewCard';
import { RequestCard } from './RequestCard';
import { ScheduleRow } from './ScheduleRow';
import { SetupChecklist } from './SetupChecklist';

export function DashboardContent({ profile, availability }) {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const requestsQuery = useConsultationsQuery({ group: 'requests' });
  const todayQuery = useConsultationsQuery({ group: 'today' });
  const isVerified = profile.verification === 'verified';
  // A lawyer whose changed profile is in review keeps the consultations that were booked before.
  const isSectionVisible = query => isVerified || query.data?.length > 0;

  return (
    <>
      <SetupChecklist steps={listSetupSteps(profile, availability)} />
      {isVerified && (
        <OverviewCard
          profile={profile}
          todayQuery={todayQuery}
          requestsQuery={requestsQuery}
        />
      )}
      {isSectionVisible(requestsQuery) && (
        <ConsultationSection
          label={t('requests.title')}
          query={requestsQuery}
          emptyRow={{
            icon: Inbox,
            title: t('requests.emptyTitle'),
            subtitle: t('requests.emptyMessage'),
          }}
        >
          {requests =>
            requests.map(request => (
              <RequestCard key={request.id} consultation={request} />
            ))
          }
        </ConsultationSection>
      )}
      {isSectionVisible(todayQuery) && (
        <ConsultationSection
          label={t('today.title')}
          query={todayQuery}
          emptyRow={{
            icon: CalendarDays,
            title: t('today.emptyTitle'),
            subtitle: t('today.emptyMessage'),
            onPress: () => navigation.navigate('Consultations'),
          }}
        >
          {consultations => (
            <ListCard>
              {consultations.map(consultation => (
                <ScheduleRow
                  key={consultation.id}
                  consultation={consultation}
                />
              ))}
            </ListCard>
          )}
        </ConsultationSection>
      )}
      {isVerified && (
        <ListCard>
          <ListRow
            icon={UserPen}
            title={t('editProfile')}
            onPress={() => navigation.navigate('ProfileEdit')}
          />
          <ListRow
            icon={ReceiptText}
            title={t('payments')}
            onPress={() => navigation.navigate('Payments')}
          />
        </ListCard>
      )}
    </>
  );
}
