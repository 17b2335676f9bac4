import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '../theme';

/** A labelled activity indicator. `color` is a colour token. */
export function Spinner({ color = 'accentText', ...indicatorProps }) {
  const { t } = useTranslation('common');
  const { colors } = useTheme();

  return (
    <ActivityIndicator
      aria-label={t('loading')}
      color={colors[color]}
      {...indicatorProps}
    />
  );
}
