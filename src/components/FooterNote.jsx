import { COMPACT_MAX_FONT_SCALE } from '../theme';
import { Text } from './Text';

/** A short line above a footer's buttons, such as the reason why one is disabled. */
export function FooterNote({ children }) {
  return (
    <Text
      variant="caption"
      color="textMuted"
      align="center"
      maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
    >
      {children}
    </Text>
  );
}
