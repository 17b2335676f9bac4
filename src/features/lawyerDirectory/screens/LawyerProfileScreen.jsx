import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '../../../api/errors';
import {
  Column,
  DetailCardSkeleton,
  EmptyState,
  QueryBoundary,
  Screen,
  ScreenHeader,
  Skeleton,
} from '../../../components';
import { radii } from '../../../theme';
import { LawyerActions } from '../components/LawyerActions';
import { LawyerDetails } from '../components/LawyerDetails';
import { useLawyerQuery } from '../hooks/useLawyerQueries';
import { usePresenceUpdates } from '../hooks/usePresenceUpdates';

function ProfileSkeleton() {
  return (
    <Column gap="xl">
      <Column align="center">
        <Skeleton width={96} height={96} radius={radii.pill} />
        <Skeleton width={200} height={28} />
        <Skeleton width={160} height={22} />
      </Column>
      <DetailCardSkeleton rowCount={6} />
    </Column>
  );
}

export function LawyerProfileScreen({ navigation, route }) {
  const { t } = useTranslation('lawyerDirectory');
  const lawyerQuery = useLawyerQuery(route.params.lawyerId);
  const lawyer = lawyerQuery.data;
  const area = route.params.area ?? lawyer?.areas[0];
  usePresenceUpdates(area);

  // The cache can still hold a lawyer who is no longer verified.
  if (getErrorCode(lawyerQuery.error) === 'not_found') {
    return (
      <Screen header={<ScreenHeader />}>
        <EmptyState
          icon={UserX}
          title={t('unlisted.title')}
          message={t('unlisted.message')}
          action={{
            label: t('unlisted.action'),
            onPress: () =>
              navigation.popTo('Tabs', { screen: 'Lawyers', params: { area } }),
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={<ScreenHeader />}
      footer={lawyer && <LawyerActions lawyer={lawyer} area={area} />}
      onRefresh={lawyerQuery.refetch}
    >
      <QueryBoundary query={lawyerQuery} skeleton={<ProfileSkeleton />}>
        {() => <LawyerDetails lawyer={lawyer} />}
      </QueryBoundary>
    </Screen>
  );
}
