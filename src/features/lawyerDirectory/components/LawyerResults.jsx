import { ScrollView, StyleSheet } from 'react-native';

import {
  Divider,
  QueryBoundary,
  Skeleton,
  SkeletonList,
} from '../../../components';
import { spacing } from '../../../theme';
import { useLawyersQuery } from '../hooks/useLawyerQueries';
import { usePresenceUpdates } from '../hooks/usePresenceUpdates';
import { EmptyResults } from './EmptyResults';
import { ShuffledLawyerList } from './ShuffledLawyerList';

/** The lawyers of `area` that match `filters`. A new `shuffleCount` gives a new order. */
export function LawyerResults({
  area,
  filters,
  shuffleCount,
  onClearFilters,
  onChooseArea,
}) {
  // `online` is applied on the device, so that a presence event can add a lawyer to the list.
  const { online, ...serverFilters } = filters;
  const lawyersQuery = useLawyersQuery({ area, ...serverFilters });
  usePresenceUpdates(area);

  function renderLawyers(allLawyers) {
    const lawyers = online
      ? allLawyers.filter(lawyer => lawyer.online)
      : allLawyers;
    if (lawyers.length > 0) {
      return (
        <ShuffledLawyerList
          key={shuffleCount}
          lawyers={lawyers}
          area={area}
          onRefresh={lawyersQuery.refetch}
        />
      );
    }
    return (
      <ScrollView contentContainerStyle={styles.emptyResults}>
        <EmptyResults
          filters={filters}
          onClearFilters={onClearFilters}
          onChooseArea={onChooseArea}
        />
      </ScrollView>
    );
  }

  return (
    <QueryBoundary
      query={lawyersQuery}
      skeleton={
        <SkeletonList style={styles.skeleton}>
          <Divider />
          <Skeleton width="100%" height={40} />
        </SkeletonList>
      }
    >
      {renderLawyers}
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({
  emptyResults: { flexGrow: 1 },
  skeleton: { flex: 1, paddingHorizontal: spacing.gutter, overflow: 'hidden' },
});
