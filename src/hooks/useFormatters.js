import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createFormatters } from '../i18n/formatters';

/** Returns the formatters for money, dates and names in the current language. */
export function useFormatters() {
  const { t, i18n } = useTranslation('domain');
  return useMemo(() => createFormatters(i18n.language, t), [i18n.language, t]);
}
