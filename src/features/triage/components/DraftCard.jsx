import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card, ListRow, Text } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { getAreaIcon } from '../utils/getAreaIcon';
import { UrgencyBadge } from './UrgencyBadge';

/** A saved issue in a list. It reopens the result. */
export function DraftCard({ draft }) {
  const { t } = useTranslation('triage');
  const navigation = useNavigation();
  const { formatDayAndTime } = useFormatters();
  const { id, area, urgency, text, createdAt } = draft;

  return (
    <Card onPress={() => navigation.navigate('IssueResult', { draftId: id })}>
      <ListRow
        compact
        icon={getAreaIcon(area)}
        iconTone={area ? 'accent' : 'neutral'}
        title={area ? t(`domain:areas.${area}.shortName`) : t('drafts.noArea')}
        subtitle={formatDayAndTime(createdAt)}
        trailing={<UrgencyBadge urgency={urgency} />}
      />
      <Text color="textMuted" numberOfLines={2}>
        {text}
      </Text>
    </Card>
  );
}
