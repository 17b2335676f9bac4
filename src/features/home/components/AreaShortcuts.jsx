import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Card, Column, IconTile, Text } from '../../../components';
import { AREAS } from '../../../config/areas';
import { AREA_ICONS } from '../../../config/icons';
import { spacing } from '../../../theme';

/** A row of the ten areas, for a client who knows theirs already. */
export function AreaShortcuts({ onSelect }) {
  const { t } = useTranslation('home');

  return (
    <Column style={styles.section}>
      <Text role="heading" variant="caption" color="textMuted">
        {t('chooseArea')}
      </Text>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={styles.tiles}
      >
        {AREAS.map(area => (
          <Card
            key={area}
            accessibilityHint={t(`domain:areas.${area}.description`)}
            onPress={() => onSelect(area)}
            style={styles.tile}
          >
            <IconTile icon={AREA_ICONS[area]} />
            <Text variant="caption" weight="medium">
              {t(`domain:areas.${area}.shortName`)}
            </Text>
          </Card>
        ))}
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.sm },
  scrollView: { marginHorizontal: -spacing.gutter },
  tiles: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  tile: {
    minWidth: 80,
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
});
