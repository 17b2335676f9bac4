import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '../theme';
import { Row } from './Row';
import { Text } from './Text';

/** A gold dash and a label, upper-cased by the rules of the current language (i → İ). */
export function SectionLabel({ children }) {
  const { i18n } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <Row gap="sm" style={styles.row}>
      <View style={styles.dash} />
      <Text
        role="heading"
        aria-label={children}
        variant="sectionLabel"
        color="accentText"
      >
        {children.toLocaleUpperCase(i18n.language)}
      </Text>
    </Row>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    row: { maxWidth: '100%' },
    dash: { width: 18, height: 1, backgroundColor: colors.accent },
  });
