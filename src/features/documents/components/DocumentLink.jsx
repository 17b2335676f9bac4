import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Column,
  IconTile,
  Text,
  Touchable,
  useLayoutSize,
} from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { sizes, spacing } from '../../../theme';
import { getFileIcon } from '../utils/fileTypes';

/**
 * A document's icon, name and size, which opens it. `details` follow the size,
 * and `color` and `captionColor` are colour tokens.
 */
export function DocumentLink({
  document,
  details = [],
  color = 'text',
  captionColor = 'textMuted',
  trailing,
  style,
}) {
  const { t } = useTranslation('documents');
  const { formatFileSize } = useFormatters();
  const { isStacked } = useLayoutSize();
  const navigation = useNavigation();

  return (
    <Touchable
      onPress={() => navigation.navigate('Document', { document })}
      style={[styles.link, style]}
    >
      {!isStacked && (
        <IconTile
          icon={getFileIcon(document)}
          tone={document.name === null ? 'neutral' : 'accent'}
        />
      )}
      <Column gap="none" style={styles.text}>
        <Text weight="semiBold" color={color} numberOfLines={2}>
          {document.name ?? t('locked')}
        </Text>
        <Text variant="caption" color={captionColor}>
          {[formatFileSize(document.sizeBytes), ...details].join(' · ')}
        </Text>
      </Column>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flexGrow: 1, flexShrink: 1 },
});
