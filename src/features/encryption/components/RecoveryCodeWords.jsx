import { StyleSheet, useWindowDimensions } from 'react-native';

import { HeroCard, Row, Text } from '../../../components';
import { spacing } from '../../../theme';

const MIN_COLUMN_WIDTH = 104;
const POSITION_WIDTH = 18;

/** The numbered `words`, in as many columns as the screen and the font scale allow. */
export function RecoveryCodeWords({ words }) {
  const { fontScale } = useWindowDimensions();

  return (
    <HeroCard>
      <Row wrap gap="none">
        {words.map((word, index) => (
          <Row
            key={index}
            accessible
            align="baseline"
            style={[styles.cell, { flexBasis: MIN_COLUMN_WIDTH * fontScale }]}
          >
            <Text
              variant="caption"
              color="accentText"
              align="right"
              tabular
              style={{ minWidth: POSITION_WIDTH * fontScale }}
            >
              {index + 1}
            </Text>
            <Text testID="recovery-word" weight="medium">
              {word}
            </Text>
          </Row>
        ))}
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, gap: 6, paddingVertical: spacing.sm },
});
