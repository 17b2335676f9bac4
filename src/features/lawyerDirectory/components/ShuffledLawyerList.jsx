import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { FadeIn, RefreshControl, Text } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { spacing } from '../../../theme';
import { useShuffledLawyers } from '../hooks/useShuffledLawyers';
import { LawyerCard } from './LawyerCard';

const INITIAL_CARD_COUNT = 6;
const MOUNTED_VIEWPORT_COUNT = 9;

/** The cards of `lawyers`, in a random order that lasts while the list stays mounted. */
export function ShuffledLawyerList({ lawyers, area, onRefresh }) {
  const { t } = useTranslation('lawyerDirectory');
  const { formatNumber } = useFormatters();
  const navigation = useNavigation();
  const shuffledLawyers = useShuffledLawyers(lawyers);
  const openProfile = useCallback(
    lawyerId => navigation.navigate('LawyerProfile', { lawyerId, area }),
    [navigation, area],
  );

  return (
    <FlatList
      data={shuffledLawyers}
      keyExtractor={lawyer => lawyer.id}
      renderItem={({ item, index }) => (
        <FadeIn index={index} style={styles.row}>
          <LawyerCard lawyer={item} onOpen={openProfile} />
        </FadeIn>
      )}
      ListHeaderComponent={
        <Text variant="caption" color="textMuted" style={styles.row}>
          {t('list.count', {
            count: lawyers.length,
            formattedCount: formatNumber(lawyers.length),
          })}
        </Text>
      }
      // An unscrolled list shows a lawyer who is inserted first; a scrolled one stays where it is.
      maintainVisibleContentPosition={{
        minIndexForVisible: 0,
        autoscrollToTopThreshold: 1,
      }}
      initialNumToRender={INITIAL_CARD_COUNT}
      windowSize={MOUNTED_VIEWPORT_COUNT}
      refreshControl={<RefreshControl onRefresh={onRefresh} />}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
