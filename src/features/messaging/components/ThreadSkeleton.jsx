import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Skeleton } from '../../../components';
import { radii, spacing } from '../../../theme';

const BUBBLES = [
  { width: '72%', height: 80, alignSelf: 'flex-start' },
  { width: '56%', height: 58, alignSelf: 'flex-end' },
  { width: '78%', height: 80, alignSelf: 'flex-end' },
  { width: '48%', height: 58, alignSelf: 'flex-start' },
];

export function ThreadSkeleton() {
  const { t } = useTranslation('common');

  return (
    <Column
      accessible
      role="progressbar"
      aria-label={t('loading')}
      gap="sm"
      flex={1}
      justify="flex-end"
      style={styles.skeleton}
    >
      {BUBBLES.map(({ alignSelf, ...size }) => (
        <Skeleton
          key={size.width}
          {...size}
          radius={radii.card}
          style={{ alignSelf }}
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  skeleton: {
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
    overflow: 'hidden',
  },
});
