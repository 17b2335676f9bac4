import { useTranslation } from 'react-i18next';

import { Button } from './Button';

/** Loads the next page of the infinite `query`. It renders nothing after the last page. */
export function ShowMoreButton({ query }) {
  const { t } = useTranslation('common');

  if (!query.hasNextPage) {
    return null;
  }

  return (
    <Button
      variant="ghost"
      label={t('showMore')}
      loading={query.isFetchingNextPage}
      onPress={() => query.fetchNextPage()}
    />
  );
}
