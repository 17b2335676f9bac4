import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { ErrorNotice } from './ErrorNotice';
import { FadeIn } from './FadeIn';
import { QueryBoundary } from './QueryBoundary';
import { RefreshControl } from './RefreshControl';
import { Spinner } from './Spinner';

/**
 * The rows of an infinite `query` whose `data` is a flat array of objects with an `id`, with every state
 * and pull to refresh. It fills a `<Screen scroll={false} padded={false}>`.
 */
export function PaginatedList({
  query,
  renderItem,
  skeleton,
  emptyState,
  ...listProps
}) {
  const { t } = useTranslation('common');
  const refreshControl = <RefreshControl onRefresh={query.refetch} />;

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) {
      query.fetchNextPage();
    }
  }

  if (!query.data?.length) {
    return (
      <ScrollView
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, styles.placeholder]}
      >
        <QueryBoundary query={query} skeleton={skeleton}>
          {() => emptyState}
        </QueryBoundary>
      </ScrollView>
    );
  }
  return (
    <FlatList
      data={query.data}
      keyExtractor={item => item.id}
      renderItem={row => (
        <FadeIn index={row.index} style={styles.row}>
          {renderItem(row)}
        </FadeIn>
      )}
      onEndReached={loadNextPage}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
      ListFooterComponent={
        query.isFetchingNextPage ? (
          <Spinner />
        ) : (
          <ErrorNotice
            error={query.isFetchNextPageError ? query.error : null}
            action={{ label: t('retry'), onPress: loadNextPage }}
          />
        )
      }
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  placeholder: { flexGrow: 1 },
  row: { paddingBottom: spacing.md },
});
