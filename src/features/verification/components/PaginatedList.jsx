import { useFocusEffect } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';

import {
  FadeIn,
  QueryBoundary,
  RefreshControl,
  SkeletonList,
} from '../../../components';
import { spacing } from '../../../theme';

/** The rows of the infinite query `query`, which is refetched whenever its screen gains focus. */
export function PaginatedList({ query, renderRow, emptyState }) {
  const {
    refetch,
    fetchNextPage,
    hasNextPage,
    isFetching,
    isFetchingNextPage,
  } = query;

  useFocusEffect(
    useCallback(() => {
      refetch({ cancelRefetch: false });
    }, [refetch]),
  );

  return (
    <QueryBoundary query={query} skeleton={<SkeletonList style={styles.row} />}>
      {rows => (
        <FlashList
          data={rows}
          keyExtractor={row => row.id}
          renderItem={({ item, index }) => (
            <FadeIn index={index} style={styles.row}>
              {renderRow(item)}
            </FadeIn>
          )}
          ListEmptyComponent={emptyState}
          ListFooterComponent={
            isFetchingNextPage ? (
              <SkeletonList count={1} style={styles.row} />
            ) : null
          }
          onEndReached={() => hasNextPage && !isFetching && fetchNextPage()}
          refreshControl={<RefreshControl onRefresh={refetch} />}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        />
      )}
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  row: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
