import { StyleSheet, useWindowDimensions } from 'react-native';

import { Avatar, Column, Rings, Row, Spinner, Text } from '../../../components';
import { spacing } from '../../../theme';
import { useCounterpart } from '../../consultations';

const RINGS_TO_WINDOW_HEIGHT_RATIO = 0.24;
const AVATAR_TO_RINGS_RATIO = 0.48;

/** The other participant's avatar in the gold rings, with a `title` and a `message` below. */
export function PeerPortrait({ consultation, title, message, busy = false }) {
  const { avatarName, photoUrl } = useCounterpart(consultation);
  const ringsSize = useWindowDimensions().height * RINGS_TO_WINDOW_HEIGHT_RATIO;

  return (
    <Column gap="lg" align="center" justify="center" style={styles.portrait}>
      <Rings size={ringsSize}>
        <Avatar
          name={avatarName}
          photoUrl={photoUrl}
          size={ringsSize * AVATAR_TO_RINGS_RATIO}
        />
      </Rings>
      <Column gap="xs" align="center" aria-live="polite" style={styles.text}>
        {title && (
          <Row gap="sm" justify="center" style={styles.text}>
            {busy && <Spinner aria-hidden />}
            <Text variant="subtitle" align="center">
              {title}
            </Text>
          </Row>
        )}
        {message && (
          <Text color="textMuted" align="center">
            {message}
          </Text>
        )}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  portrait: { flexGrow: 1, paddingHorizontal: spacing.md },
  text: { alignSelf: 'stretch' },
});
