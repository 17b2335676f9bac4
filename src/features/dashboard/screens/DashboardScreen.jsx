import { useQueryClient } from '@tanstack/react-query';

import {
  Column,
  QueryBoundary,
  Screen,
  Skeleton,
  SkeletonList,
} from '../../../components';
import { useSocketEvent } from '../../../hooks/useSocketEvent';
import { radii } from '../../../theme';
import { useAvailabilityQuery } from '../../availability';
import { useLawyerProfileQuery } from '../../profile';
import { DashboardContent } from '../components/DashboardContent';
import { DashboardHeader } from '../components/DashboardHeader';

export function DashboardScreen() {
  const queryClient = useQueryClient();
  const profileQuery = useLawyerProfileQuery();
  const availabilityQuery = useAvailabilityQuery();

  // A verifier's decision and a missed instant call both change the profile, and both notify.
  useSocketEvent('notification.created', () => profileQuery.refetch());

  return (
    <Screen
      header={<DashboardHeader profile={profileQuery.data} />}
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
    >
      <QueryBoundary
        query={profileQuery.data ? availabilityQuery : profileQuery}
        skeleton={
          <Column>
            <Skeleton width="100%" height={144} radius={radii.card} />
            <SkeletonList count={3} leading="tile" />
          </Column>
        }
      >
        {availability => (
          <DashboardContent
            profile={profileQuery.data}
            availability={availability}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
