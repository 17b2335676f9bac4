import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import {
  Chip,
  Icon,
  IconButton,
  ScreenHeader,
  Text,
  Touchable,
} from '../../../components';
import { sizes, spacing } from '../../../theme';

// The width that the longest area name and the labelled shuffle button need together.
const MIN_WIDTH_FOR_SHUFFLE_LABEL = 388;

export function LawyerListHeader({ area, onChooseArea, onShuffle }) {
  const { t } = useTranslation('lawyerDirectory');
  const { width, fontScale } = useWindowDimensions();
  const ShuffleButton =
    width / fontScale < MIN_WIDTH_FOR_SHUFFLE_LABEL ? IconButton : Chip;
  const areaName = t(`domain:areas.${area}.shortName`);

  return (
    <ScreenHeader
      trailing={
        <ShuffleButton
          icon={Shuffle}
          label={t('list.shuffle')}
          onPress={onShuffle}
        />
      }
    >
      <Touchable
        aria-label={t('list.changeArea', { area: areaName })}
        onPress={onChooseArea}
        style={styles.areaButton}
      >
        <Text variant="headline" numberOfLines={1}>
          {areaName}
        </Text>
        <Icon icon={ChevronDown} />
      </Touchable>
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  areaButton: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
