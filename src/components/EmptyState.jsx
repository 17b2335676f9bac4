import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { Button } from './Button';
import { Column } from './Column';
import { FadeIn } from './FadeIn';
import { Rings } from './Rings';
import { Text } from './Text';
import { useLayoutSize } from './useLayoutSize';

/** An illustration, a title, a sentence and an `action` (the props of a `Button`), centred in the free space. */
export function EmptyState({
  icon,
  title,
  message,
  action,
  compact = false,
  children,
}) {
  const { isStacked } = useLayoutSize();

  return (
    <FadeIn style={styles.container}>
      <Rings icon={icon} size={compact || isStacked ? 120 : 200} />
      <Column gap="sm" style={styles.text}>
        <Text
          role="heading"
          variant={compact ? 'subtitle' : 'title'}
          align="center"
        >
          {title}
        </Text>
        {message ? (
          <Text color="textMuted" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {action && <Button style={styles.action} {...action} />}
      {children}
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  text: { width: '100%', maxWidth: 320 },
  action: { minWidth: 148, maxWidth: '100%' },
});
