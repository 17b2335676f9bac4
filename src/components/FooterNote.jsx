import { Text } from './Text';

/** A short line above a footer's buttons, such as the reason why one is disabled. */
export function FooterNote({ children }) {
  return (
    <Text variant="caption" color="textMuted" align="center">
      {children}
    </Text>
  );
}
