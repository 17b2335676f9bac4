import { StyleSheet } from 'react-native';

import { HeroCard, Row, Text } from '../../../components';
import { computeSafetyNumber } from '../../../crypto/safetyNumber';
import { COMPACT_MAX_FONT_SCALE, spacing } from '../../../theme';
import { useKeyring } from '../hooks/useKeyring';

export function SafetyNumber({ peerKey }) {
  const { currentKey } = useKeyring();
  const digitGroups = computeSafetyNumber(
    currentKey.publicKey,
    peerKey.publicKey,
  );

  return (
    <HeroCard>
      <Row testID="safety-number" wrap gap="none">
        {digitGroups.map((digits, index) => (
          <Text
            key={index}
            variant="title"
            weight="medium"
            align="center"
            tabular
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            style={styles.digitGroup}
          >
            {digits}
          </Text>
        ))}
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  digitGroup: { minWidth: '33%', flexGrow: 1, paddingVertical: spacing.xs },
});
