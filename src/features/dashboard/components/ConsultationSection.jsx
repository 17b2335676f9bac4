import {
  Card,
  ListRow,
  QueryBoundary,
  Section,
  ShowMoreButton,
  SkeletonList,
} from '../../../components';

/** `children(consultations)` of the infinite `query`. `emptyRow` holds the props of a `ListRow`. */
export function ConsultationSection({ label, query, emptyRow, children }) {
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
      <ShowMoreButton query={query} />
    </Section>
  );
}
