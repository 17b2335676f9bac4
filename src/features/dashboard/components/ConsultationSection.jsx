import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  ListRow,
  QueryBoundary,
  Section,
  SkeletonList,
} from '../../../components';

/** `children(consultations)` of the infinite `query`. `emptyRow` holds the props of a `ListRow`. */
export function ConsultationSection({ label, query, emptyRow, children }) {
  const { t } = useTranslation('dashboard');

  return (
    <Section label={label}>
      <QueryBoundary
        compact
        query={query}
        skeleton={<SkeletonList count={1} leading="tile" />}
      >
        {consultations =>
          consultations.length > 0 ? (
            children(consultations)
          ) : (
            <Card>
              <ListRow compact {...emptyRow} />
            </Card>
          )
        }
      </QueryBoundary>
      {query.hasNextPage && (
        <Button
          variant="ghost"
          label={t('showMore')}
          loading={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </Section>
  );
}
