import { QueryBoundary } from './QueryBoundary';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

/**
 * A `QueryBoundary` for a screen whose header or footer needs the data: `children(data)` returns the
 * whole `Screen`. Until then, the loading, error and offline states appear under `title`.
 */
export function QueryScreen({ query, title, skeleton, children }) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return (
    <Screen header={<ScreenHeader title={title} />} offlineBanner={false}>
      <QueryBoundary query={query} skeleton={skeleton} />
    </Screen>
  );
}
