import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { resolveApiUrl } from '../../../api/client';
import { CodedError } from '../../../api/errors';
import {
  ErrorState,
  Screen,
  ScreenHeader,
  SkeletonList,
} from '../../../components';
import { usePlatform } from '../../../hooks/usePlatform';
import { spacing, useStyles, useTheme } from '../../../theme';

export function LegalDocumentScreen({ route }) {
  const { t, i18n } = useTranslation('auth');
  const { WebView } = usePlatform();
  const { mode } = useTheme();
  const styles = useStyles(createStyles);
  const [isLoaded, setIsLoaded] = useState(false);
  const [error, setError] = useState(null);
  const title = t(`legal.${route.params.document}`);
  const path = `/legal/${route.params.document}?language=${i18n.language}&theme=${mode}`;

  function reloadPage() {
    setIsLoaded(false);
    setError(null);
  }

  return (
    <Screen
      header={<ScreenHeader title={title} />}
      scroll={false}
      padded={Boolean(error)}
      offlineBanner={false}
    >
      {error ? (
        <ErrorState error={error} onRetry={reloadPage} />
      ) : (
        <View style={styles.page}>
          <WebView
            url={resolveApiUrl(path)}
            title={title}
            onLoad={() => setIsLoaded(true)}
            onError={() =>
              setError(new CodedError('network', `Failed to load path=${path}`))
            }
            style={styles.page}
          />
          {!isLoaded && (
            <View style={[StyleSheet.absoluteFill, styles.skeleton]}>
              <SkeletonList leading="none" />
            </View>
          )}
        </View>
      )}
    </Screen>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    page: { flex: 1, backgroundColor: colors.background },
    skeleton: {
      paddingHorizontal: spacing.gutter,
      backgroundColor: colors.background,
    },
  });
