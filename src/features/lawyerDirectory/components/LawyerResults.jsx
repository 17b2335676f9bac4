import Scale from 'lucide-react-native/icons/scale';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Divider,
  EmptyState,
  QueryBoundary,
  Skeleton,
  SkeletonList,
} from '../../../components';
import { spacing } from '../../../theme';
import { useLawyersQuery } from '../hooks/useLawyerQueries';
import { usePresenceUpdates } from '../hooks/usePresenceUpdates';
import { ShuffledLawyerList } from './ShuffledLawyerList';

/** The lawyers of `area` that match `filters`. A new `shuffleCount` gives a new order. */
export function LawyerResults({
  area,
  filters,
  shuffleCount,
  onClearFilters,
  onChooseArea,
}) {
  const { t } = useTranslation('lawyerDirectory');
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
    return Object.values(filters).some(Boolean) ? (
      <EmptyState
        icon={SearchX}
        title={t('noMatch.title')}
        message={t('noMatch.message')}
        action={{ label: t('noMatch.action'), onPress: onClearFilters }}
      />
    ) : (
      <EmptyState
        icon={Scale}
        title={t('emptyArea.title')}
        message={t('emptyArea.message')}
        action={{ label: t('emptyArea.action'), onPress: onChooseArea }}
      />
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
  skeleton: { flex: 1, paddingHorizontal: spacing.gutter, overflow: 'hidden' },
});
