import {
  Column,
  QueryBoundary,
  Screen,
  ScreenHeader,
  Skeleton,
} from '../../../components';
import { radii } from '../../../theme';

const SKELETON = (
  <Column gap="lg" align="center" justify="center" flex={1}>
    <Skeleton width={176} height={176} radius={radii.pill} />
    <Skeleton width={160} height={20} />
  </Column>
);

/** A call screen without content yet. With a `query`, it shows its error and offline states too. */
export function LoadingCall({ query }) {
  return (
    <Screen hero header={<ScreenHeader />}>
      {query ? <QueryBoundary query={query} skeleton={SKELETON} /> : SKELETON}
    </Screen>
  );
}
