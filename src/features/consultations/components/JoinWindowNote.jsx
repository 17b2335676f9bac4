import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { Icon, Row, Text } from '../../../components';
import { COMPACT_MAX_FONT_SCALE } from '../../../theme';

/** States when Join becomes enabled. */
export function JoinWindowNote({ consultation: { start, joinOpensAt } }) {
  const { t } = useTranslation('consultations');

  return (
    <Row gap="xs" justify="center">
      <Icon icon={Clock} size={14} color="textMuted" />
      <Text
        variant="caption"
        color="textMuted"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {t('join.opensAt', {
          minutes: differenceInMinutes(start, joinOpensAt),
        })}
      </Text>
    </Row>
  );
}
