import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useFormatters } from '../../../hooks/useFormatters';
import { fetchProfileChoices } from '../api/profileApi';

const CHOICES_STALE_TIME_MS = 24 * 60 * 60 * 1000;

/** `data` has `cities`, `barAssociations` and `languages`, each a list of `{ value, label }`. */
export function useProfileChoicesQuery() {
  const { formatLanguage } = useFormatters();
  const convertToOptions = useCallback(
    ({ cities, barAssociations, languages }) => ({
      cities: cities.map(value => ({ value, label: value })),
      barAssociations: barAssociations.map(value => ({ value, label: value })),
      languages: languages.map(value => ({
        value,
        label: formatLanguage(value),
      })),
    }),
    [formatLanguage],
  );

  return useQuery({
    queryKey: ['profileChoices'],
    queryFn: fetchProfileChoices,
    select: convertToOptions,
    staleTime: CHOICES_STALE_TIME_MS,
  });
}
